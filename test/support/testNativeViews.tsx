import {Pressable, TextInput, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

/** Mounts every page, as the native pager does, and hides all but the current one. */
function Pager({pageIndex, onPageChange, children}) {
  return (
    <View testID="pager" onPageChange={onPageChange}>
      {children.map((page, index) => (
        <View key={page.key} aria-hidden={index !== pageIndex}>
          {page}
        </View>
      ))}
    </View>
  );
}

function TimePicker({accessibilityLabel, time, onChange}) {
  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={time}
      onChangeText={onChange}
    />
  );
}

function DayPicker({accessibilityLabel, day, onChange}) {
  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={day}
      onChangeText={onChange}
    />
  );
}

function AppleSignInButton({onPress}) {
  return (
    <Pressable
      role="button"
      accessibilityLabel="Sign in with Apple"
      onPress={onPress}
    />
  );
}

export const testNativeViews = {
  SafeAreaProvider,
  Pager,
  Gradient: View,
  TimePicker,
  DayPicker,
  AppleSignInButton,
  ContentLoader: View,
};
