import type {FormikProps} from 'formik';
import type {ReactElement} from 'react';
import {getStartDayBounds} from '../../../common/api/challengeRules';
import type {UserSummary} from '../../../common/api/profile';
import {addDays, type Day} from '../../../common/day';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {FormField} from '../../components/FormField';
import {ListRow} from '../../components/ListRow';
import {Separator} from '../../components/Separator';
import {ToggleRow} from '../../components/ToggleRow';
import {
  MAX_INVITEE_COUNT,
  type ChallengeFormValues,
} from '../../domain/challenges/challengeForm';
import type {Ring} from '../../domain/ring';
import {useNativeViews} from '../../hooks/useNativeViews';
import {formatDay} from '../../utils/formatDate';
import {FriendPicker} from './FriendPicker';
import {LengthPicker} from './LengthPicker';

interface ChallengeFieldsProps {
  form: FormikProps<ChallengeFormValues>;
  friends: UserSummary[];
  rings: Ring[];
  today: Day;
}

export function ChallengeFields({
  form,
  friends,
  rings,
  today,
}: ChallengeFieldsProps): ReactElement {
  const {DayPicker} = useNativeViews();
  const {values, setFieldValue} = form;
  const bounds = getStartDayBounds(today);
  const endDay = addDays(values.startDay, values.days - 1);

  function getError(name: keyof ChallengeFormValues): string | undefined {
    const {touched, error} = form.getFieldMeta(name);
    return touched ? error : undefined;
  }

  return (
    <>
      <Card>
        <FormField
          label="Who are you challenging?"
          hint={`Up to ${MAX_INVITEE_COUNT} friends. They don’t need Pro to join.`}
          error={getError('friendIds')}>
          <FriendPicker
            friends={friends}
            selectedIds={values.friendIds}
            onChange={friendIds => setFieldValue('friendIds', friendIds)}
          />
        </FormField>
      </Card>
      <Card>
        <FormField
          label="On which ring?"
          hint="Whoever logs the most wins."
          error={getError('ringId')}>
          <ChipGroup>
            {rings.map(({id, name, colorHex}) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                colorHex={colorHex}
                selected={id === values.ringId}
                onPress={() => setFieldValue('ringId', id)}
              />
            ))}
          </ChipGroup>
        </FormField>
      </Card>
      <Card>
        <FormField label="For how long?" error={getError('startDay')}>
          <LengthPicker
            dayCount={values.days}
            onChange={days => setFieldValue('days', days)}
          />
          <ListRow
            icon="calendar"
            title="Starts"
            subtitle={`Ends ${formatDay(endDay)}`}
            trailing={
              <DayPicker
                accessibilityLabel="Start date"
                day={values.startDay}
                minimumDay={bounds.startDay}
                maximumDay={bounds.endDay}
                onChange={startDay => setFieldValue('startDay', startDay)}
              />
            }
          />
        </FormField>
        <Separator />
        <ToggleRow
          icon="repeat"
          title="Repeat"
          subtitle="A new season starts the day after each one ends"
          value={values.recurring}
          onValueChange={recurring => setFieldValue('recurring', recurring)}
        />
      </Card>
    </>
  );
}
