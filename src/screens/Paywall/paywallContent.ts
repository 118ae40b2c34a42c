import {
  FREE_CLUSTER_LIMIT,
  FREE_FRIEND_LIMIT,
  FREE_HISTORY_DAY_COUNT,
  FREE_RING_LIMIT,
} from '../../../common/limits';
import type {Feature} from '../../components/FeatureList';
import type {PaywallReason} from '../../core/pro/proSlice';
import {BRAND_COLORS} from '../../theme/colors';
import {formatCount} from '../../utils/formatNumber';

export const PAYWALL_HEADLINES: Record<
  PaywallReason,
  {title: string; message: string}
> = {
  rings: {
    title: 'Add more rings',
    message: `The free plan includes ${FREE_RING_LIMIT} rings or counters.`,
  },
  clusters: {
    title: 'Add more clusters',
    message: `The free plan includes ${formatCount(FREE_CLUSTER_LIMIT, 'cluster')}.`,
  },
  history: {
    title: 'See every day',
    message: `The free plan shows your last ${FREE_HISTORY_DAY_COUNT} days.`,
  },
  friends: {
    title: 'Add more friends',
    message: `The free plan includes ${FREE_FRIEND_LIMIT} friends.`,
  },
  nudges: {
    title: 'Cheer friends on',
    message: 'Sending nudges is part of Pro.',
  },
  challenges: {
    title: 'Challenge friends',
    message: 'Starting a challenge is part of Pro.',
  },
  settings: {
    title: 'Get all of Circlet',
    message: 'Pay once and keep it for good.',
  },
};

export const PRO_BENEFITS: Feature[] = [
  {
    icon: 'infinite',
    iconColorHex: BRAND_COLORS.sky,
    title: 'Unlimited rings',
    subtitle: 'In as many clusters as you like',
  },
  {
    icon: 'calendar',
    iconColorHex: BRAND_COLORS.teal,
    title: 'Full history',
    subtitle: 'Every month since your first day',
  },
  {
    icon: 'people',
    iconColorHex: BRAND_COLORS.magenta,
    title: 'Unlimited friends',
    subtitle: 'With nudges to keep them going',
  },
  {
    icon: 'trophy',
    iconColorHex: BRAND_COLORS.amber,
    title: 'Your own challenges',
    subtitle: 'One-off, or recurring in seasons',
  },
];
