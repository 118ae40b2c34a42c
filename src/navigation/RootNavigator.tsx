import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type {InitialState} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {selectSettings} from '../core/settings/settingsSlice';
import type {TabParamList} from '../hooks/routes';
import {useAppSelector} from '../hooks/useAppSelector';
import {useTheme} from '../hooks/useTheme';
import {BadgeAnnouncementContainer} from '../screens/BadgeAnnouncement/BadgeAnnouncementContainer';
import {OnboardingContainer} from '../screens/Onboarding/OnboardingContainer';
import {PaywallContainer} from '../screens/Paywall/PaywallContainer';
import {WhatsNewContainer} from '../screens/WhatsNew/WhatsNewContainer';
import {TabNavigator} from './TabNavigator';
import {useDeepLinks} from './useDeepLinks';

const YOUR_DATA_STATE: InitialState = {
  routes: [
    {
      name: 'SettingsTab',
      state: {routes: [{name: 'Settings'}, {name: 'YourData'}]},
    },
  ],
};

function buildRingEditorState(clusterId: string): InitialState {
  const routes = [{name: 'Rings'}, {name: 'RingEditor', params: {clusterId}}];
  return {routes: [{name: 'RingsTab', state: {routes}}]};
}

export function RootNavigator(): ReactElement {
  const {isDark} = useTheme();
  const isOnboarded = useAppSelector(state => selectSettings(state).onboarded);
  const [initialState, setInitialState] = useState<InitialState>();
  const [isReady, setIsReady] = useState(false);
  const navigationRef = useNavigationContainerRef<TabParamList>();
  useDeepLinks(navigationRef, isReady);

  if (!isOnboarded) {
    return (
      <OnboardingContainer
        onClusterCreated={clusterId =>
          setInitialState(buildRingEditorState(clusterId))
        }
        onRestoreRequested={() => setInitialState(YOUR_DATA_STATE)}
      />
    );
  }
  return (
    <>
      <NavigationContainer
        ref={navigationRef}
        onReady={() => setIsReady(true)}
        theme={isDark ? DarkTheme : DefaultTheme}
        initialState={initialState}>
        <TabNavigator />
      </NavigationContainer>
      <BadgeAnnouncementContainer />
      <WhatsNewContainer />
      <PaywallContainer />
    </>
  );
}
