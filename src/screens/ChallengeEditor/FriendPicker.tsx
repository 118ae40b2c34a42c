import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {UserSummary} from '../../../common/api/profile';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {MAX_INVITEE_COUNT} from '../../domain/challenges/challengeForm';
import {useTheme} from '../../hooks/useTheme';
import {RADII, SPACING} from '../../theme/metrics';

interface FriendPickerProps {
  friends: UserSummary[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

const COLLAPSED_FRIEND_COUNT = 8;

export function FriendPicker({
  friends,
  selectedIds,
  onChange,
}: FriendPickerProps): ReactElement {
  const {colors} = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFriends = friends.filter(
    ({userId}, index) =>
      isExpanded ||
      index < COLLAPSED_FRIEND_COUNT ||
      selectedIds.includes(userId),
  );

  function renderFriend({userId, displayName}: UserSummary): ReactElement {
    const isSelected = selectedIds.includes(userId);
    const toggledIds = isSelected
      ? selectedIds.filter(id => id !== userId)
      : [...selectedIds, userId];
    const borderColor = isSelected ? colors.accent : colors.card;
    return (
      <Touchable
        key={userId}
        role="checkbox"
        accessibilityLabel={displayName}
        aria-checked={isSelected}
        disabled={toggledIds.length > MAX_INVITEE_COUNT}
        onPress={() => onChange(toggledIds)}
        style={styles.cell}>
        <View style={[styles.outline, {borderColor}]}>
          <Avatar name={displayName} size={52} />
          <View style={[styles.badge, {backgroundColor: colors.card}]}>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'add-circle-outline'}
              size={24}
              color={isSelected ? colors.accent : colors.secondaryText}
            />
          </View>
        </View>
        <AppText
          variant={isSelected ? 'captionStrong' : 'caption'}
          align="center"
          numberOfLines={2}>
          {displayName}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.grid}>{visibleFriends.map(renderFriend)}</View>
      {visibleFriends.length < friends.length && (
        <Button
          label={`Show all ${friends.length} friends`}
          variant="plain"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.md},
  cell: {
    width: '25%',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
  outline: {padding: 2, borderWidth: 3, borderRadius: RADII.pill},
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    borderRadius: RADII.pill,
  },
});
