import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {RouteProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {StackParamList, TabParamList} from '../hooks/routes';
import {AboutContainer} from '../screens/About/AboutContainer';
import {AccountContainer} from '../screens/Account/AccountContainer';
import {ChallengeDetailContainer} from '../screens/ChallengeDetail/ChallengeDetailContainer';
import {ChallengeEditorContainer} from '../screens/ChallengeEditor/ChallengeEditorContainer';
import {FriendDetailContainer} from '../screens/FriendDetail/FriendDetailContainer';
import {FriendsContainer} from '../screens/Friends/FriendsContainer';
import {HistoryContainer} from '../screens/History/HistoryContainer';
import {ManageRingsContainer} from '../screens/ManageRings/ManageRingsContainer';
import {RingDetailContainer} from '../screens/RingDetail/RingDetailContainer';
import {RingEditorContainer} from '../screens/RingEditor/RingEditorContainer';
import {RingsContainer} from '../screens/Rings/RingsContainer';
import {SettingsContainer} from '../screens/Settings/SettingsContainer';
import {TakeBreakContainer} from '../screens/TakeBreak/TakeBreakContainer';
import {YourDataContainer} from '../screens/YourData/YourDataContainer';
import {TABS} from './tabs';

interface TabStackProps {
  route: RouteProp<TabParamList>;
}

const Stack = createNativeStackNavigator<StackParamList>();

/** One tab's stack. It registers every route, so a screen opens within the current tab. */
export function TabStack({route}: TabStackProps): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={TABS[route.name].rootRouteName}
      screenOptions={{headerShown: false}}>
      <Stack.Screen name="Rings" component={RingsContainer} />
      <Stack.Screen name="RingEditor" component={RingEditorContainer} />
      <Stack.Screen name="ManageRings" component={ManageRingsContainer} />
      <Stack.Screen name="RingDetail" component={RingDetailContainer} />
      <Stack.Screen name="History" component={HistoryContainer} />
      <Stack.Screen name="TakeBreak" component={TakeBreakContainer} />
      <Stack.Screen name="Friends" component={FriendsContainer} />
      <Stack.Screen name="FriendDetail" component={FriendDetailContainer} />
      <Stack.Screen
        name="ChallengeEditor"
        component={ChallengeEditorContainer}
      />
      <Stack.Screen
        name="ChallengeDetail"
        component={ChallengeDetailContainer}
      />
      <Stack.Screen name="Settings" component={SettingsContainer} />
      <Stack.Screen name="Account" component={AccountContainer} />
      <Stack.Screen name="About" component={AboutContainer} />
      <Stack.Screen name="YourData" component={YourDataContainer} />
    </Stack.Navigator>
  );
}
