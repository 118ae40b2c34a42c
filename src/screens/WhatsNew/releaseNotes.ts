import type {Feature} from '../../components/FeatureList';
import {BRAND_COLORS} from '../../theme/colors';

/** The changes in the current version. Replace them for each release. */
export const RELEASE_NOTES: Feature[] = [
  {
    icon: 'heart',
    iconColorHex: BRAND_COLORS.rose,
    title: 'Rings that fill themselves',
    subtitle: 'Steps, sleep and more from Apple Health.',
  },
  {
    icon: 'watch',
    iconColorHex: BRAND_COLORS.sky,
    title: 'Log from anywhere',
    subtitle: 'Use a widget, your Apple Watch or Siri.',
  },
  {
    icon: 'notifications',
    iconColorHex: BRAND_COLORS.magenta,
    title: 'Quieter reminders',
    subtitle: 'They skip rest days and rings you’ve closed.',
  },
  {
    icon: 'trophy',
    iconColorHex: BRAND_COLORS.amber,
    title: 'Friends and challenges',
    subtitle: 'Share a ring and see who logs the most.',
  },
];
