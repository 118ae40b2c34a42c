import {selectIsSignedIn} from '../../core/account/accountSlice';
import {selectInvitationCount} from '../../core/challenges/challengeSelectors';
import {useAppSelector} from '../../hooks/useAppSelector';
import {challengesApi} from '../../services/challenges.api';

export function useChallengeInvitationCount(): number {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  // The subscription keeps the cached challenges current while another tab is open.
  challengesApi.endpoints.getChallenges.useQuerySubscription(undefined, {
    skip: !isSignedIn,
  });
  return useAppSelector(selectInvitationCount);
}
