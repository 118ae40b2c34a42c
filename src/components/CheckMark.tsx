import type {ReactElement} from 'react';
import {useTheme} from '../hooks/useTheme';
import {Icon} from './Icon';

interface CheckMarkProps {
  checked: boolean;
}

/** The indicator of a radio button or a checkbox. */
export function CheckMark({checked}: CheckMarkProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Icon
      name={checked ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={checked ? colors.accent : colors.secondaryText}
    />
  );
}
