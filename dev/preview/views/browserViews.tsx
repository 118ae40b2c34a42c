import type {ReactElement} from 'react';
import ContentLoader from 'react-content-loader';
import {StyleSheet, View} from 'react-native';
import type {ViewStyle} from 'react-native';
import {AppText} from '../../../src/components/AppText';
import {Icon} from '../../../src/components/Icon';
import {Touchable} from '../../../src/components/Touchable';
import {useTheme} from '../../../src/hooks/useTheme';
import type {
  AppleSignInButtonProps,
  DayPickerProps,
  GradientProps,
  NativeViews,
  TimePickerProps,
} from '../../../src/services/NativeViews';
import {Pager} from './Pager';
import {SafeAreaProvider} from './SafeAreaProvider';

function Gradient({colors, locations, style}: GradientProps): ReactElement {
  const stops = locations.map(
    (location, index) => `${colors[index]} ${location * 100}%`,
  );
  const cssStyle = {backgroundImage: `linear-gradient(${stops.join()})`};
  return <View style={[style, cssStyle as ViewStyle]} />;
}

function TimePicker({
  accessibilityLabel,
  time,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <div className="picker-row">
      <input
        required
        type="time"
        className="picker"
        aria-label={accessibilityLabel}
        value={time}
        onChange={({target}) => target.validity.valid && onChange(target.value)}
      />
    </div>
  );
}

function DayPicker({
  accessibilityLabel,
  day,
  minimumDay,
  maximumDay,
  onChange,
}: DayPickerProps): ReactElement {
  return (
    <div className="picker-row">
      <input
        required
        type="date"
        className="picker"
        aria-label={accessibilityLabel}
        value={day}
        min={minimumDay}
        max={maximumDay}
        onChange={({target}) => target.validity.valid && onChange(target.value)}
      />
    </div>
  );
}

function AppleSignInButton({onPress}: AppleSignInButtonProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable
      accessibilityLabel="Sign in with Apple"
      onPress={() => onPress()}
      style={[styles.signInButton, {backgroundColor: colors.selection}]}>
      <Icon name="logo-apple" size={20} color={colors.selectionText} />
      <AppText variant="bodyLarge" color="selectionText">
        Sign in with Apple
      </AppText>
    </Touchable>
  );
}

export const browserViews: NativeViews = {
  SafeAreaProvider,
  Pager,
  Gradient,
  TimePicker,
  DayPicker,
  AppleSignInButton,
  ContentLoader,
};

const styles = StyleSheet.create({
  signInButton: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    height: 50,
    borderRadius: 25,
  },
});
