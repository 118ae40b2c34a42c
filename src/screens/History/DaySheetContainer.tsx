import type {ReactElement} from 'react';
import {AmountSheet} from '../../components/AmountSheet';
import {BottomSheet} from '../../components/BottomSheet';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import type {WriteThunk} from '../../core/rings/commitWrite';
import {
  markRestDays,
  setDayValue,
  unmarkRestDays,
} from '../../core/rings/historyThunks';
import type {UnlockedDay} from '../../domain/heatMap';
import type {Ring} from '../../domain/ring';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useServices} from '../../hooks/useServices';
import {formatDay} from '../../utils/formatDate';
import {formatAmountWithUnit} from '../../utils/formatNumber';
import {RestDayRow} from './RestDayRow';

interface DaySheetContainerProps {
  visible: boolean;
  ring: Ring;
  summary: UnlockedDay;
  onClose: () => void;
}

/** Edits one day: its rest day mark and, for a manual ring, its value. */
export function DaySheetContainer({
  visible,
  ring,
  summary,
  onClose,
}: DaySheetContainerProps): ReactElement {
  const dispatch = useAppDispatch();
  const {decimalSeparator} = useServices();
  const {ringId, day, value, goal} = summary;
  const range = {startDay: day, endDay: day};
  const title = formatDay(day, 'full');
  const goalText = `Goal: ${formatAmountWithUnit(goal, ring.unit)}`;

  async function saveAndClose(write: WriteThunk): Promise<void> {
    if (await dispatch(write)) {
      onClose();
    }
  }

  const restDayRow = (
    <RestDayRow
      summary={summary}
      onMark={() => saveAndClose(markRestDays([ringId], range))}
      onUnmark={() => saveAndClose(unmarkRestDays([ringId], range))}
    />
  );

  if (ring.source !== 'manual') {
    return (
      <BottomSheet visible={visible} title={title} onClose={onClose}>
        <RowGroup>
          <ListRow
            icon="heart"
            iconColorHex={ring.colorHex}
            title={formatAmountWithUnit(value, ring.unit)}
            subtitle={`From Apple Health · ${goalText}`}
          />
          {restDayRow}
        </RowGroup>
      </BottomSheet>
    );
  }
  return (
    <AmountSheet
      visible={visible}
      title={title}
      label="Total for the day"
      hint={goalText}
      unit={ring.unit}
      submitLabel="Save"
      decimalSeparator={decimalSeparator}
      initialAmount={value}
      allowZero
      autoFocus={false}
      onSubmit={amount => saveAndClose(setDayValue(ringId, day, amount))}
      onClose={onClose}>
      {restDayRow}
    </AmountSheet>
  );
}
