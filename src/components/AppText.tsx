import type {ReactElement} from 'react';
import {Text} from 'react-native';
import type {TextProps} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import type {ColorName} from '../theme/colors';
import {MAX_FONT_SCALE, TEXT_STYLES} from '../theme/typography';
import type {TextVariant} from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  const isLarge = variant === 'value' || variant === 'display';
  return (
    <Text
      maxFontSizeMultiplier={
        isLarge ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.text
      }
      style={[
        TEXT_STYLES[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
