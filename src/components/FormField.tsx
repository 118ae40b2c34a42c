import {useEffect} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {AppText} from './AppText';

export interface FormFieldProps {
  label: string;
  /** Shown under the control while there is no `error`. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above any control, and its hint or error below. */
export function FormField({
  label,
  hint,
  error,
  style,
  children,
}: FormFieldProps): ReactElement {
  // iOS has no live regions, so VoiceOver needs an explicit announcement.
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="destructive">
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
});
