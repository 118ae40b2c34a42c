import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import type {ColorPair} from '../theme/contrast';
import {CARD_PADDING, RADII, SPACING} from '../theme/metrics';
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
  const leftColors = getButtonColors(theme, 'neutral');
  const rightColors = getButtonColors(theme, 'primary', colorHex);
  return (
    <View style={styles.row}>
      {renderHalfPill(left, 'left', leftColors)}
      {renderHalfPill(right, 'right', rightColors)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md, marginHorizontal: -CARD_PADDING},
  halfPill: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  left: {
    paddingRight: 28,
    borderTopRightRadius: RADII.pill,
    borderBottomRightRadius: RADII.pill,
  },
  right: {
    paddingLeft: 28,
    borderTopLeftRadius: RADII.pill,
    borderBottomLeftRadius: RADII.pill,
  },
});
