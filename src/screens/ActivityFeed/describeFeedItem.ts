import type {FeedItem, FeedPayloads} from '../../../common/api/feed';
import type {Day} from '../../../common/day';
import type {IconName} from '../../components/Icon';
import {BRAND_COLORS} from '../../theme/colors';
import {formatDay} from '../../utils/formatDate';
import {formatAmountWithUnit} from '../../utils/formatNumber';
import {formatUserNames} from '../../utils/formatUserNames';

interface FeedItemDescription {
  icon: IconName;
  colorHex: string;
  /** Begins the sentence, with emphasis. */
  subject: string;
  predicate: string;
  detail?: string;
}

function describeChallengeResult(
  {metric, season, winners}: FeedPayloads['challengeResult'],
  viewerId: string | null,
): FeedItemDescription {
  const description = {
    icon: 'trophy',
    colorHex: BRAND_COLORS.amber,
    detail: season > 1 ? `Season ${season}` : undefined,
  } as const;
  if (winners.length === 0) {
    return {
      ...description,
      subject: `The ${metric} challenge`,
      predicate: 'ended',
    };
  }
  return {
    ...description,
    subject: formatUserNames(winners, viewerId),
    predicate: `${winners.length > 1 ? 'tied' : 'won'} the ${metric} challenge`,
  };
}

/** `itemDay` is the date of `item.at` in the viewer's time zone. */
export function describeFeedItem(
  {type, payload}: FeedItem,
  viewerId: string | null,
  itemDay: Day,
): FeedItemDescription {
  switch (type) {
    case 'nudge':
      return {
        icon: 'megaphone',
        colorHex: BRAND_COLORS.magenta,
        subject: payload.user.displayName,
        predicate: payload.ring
          ? `nudged you about ${payload.ring.name}`
          : 'nudged you',
      };
    case 'completion':
      return {
        icon: 'checkmark',
        colorHex: payload.colorHex,
        subject: payload.user.displayName,
        predicate:
          payload.day < itemDay
            ? `closed ${payload.ringName} on ${formatDay(payload.day)}`
            : `closed ${payload.ringName}`,
        detail: formatAmountWithUnit(payload.value, payload.unit),
      };
    case 'friendAccepted':
      return {
        icon: 'people',
        colorHex: BRAND_COLORS.teal,
        subject: `You and ${payload.user.displayName}`,
        predicate: 'are now friends',
      };
    case 'challengeResult':
      return describeChallengeResult(payload, viewerId);
  }
}
