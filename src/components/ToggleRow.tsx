import type {ReactElement} from 'react';
import {StyleSheet, Switch} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColorHex?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function ToggleRow({
  value,
  onValueChange,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          trackColor={{false: colors.border, true: colors.accentFill}}
          thumbColor={colors.inverseText}
          style={styles.toggle}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: {alignSelf: 'center'},
});
