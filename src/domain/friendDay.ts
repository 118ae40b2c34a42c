import type {Friend} from '../../common/api/friends';
import type {SharedRingSnapshot} from '../../common/api/snapshots';
import {summarizeCluster} from './clusterSummary';
import {computeProgress} from './progress';

export interface FriendRing extends SharedRingSnapshot {
  /** False if the snapshot is from before the friend's current day. */
  isCurrent: boolean;
  /** From 0 to 1, and 0 unless `isCurrent`. */
  progress: number;
  completed: boolean;
}

export interface FriendDay {
  status: 'noRings' | 'noUpdate' | 'restDay' | 'active';
  rings: FriendRing[];
  completedCount: number;
  remainingCount: number;
  /** `null` unless `status` is `active`. */
  percent: number | null;
}

function getStatus(rings: FriendRing[]): FriendDay['status'] {
  if (rings.length === 0) {
    return 'noRings';
  }
  const currentRings = rings.filter(ring => ring.isCurrent);
  if (currentRings.length === 0) {
    return 'noUpdate';
  }
  return currentRings.some(ring => ring.active) ? 'active' : 'restDay';
}

/** `hasDayEnded` is true once `friend.todayEndsAt` has passed, which makes every snapshot out of date. */
export function summarizeFriendDay(
  friend: Friend,
  hasDayEnded: boolean,
): FriendDay {
  const rings = friend.rings.map(snapshot => {
    const isCurrent = !hasDayEnded && snapshot.day === friend.today;
    const progress = isCurrent
      ? computeProgress(snapshot.value, snapshot.goal)
      : 0;
    return {...snapshot, isCurrent, progress, completed: progress === 1};
  });
  return {
    ...summarizeCluster(rings.filter(ring => ring.isCurrent)),
    status: getStatus(rings),
    rings,
  };
}
