import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {useTheme} from '../hooks/useTheme';
import type {ColorPair} from '../theme/contrast';
import {CARD_PADDING, SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {getButtonColors} from './buttonColors';

interface Statistic {
  label: string;
  value: string;
  caption?: string;
}

interface PairedStatisticsProps {
  left: Statistic;
  right: Statistic;
  /** The fill of the right half. Defaults to the accent color. */
  colorHex?: string;
}

// A full semicircle would cut into large text.
const HALF_PILL_RADIUS = 48;

function renderHalfPill(
  {label, value, caption}: Statistic,
  side: 'left' | 'right',
  {backgroundColor, color}: ColorPair,
): ReactElement {
  const align = side === 'left' ? 'right' : 'left';
  return (
    <View
      accessible
      accessibilityLabel={[label, value, caption].filter(Boolean).join(', ')}
      style={[styles.halfPill, styles[side], {backgroundColor}]}>
      <AppText variant="captionStrong" align={align} style={{color}}>
        {label}
      </AppText>
      <AppText variant="title" align={align} style={{color}}>
        {value}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" align={align} style={{color}}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

/** Two half-pills that extend to the edges of the `Card` that directly contains them. */
export function PairedStatistics({
  left,
  right,
  colorHex,
}: PairedStatisticsProps): ReactElement {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const columnStyle = isLargeText ? styles.wideColumn : styles.column;
  const leftColors = getButtonColors(theme, 'neutral');
  const rightColors = getButtonColors(theme, 'primary', colorHex);
  return (
    <View style={[styles.row, isLargeText && styles.wrapped]}>
      <View style={columnStyle}>
        {renderHalfPill(left, 'left', leftColors)}
      </View>
      <View style={[columnStyle, styles.rightColumn]}>
        {renderHalfPill(right, 'right', rightColors)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md, marginHorizontal: -CARD_PADDING},
  wrapped: {flexWrap: 'wrap'},
  column: {flex: 1},
  wideColumn: {width: '85%'},
  rightColumn: {marginLeft: 'auto'},
  halfPill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  left: {
    paddingRight: 28,
    borderTopRightRadius: HALF_PILL_RADIUS,
    borderBottomRightRadius: HALF_PILL_RADIUS,
  },
  right: {
    paddingLeft: 28,
    borderTopLeftRadius: HALF_PILL_RADIUS,
    borderBottomLeftRadius: HALF_PILL_RADIUS,
  },
});
