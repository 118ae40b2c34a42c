import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import type {UnlockedDay} from '../../domain/heatMap';

interface RestDayRowProps {
  summary: UnlockedDay;
  onMark: () => void;
  onUnmark: () => void;
}

export function RestDayRow({
  summary: {active, isRestDay},
  onMark,
  onUnmark,
}: RestDayRowProps): ReactElement {
  if (!active && !isRestDay) {
    return (
      <ListRow
        icon="moon"
        title="Rest day"
        subtitle="The ring wasn’t scheduled, so this day doesn’t affect your streak."
      />
    );
  }
  return (
    <ListRow
      icon="moon"
      title={isRestDay ? 'Rest day' : 'Took the day off?'}
      subtitle="Your streak skips rest days."
      trailing={
        <Button
          label={isRestDay ? 'Remove' : 'Mark rest'}
          accessibilityLabel={
            isRestDay ? 'Remove rest day' : 'Mark as rest day'
          }
          variant="secondary"
          size="small"
          onPress={isRestDay ? onUnmark : onMark}
        />
      }
    />
  );
}
