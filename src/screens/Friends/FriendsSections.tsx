import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {selectIncomingRequestCount} from '../../core/friends/friendSelectors';
import type {FriendsSection} from '../../hooks/routes';
import {useAppSelector} from '../../hooks/useAppSelector';
import {HEADER_OVERLAP, SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import {ActivityFeedContainer} from '../ActivityFeed/ActivityFeedContainer';
import {ChallengesContainer} from '../Challenges/ChallengesContainer';
import {useChallengeInvitationCount} from '../Challenges/useChallengeInvitationCount';
import {AddFriendSheet} from './AddFriendSheet';
import {FriendListContainer} from './FriendListContainer';

interface FriendsSectionsProps {
  section: FriendsSection;
  onSectionChange: (section: FriendsSection) => void;
}

export function FriendsSections({
  section,
  onSectionChange,
}: FriendsSectionsProps): ReactElement {
  const requestCount = useAppSelector(selectIncomingRequestCount);
  const invitationCount = useChallengeInvitationCount();
  const [isAddingFriend, setIsAddingFriend] = useState(false);
  return (
    <Screen
      title="Friends"
      body="fixed"
      headerAction={
        <IconButton
          icon="person-add"
          accessibilityLabel="Add friend"
          variant="translucent"
          onPress={() => setIsAddingFriend(true)}
        />
      }>
      <SegmentedControl
        options={[
          {value: 'friends', label: 'Friends', badgeCount: requestCount},
          {
            value: 'challenges',
            label: 'Challenges',
            badgeCount: invitationCount,
          },
          {value: 'activity', label: 'Activity'},
        ]}
        value={section}
        onChange={onSectionChange}
        style={styles.segments}
      />
      {section === 'friends' && <FriendListContainer />}
      {section === 'challenges' && <ChallengesContainer />}
      {section === 'activity' && (
        <ActivityFeedContainer onAddFriend={() => setIsAddingFriend(true)} />
      )}
      <AddFriendSheet
        visible={isAddingFriend}
        onClose={() => setIsAddingFriend(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The section scrolls under the control, as other screens scroll under the header.
  segments: {
    zIndex: 1,
    marginTop: HEADER_OVERLAP + SPACING.md,
    marginBottom: -HEADER_OVERLAP,
    marginHorizontal: SCREEN_MARGIN,
  },
});
