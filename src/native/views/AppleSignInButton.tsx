import {AppleButton} from '@invertase/react-native-apple-authentication';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import type {AppleSignInButtonProps} from '../../services/NativeViews';

const BUTTON_HEIGHT = 50;

export function AppleSignInButton({
  onPress,
}: AppleSignInButtonProps): ReactElement {
  const {isDark} = useTheme();
  return (
    <AppleButton
      buttonType={AppleButton.Type.SIGN_IN}
      buttonStyle={isDark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={BUTTON_HEIGHT / 2}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'stretch', height: BUTTON_HEIGHT},
});
