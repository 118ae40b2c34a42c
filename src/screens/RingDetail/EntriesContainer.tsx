import {useState} from 'react';
import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {RowGroup} from '../../components/RowGroup';
import {selectLocalTime} from '../../core/clock/clockSlice';
import {undoEntry} from '../../core/rings/logThunks';
import {canUndoEntry} from '../../domain/logging';
import type {Ring} from '../../domain/ring';
import type {RingProgress} from '../../domain/ringProgress';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useHapticDispatch} from '../../hooks/useHapticDispatch';
import {formatAmount} from '../../utils/formatNumber';
import {ExactAmountSheet} from '../Rings/ExactAmountSheet';
import {EntryRow} from './EntryRow';

interface EntriesContainerProps {
  ring: Ring;
  progress: RingProgress;
}

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 20;

export function EntriesContainer({
  ring,
  progress: {todayEntries, todaySum},
}: EntriesContainerProps): ReactElement {
  const dispatchWithHaptic = useHapticDispatch();
  const timeZone = useAppSelector(state => selectLocalTime(state).timeZone);
  const [maxRowCount, setMaxRowCount] = useState(INITIAL_ROW_COUNT);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Card title="Today’s entries">
      {todayEntries.length === 0 ? (
        <AppText color="secondaryText">
          Nothing logged yet. Each tap of + adds {formatAmount(ring.step)}.
        </AppText>
      ) : (
        <RowGroup>
          {todayEntries.slice(0, maxRowCount).map(entry => (
            <EntryRow
              key={entry.id}
              ring={ring}
              entry={entry}
              timeZone={timeZone}
              canUndo={canUndoEntry(entry, todaySum)}
              onUndo={() => dispatchWithHaptic(undoEntry(entry))}
            />
          ))}
        </RowGroup>
      )}
      {todayEntries.length > maxRowCount && (
        <Button
          label="Show earlier entries"
          variant="plain"
          size="small"
          onPress={() => setMaxRowCount(maxRowCount + ROW_COUNT_INCREMENT)}
        />
      )}
      <Button
        label="Add an exact amount"
        icon="keypad"
        variant="secondary"
        size="small"
        onPress={() => setIsSheetVisible(true)}
      />
      <ExactAmountSheet
        visible={isSheetVisible}
        ring={ring}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}
