import {useFormik} from 'formik';
import {nanoid} from 'nanoid';
import {useState, type ReactElement} from 'react';
import type {Challenge} from '../../../common/api/challenges';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {selectEntryClusterId} from '../../core/challenges/challengeSelectors';
import {
  acceptChallenge,
  createChallengeRing,
} from '../../core/challenges/challengeThunks';
import {selectDailyRings} from '../../core/rings/ringSelectors';
import {
  buildChallengeRing,
  findMatchingRing,
  listEligibleRings,
} from '../../domain/challenges/ringEntry';
import {isInvitation} from '../../domain/challenges/schedule';
import {
  convertToFormValues,
  convertToRingFields,
  createRingFormSchema,
  type RingFormValues,
} from '../../domain/ringForm';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useServices} from '../../hooks/useServices';
import {NewRingFields} from './NewRingFields';
import {useHealthConsent} from './useHealthConsent';

interface RingEntrySheetProps {
  visible: boolean;
  challenge: Challenge;
  onClose: () => void;
}

function describeEntry(challenge: Challenge): string {
  const {metric, unit} = challenge;
  const unitText = unit === '' ? '' : `, in ${unit}`;
  const description = `Its daily total is your ${metric} score${unitText}.`;
  return isInvitation(challenge)
    ? description
    : `${description} Days with nothing on this ring keep their score.`;
}

export function RingEntrySheet({
  visible,
  challenge,
  onClose,
}: RingEntrySheetProps): ReactElement {
  const {id: challengeId, source} = challenge;
  const dispatch = useAppDispatch();
  const {decimalSeparator} = useServices();
  const {consentDialog, requireConsent} = useHealthConsent();
  const rings = useAppSelector(selectDailyRings);
  const clusterId = useAppSelector(selectEntryClusterId);
  // `undefined` selects a new ring.
  const [selectedRingId, setSelectedRingId] = useState(
    () => findMatchingRing(challenge, rings)?.id,
  );
  const isNewRing = selectedRingId === undefined;
  const [initialValues] = useState(() =>
    convertToFormValues(
      buildChallengeRing(challenge, clusterId ?? nanoid()),
      decimalSeparator,
    ),
  );

  async function enterRing(values: RingFormValues): Promise<void> {
    if (!(await requireConsent(source))) {
      return;
    }
    const ringId = selectedRingId ?? nanoid();
    if (isNewRing) {
      const fields = convertToRingFields(values, decimalSeparator);
      if (!(await dispatch(createChallengeRing(ringId, fields)))) {
        return;
      }
    }
    onClose();
    dispatch(acceptChallenge({challengeId, ringId, source}));
  }

  const form = useFormik({
    initialValues,
    validationSchema: isNewRing
      ? createRingFormSchema(initialValues, decimalSeparator)
      : undefined,
    onSubmit: enterRing,
  });

  return (
    <>
      <BottomSheet visible={visible} title="Choose your ring" onClose={onClose}>
        <AppText color="secondaryText">{describeEntry(challenge)}</AppText>
        <ChipGroup>
          {listEligibleRings(challenge, rings).map(ring => (
            <Chip
              key={ring.id}
              role="radio"
              label={ring.name}
              colorHex={ring.colorHex}
              selected={ring.id === selectedRingId}
              onPress={() => setSelectedRingId(ring.id)}
            />
          ))}
          <Chip
            role="radio"
            label="New ring"
            icon="add"
            selected={isNewRing}
            onPress={() => setSelectedRingId(undefined)}
          />
        </ChipGroup>
        {isNewRing && <NewRingFields form={form} />}
        <Button
          label={isInvitation(challenge) ? 'Join challenge' : 'Use this ring'}
          loading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </BottomSheet>
      {consentDialog}
    </>
  );
}
