import {
  ACTIVITY_URL,
  HISTORY_URL,
  buildChallengeUrl,
  buildRingUrl,
} from '../../common/deepLinks';
import {getDeepLinkAction} from './getDeepLinkAction';

it.each([
  ['circlet://rings', 'RingsTab', {screen: 'Rings'}],
  [
    'circlet://clusters/game',
    'RingsTab',
    {screen: 'Rings', params: {clusterId: 'game'}},
  ],
  [HISTORY_URL, 'HistoryTab', {screen: 'History'}],
  [
    ACTIVITY_URL,
    'FriendsTab',
    {screen: 'Friends', params: {section: 'activity'}},
  ],
  [
    buildRingUrl('a_B-1'),
    'RingsTab',
    {screen: 'RingDetail', params: {ringId: 'a_B-1'}},
  ],
  [
    buildChallengeUrl('c1'),
    'FriendsTab',
    {screen: 'ChallengeDetail', params: {challengeId: 'c1'}},
  ],
])('opens %s in %s', (url, name, params) => {
  expect(getDeepLinkAction(url).payload).toMatchObject({name, params});
});

it.each([
  'circlet://unknown',
  'circlet://rings/%E0%A4%A',
  'other://history',
  '',
])('ignores %j', url => {
  expect(getDeepLinkAction(url)).toBeUndefined();
});
