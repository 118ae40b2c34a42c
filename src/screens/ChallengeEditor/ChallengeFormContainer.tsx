import {useFormik} from 'formik';
import {nanoid} from 'nanoid';
import {useState, type ReactElement} from 'react';
import type {UserSummary} from '../../../common/api/profile';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {selectChallenge} from '../../core/challenges/challengeSelectors';
import {createChallenge} from '../../core/challenges/challengeThunks';
import {selectToday} from '../../core/rings/ringSelectors';
import {selectIsPro} from '../../core/settings/settingsSlice';
import {toastShown} from '../../core/toast/toastSlice';
import {
  buildDefaultValues,
  buildRematchValues,
  createChallengeFormSchema,
  type ChallengeFormValues,
} from '../../domain/challenges/challengeForm';
import type {DailyRing} from '../../domain/ring';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useDiscardConfirmation} from '../../hooks/useDiscardConfirmation';
import {useHealthConsent} from '../ChallengeEntry/useHealthConsent';
import {ChallengeFields} from './ChallengeFields';

interface ChallengeFormContainerProps {
  friends: UserSummary[];
  rings: DailyRing[];
  friendId?: string;
  rematchChallengeId?: string;
}

export function ChallengeFormContainer({
  friends,
  rings,
  friendId,
  rematchChallengeId,
}: ChallengeFormContainerProps): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const isPro = useAppSelector(selectIsPro);
  const previousChallenge = useAppSelector(state =>
    selectChallenge(state, rematchChallengeId),
  );
  const {consentDialog, requireConsent} = useHealthConsent();
  const options = {friendIds: friends.map(({userId}) => userId), rings, today};
  // One id per draft, so that a second submission cannot create a second challenge.
  const [id] = useState(() => nanoid());
  const [initialValues] = useState(() =>
    previousChallenge
      ? buildRematchValues(options, previousChallenge)
      : buildDefaultValues(options, friendId),
  );

  async function sendChallenge(values: ChallengeFormValues): Promise<void> {
    const ring = rings.find(candidate => candidate.id === values.ringId);
    if (!ring || !(await requireConsent(ring.source))) {
      return;
    }
    const {name: metric, source, unit, colorHex} = ring;
    const challenge = {...values, id, metric, source, unit, colorHex};
    if (await dispatch(createChallenge(challenge))) {
      closeScreen();
    }
  }

  const form = useFormik({
    initialValues,
    validationSchema: createChallengeFormSchema(options),
    onSubmit: sendChallenge,
  });
  const {discardDialog, closeScreen} = useDiscardConfirmation(form.dirty);

  async function submitForm(): Promise<void> {
    // The invalid field may be scrolled out of view.
    const [firstError] = Object.values(await form.validateForm());
    if (firstError !== undefined) {
      dispatch(toastShown({kind: 'error', message: String(firstError)}));
    }
    await form.submitForm();
  }

  return (
    <>
      {!isPro && (
        <Notice
          icon="sparkles"
          message="Starting a challenge needs Circlet Pro."
        />
      )}
      <ChallengeFields
        form={form}
        friends={friends}
        rings={rings}
        today={today}
      />
      <Button
        label="Send challenge"
        icon="paper-plane"
        loading={form.isSubmitting}
        onPress={submitForm}
      />
      {consentDialog}
      {discardDialog}
    </>
  );
}
