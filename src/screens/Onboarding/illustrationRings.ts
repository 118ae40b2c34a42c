import {BRAND_COLORS} from '../../theme/colors';

export const ILLUSTRATION_RINGS = [
  {
    id: 'water',
    name: 'Water',
    amount: '7/8 glasses',
    colorHex: BRAND_COLORS.sky,
    progress: 0.875,
  },
  {
    id: 'pushups',
    name: 'Pushups',
    amount: '35/50 reps',
    colorHex: BRAND_COLORS.magenta,
    progress: 0.7,
  },
  {
    id: 'reading',
    name: 'Reading',
    amount: '11/20 pages',
    colorHex: BRAND_COLORS.amber,
    progress: 0.55,
  },
] as const;
