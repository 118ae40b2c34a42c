import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import type {IoniconsIconName} from '@react-native-vector-icons/ionicons/static';
import type {ReactElement} from 'react';
import {useTheme} from '../hooks/useTheme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative glyph, hidden from VoiceOver. */
export function Icon({name, size = 22, color}: IconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.text}
    />
  );
}
