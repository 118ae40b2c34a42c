import type {Friend} from '../../../common/api/friends';
import {selectLocalTime} from '../../core/clock/clockSlice';
import {summarizeFriendDay, type FriendDay} from '../../domain/friendDay';
import {useAppSelector} from '../../hooks/useAppSelector';

export function useFriendDay(friend: Friend): FriendDay {
  const hasDayEnded = useAppSelector(
    state => selectLocalTime(state).at >= friend.todayEndsAt,
  );
  return summarizeFriendDay(friend, hasDayEnded);
}
