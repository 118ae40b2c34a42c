import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {selectEntryClusterId} from '../../core/challenges/challengeSelectors';
import {
  selectFriends,
  selectFriendsResponse,
} from '../../core/friends/friendSelectors';
import {selectDailyRings} from '../../core/rings/ringSelectors';
import {useAppNavigation} from '../../hooks/routes';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useGetFriendsQuery} from '../../services/friends.api';
import {FirstLoadCard} from '../CacheStatus/FirstLoadCard';
import {ChallengeFormContainer} from './ChallengeFormContainer';

interface ChallengeEditorProps {
  friendId?: string;
  rematchChallengeId?: string;
}

/** Shows the form once there is a friend and a ring to choose. */
export function ChallengeEditor(props: ChallengeEditorProps): ReactElement {
  const navigation = useAppNavigation();
  const query = useGetFriendsQuery();
  const isLoaded = useAppSelector(selectFriendsResponse) !== undefined;
  const friends = useAppSelector(selectFriends);
  const rings = useAppSelector(selectDailyRings);
  const clusterId = useAppSelector(selectEntryClusterId);

  if (!isLoaded) {
    return <FirstLoadCard subject="your friends" query={query} />;
  }
  if (friends.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="people"
          title="Add a friend first"
          message="A challenge takes at least two people."
          action={{
            label: 'Go to Friends',
            onPress: () => navigation.popTo('Friends', {section: 'friends'}),
          }}
        />
      </Card>
    );
  }
  if (rings.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="disc"
          title="Build a ring first"
          message="A challenge counts what you log on one of your daily rings."
          action={{
            label: 'New ring',
            onPress: () => navigation.navigate('RingEditor', {clusterId}),
          }}
        />
      </Card>
    );
  }
  return <ChallengeFormContainer friends={friends} rings={rings} {...props} />;
}
