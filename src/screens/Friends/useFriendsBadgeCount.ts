import {selectIsSignedIn} from '../../core/account/accountSlice';
import {selectIncomingRequestCount} from '../../core/friends/friendSelectors';
import {useAppSelector} from '../../hooks/useAppSelector';
import {friendsApi} from '../../services/friends.api';
import {useChallengeInvitationCount} from '../Challenges/useChallengeInvitationCount';

/** Counts the friend requests and challenge invitations that await an answer. */
export function useFriendsBadgeCount(): number {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  // The subscription keeps the count current while another tab is open.
  friendsApi.endpoints.getFriends.useQuerySubscription(undefined, {
    skip: !isSignedIn,
  });
  const requestCount = useAppSelector(selectIncomingRequestCount);
  const invitationCount = useChallengeInvitationCount();
  return requestCount + invitationCount;
}
