import {getActionFromState, getStateFromPath} from '@react-navigation/native';
import type {LinkingOptions, NavigationAction} from '@react-navigation/native';
import {DEEP_LINK_PREFIX} from '../../common/deepLinks';
import type {TabParamList} from '../hooks/routes';

const PATH_CONFIG = {
  screens: {
    RingsTab: {
      initialRouteName: 'Rings',
      screens: {
        Rings: {path: 'clusters/:clusterId', alias: ['rings']},
        RingDetail: 'rings/:ringId',
      },
    },
    HistoryTab: {screens: {History: 'history'}},
    FriendsTab: {
      initialRouteName: 'Friends',
      screens: {Friends: 'friends', ChallengeDetail: 'challenges/:challengeId'},
    },
  },
} satisfies LinkingOptions<TabParamList>['config'];

/** Returns the action that opens `url`, or undefined if `url` names no screen. */
export function getDeepLinkAction(url: string): NavigationAction | undefined {
  if (!url.startsWith(DEEP_LINK_PREFIX)) {
    return undefined;
  }
  const path = url.slice(DEEP_LINK_PREFIX.length);
  const state = getStateFromPath<TabParamList>(path, PATH_CONFIG);
  return state && getActionFromState(state, PATH_CONFIG);
}
