import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {getLaterDay} from '../../../common/day';
import type {Day} from '../../../common/day';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormField} from '../../components/FormField';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {
  getBreakBounds,
  MAX_BREAK_FUTURE_DAY_COUNT,
  MAX_BREAK_PAST_DAY_COUNT,
  validateBreakRange,
} from '../../domain/breaks';
import type {Break} from '../../domain/breaks';
import type {Ring} from '../../domain/ring';
import {useNativeViews} from '../../hooks/useNativeViews';
import {BreakRingsField} from './BreakRingsField';
import {formatBreakLength} from './formatBreak';

interface BreakFormProps {
  rings: Ring[];
  /** `null`, or an id that is not in `rings`, selects all rings. */
  initialRingId: string | null;
  today: Day;
  onSubmit: (newBreak: Break) => Promise<void>;
}

const LIMITS_HINT = `Up to ${MAX_BREAK_PAST_DAY_COUNT} days back and ${MAX_BREAK_FUTURE_DAY_COUNT} days ahead.`;

export function BreakForm({
  rings,
  initialRingId,
  today,
  onSubmit,
}: BreakFormProps): ReactElement {
  const {DayPicker} = useNativeViews();
  const bounds = getBreakBounds(today);
  const {
    values,
    errors,
    isValid,
    isSubmitting,
    setFieldValue,
    setValues,
    submitForm,
  } = useFormik({
    initialValues: {ringId: initialRingId, startDay: today, endDay: today},
    validate: range => validateBreakRange(range, today),
    onSubmit: ({ringId, startDay, endDay}) => {
      const selectedRing = rings.find(ring => ring.id === ringId);
      const selectedRings = selectedRing ? [selectedRing] : rings;
      return onSubmit({
        ringIds: selectedRings.map(ring => ring.id),
        startDay,
        endDay,
      });
    },
  });

  function setStartDay(startDay: Day): void {
    setValues({
      ...values,
      startDay,
      endDay: getLaterDay(startDay, values.endDay),
    });
  }

  return (
    <Card title="Sick, away or just resting?">
      <AppText color="secondaryText">
        Rest days neither add to a streak nor end it. Anything you log is kept.
      </AppText>
      <FormField
        label="Your break"
        hint={LIMITS_HINT}
        error={errors.startDay ?? errors.endDay}>
        <RowGroup>
          <BreakRingsField
            rings={rings}
            ringId={values.ringId}
            onChange={ringId => setFieldValue('ringId', ringId)}
          />
          <ListRow
            icon="moon"
            title="First day"
            trailing={
              <DayPicker
                accessibilityLabel="First day"
                day={values.startDay}
                minimumDay={bounds.startDay}
                maximumDay={bounds.endDay}
                onChange={setStartDay}
              />
            }
          />
          <ListRow
            icon="sunny"
            title="Last day"
            trailing={
              <DayPicker
                accessibilityLabel="Last day"
                day={values.endDay}
                minimumDay={values.startDay}
                maximumDay={bounds.endDay}
                onChange={endDay => setFieldValue('endDay', endDay)}
              />
            }
          />
        </RowGroup>
      </FormField>
      <Button
        label={isValid ? `Mark ${formatBreakLength(values)}` : 'Mark rest days'}
        icon="moon"
        loading={isSubmitting}
        onPress={submitForm}
      />
    </Card>
  );
}
