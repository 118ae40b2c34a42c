import type {RingArcData} from '../../components/NestedRings';
import type {FriendDay, FriendRing} from '../../domain/friendDay';
import {OPACITY} from '../../theme/metrics';
import {formatCount} from '../../utils/formatNumber';

export const NO_UPDATE_TEXT = 'No update today';

export function buildFriendArc(ring: FriendRing): RingArcData {
  return {
    id: ring.ringId,
    colorHex: ring.colorHex,
    progress: ring.progress,
    opacity: ring.isCurrent && !ring.active ? OPACITY.restDay : 1,
  };
}

export function describeFriendDay({
  status,
  completedCount,
  remainingCount,
}: FriendDay): string {
  switch (status) {
    case 'noRings':
      return 'No shared rings';
    case 'noUpdate':
      return NO_UPDATE_TEXT;
    case 'restDay':
      return 'Rest day';
    case 'active':
      return remainingCount === 0
        ? 'All rings closed'
        : `${completedCount} of ${formatCount(completedCount + remainingCount, 'ring')} closed`;
  }
}
