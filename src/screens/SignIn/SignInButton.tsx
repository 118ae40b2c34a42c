import {useState} from 'react';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {signIn} from '../../core/account/authThunks';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useNativeViews} from '../../hooks/useNativeViews';
import {useTheme} from '../../hooks/useTheme';
import {RADII, SPACING} from '../../theme/metrics';

interface SignInButtonProps {
  onSignedIn?: () => void;
}

export function SignInButton({onSignedIn}: SignInButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const {AppleSignInButton} = useNativeViews();
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function handlePress(): Promise<void> {
    setIsSigningIn(true);
    const isSignedIn = await dispatch(signIn());
    setIsSigningIn(false);
    if (isSignedIn) {
      onSignedIn?.();
    }
  }

  if (!isSigningIn) {
    return <AppleSignInButton onPress={handlePress} />;
  }
  return (
    <View
      accessible
      aria-busy
      style={[styles.progress, {backgroundColor: colors.inset}]}>
      <ActivityIndicator color={colors.text} />
      <AppText variant="heading">Signing in…</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    borderRadius: RADII.pill,
  },
});
