import {useNavigation} from '@react-navigation/native';
import type {
  CompositeNavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

export type FriendsSection = 'friends' | 'challenges' | 'activity';

export type StackParamList = {
  Rings: {clusterId?: string} | undefined;
  RingEditor: {ringId?: string; clusterId?: string} | undefined;
  ManageRings: undefined;
  RingDetail: {ringId: string};
  History: {ringId?: string} | undefined;
  TakeBreak: {ringId?: string} | undefined;
  Friends: {section?: FriendsSection} | undefined;
  FriendDetail: {friendId: string};
  ChallengeEditor: {rematchChallengeId?: string; friendId?: string} | undefined;
  ChallengeDetail: {challengeId: string};
  Settings: undefined;
  Account: undefined;
  About: undefined;
  YourData: undefined;
};

export type TabName = 'RingsTab' | 'HistoryTab' | 'FriendsTab' | 'SettingsTab';

export type TabParamList = Record<
  TabName,
  NavigatorScreenParams<StackParamList> | undefined
>;

type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackParamList>,
  BottomTabNavigationProp<TabParamList>
>;

/** The props of the container that is registered for the route `Name`. */
export interface RouteProps<Name extends keyof StackParamList> {
  route: RouteProp<StackParamList, Name>;
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
