import type {ReactElement} from 'react';
import {ListRow} from '../../components/ListRow';

interface TakeBreakRowProps {
  onPress: () => void;
}

export function TakeBreakRow({onPress}: TakeBreakRowProps): ReactElement {
  return (
    <ListRow
      icon="moon"
      title="Take a break"
      subtitle="Rest without losing your streak"
      onPress={onPress}
    />
  );
}
