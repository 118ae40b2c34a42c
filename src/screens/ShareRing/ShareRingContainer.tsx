import {useState} from 'react';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {ToggleRow} from '../../components/ToggleRow';
import {selectIsSignedIn} from '../../core/account/accountSlice';
import {selectRing} from '../../core/rings/ringSelectors';
import {setRingSharing} from '../../core/rings/ringThunks';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {FriendsIllustration} from '../SignIn/FriendsIllustration';
import {SignInButton} from '../SignIn/SignInButton';
import {HealthConsentDialog} from './HealthConsentDialog';

interface ShareRingContainerProps {
  ringId: string;
  title?: string;
}

function describeSharing(isShared: boolean, isSignedIn: boolean): string {
  if (!isShared) {
    return 'Only you can see it';
  }
  return isSignedIn ? 'Friends see your progress' : 'Paused until you sign in';
}

/** The switch that shares one ring, after any sign-in and Health consent that it needs. */
export function ShareRingContainer({
  ringId,
  title = 'Share with friends',
}: ShareRingContainerProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const ring = useAppSelector(state => selectRing(state, ringId));
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [prompt, setPrompt] = useState<'signIn' | 'healthConsent' | null>(null);

  if (ring === undefined || ring.archived) {
    return null;
  }
  const {colorHex, shareWithFriends, source} = ring;

  function shareRing(): void {
    setPrompt(null);
    dispatch(setRingSharing([ringId], true));
  }

  function shareRingWithConsent(): void {
    if (source === 'manual') {
      shareRing();
    } else {
      setPrompt('healthConsent');
    }
  }

  function handleValueChange(isShared: boolean): void {
    if (!isShared) {
      dispatch(setRingSharing([ringId], false));
    } else if (isSignedIn) {
      shareRingWithConsent();
    } else {
      setPrompt('signIn');
    }
  }

  return (
    <View>
      <ToggleRow
        title={title}
        subtitle={describeSharing(shareWithFriends, isSignedIn)}
        icon="people"
        iconColorHex={colorHex}
        value={shareWithFriends}
        onValueChange={handleValueChange}
      />
      <BottomSheet
        visible={prompt === 'signIn'}
        title="Sign in to share"
        onClose={() => setPrompt(null)}>
        <FriendsIllustration />
        <AppText color="secondaryText" align="center">
          Friends you add will see your daily progress on {ring.name}.
        </AppText>
        <SignInButton onSignedIn={shareRingWithConsent} />
      </BottomSheet>
      {source !== 'manual' && (
        <HealthConsentDialog
          visible={prompt === 'healthConsent'}
          metric={source}
          audience="your friends"
          onConfirm={shareRing}
          onCancel={() => setPrompt(null)}
        />
      )}
    </View>
  );
}
