import {useState} from 'react';
import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import type {TextInputProps} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {RADII, SPACING} from '../theme/metrics';
import {MAX_FONT_SCALE, TEXT_STYLES} from '../theme/typography';
import {AppText} from './AppText';
import {FormField} from './FormField';
import type {FormFieldProps} from './FormField';

type TextFieldProps = Omit<TextInputProps, 'style' | 'onFocus'> &
  Omit<FormFieldProps, 'children'> & {
    /** Text after the value, such as a unit. */
    suffix?: string;
    /** A control beside the input. */
    accessory?: ReactNode;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hint,
  error,
  suffix,
  accessory,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = error ? colors.destructive : validBorderColor;
  return (
    <FormField label={label} hint={hint} error={error} style={style}>
      <View style={styles.row}>
        <View style={[styles.pill, {borderColor}]}>
          <TextInput
            accessibilityLabel={label}
            accessibilityHint={error ?? hint}
            maxFontSizeMultiplier={MAX_FONT_SCALE.text}
            placeholderTextColor={colors.secondaryText}
            selectionColor={colors.accent}
            onFocus={() => setIsFocused(true)}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, {color: colors.text}]}
            {...inputProps}
          />
          {suffix ? (
            <AppText
              color="secondaryText"
              numberOfLines={1}
              style={styles.suffix}>
              {suffix}
            </AppText>
          ) : null}
        </View>
        {accessory}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACING.lg,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.bodyLarge.fontSize,
  },
  suffix: {maxWidth: '50%', paddingRight: SPACING.lg},
});
