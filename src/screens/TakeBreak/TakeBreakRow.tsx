import type {ReactElement} from 'react';
import {ListRow} from '../../components/ListRow';

interface TakeBreakRowProps {
  colorHex?: string;
  onPress: () => void;
}

export function TakeBreakRow({
  colorHex,
  onPress,
}: TakeBreakRowProps): ReactElement {
  return (
    <ListRow
      icon="moon"
      iconColorHex={colorHex}
      title="Take a break"
      subtitle="Rest without losing your streak"
      onPress={onPress}
    />
  );
}
