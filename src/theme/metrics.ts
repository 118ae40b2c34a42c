export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32} as const;

export const RADII = {
  cell: 10,
  panel: 18,
  header: 20,
  card: 28,
  pill: 999,
} as const;

export const OPACITY = {pressed: 0.6, disabled: 0.4, restDay: 0.35} as const;

/** For views above the page, such as a toast. Cards have no shadow. */
export const FLOATING_SHADOW = '0 6px 20px #0B0E2440';

export const MIN_TARGET_SIZE = 44;
/** Without the top safe-area inset. */
export const HEADER_HEIGHT = 56;
export const SCREEN_MARGIN = 10;
export const CARD_PADDING = SPACING.xl;

// Content extends under the header and the tab bar, behind their rounded corners.
export const HEADER_OVERLAP = RADII.header;
export const TAB_BAR_OVERLAP = RADII.card;

/** The content container style of any scroll view or list that fills a screen. */
export const SCREEN_CONTENT_STYLE = {
  paddingTop: HEADER_OVERLAP + SPACING.lg,
  paddingHorizontal: SCREEN_MARGIN,
  paddingBottom: TAB_BAR_OVERLAP + SPACING.xl,
  gap: SPACING.xl,
} as const;
