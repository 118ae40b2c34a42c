import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {
  Challenge,
  ChallengesResponse,
} from '../../../common/api/challenges';
import type {Day} from '../../../common/day';
import {
  advanceToDay,
  hasRemainingDays,
  isInvitation,
} from '../../domain/challenges/schedule';
import {selectProfile} from '../account/accountSelectors';
import {
  createCachedDataSelector,
  createPendingRequestsSelector,
} from '../friendCache/friendCacheSelectors';
import {selectFriends} from '../friends/friendSelectors';
import {
  selectClusters,
  selectDailyRings,
  selectToday,
} from '../rings/ringSelectors';
import type {RootState} from '../storeTypes';
import {applyChallengesRequest} from './applyChallengesRequest';

/** The cached challenges as of today, with pending writes applied. `undefined` until the first response. */
export const selectChallenges = createSelector(
  [
    createCachedDataSelector<ChallengesResponse>('Challenges'),
    createPendingRequestsSelector('Challenges'),
    selectProfile,
    selectFriends,
    selectToday,
  ],
  (response, pendingRequests, viewer, friends, today) => {
    if (response === undefined || viewer === null) {
      return undefined;
    }
    return pendingRequests.reduce(
      (challenges, request) =>
        applyChallengesRequest(challenges, request, {viewer, friends, today}),
      response.challenges.map(challenge => advanceToDay(challenge, today)),
    );
  },
);

export function selectChallenge(
  state: RootState,
  challengeId: string | undefined,
): Challenge | undefined {
  return selectChallenges(state)?.find(({id}) => id === challengeId);
}

export const selectInvitationCount = createSelector(
  [selectChallenges],
  challenges => challenges?.filter(isInvitation).length ?? 0,
);

/** The rings whose deletion or archiving leaves a challenge. */
export const selectEnteredRingIds = createSelector(
  [selectChallenges, selectToday],
  (challenges = [], today) =>
    challenges
      .filter(challenge => hasRemainingDays(challenge, today))
      .flatMap(({ringId}) => ringId ?? []),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** True after signing in on another phone, or restoring a backup that lacks the ring. */
export function selectIsEnteredRingMissing(
  state: RootState,
  challenge: Challenge,
): boolean {
  return (
    !isInvitation(challenge) &&
    hasRemainingDays(challenge, selectToday(state)) &&
    !selectDailyRings(state).some(ring => ring.id === challenge.ringId)
  );
}

/** The cluster for a ring created on accepting. The free plan allows only the one in use. */
export function selectEntryClusterId(state: RootState): string | undefined {
  return (
    selectDailyRings(state)[0]?.clusterId ??
    selectClusters(state).find(({kind}) => kind === 'daily')?.id
  );
}

export function selectEndDayTimeZone(
  state: RootState,
  endDay: Day,
): string | undefined {
  return state.syncQueue.endDayTimeZones[endDay];
}
