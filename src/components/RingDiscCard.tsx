import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {RADII, SPACING} from '../theme/metrics';
import {MAX_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Card} from './Card';
import {NestedRings} from './NestedRings';
import type {RingArcData} from './NestedRings';

interface SideStatistic {
  label: string;
  value: string;
}

interface RingDiscCardProps {
  rings: readonly RingArcData[];
  /** At most four characters, such as `100%`. */
  centerText: string;
  accessibilityLabel: string;
  spokenValue: string;
  left: SideStatistic;
  right: SideStatistic;
  /** An icon button in the card's top right corner, beside the disc. */
  action?: ReactNode;
  cardStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const DISC_SIZE = 192;
const DISC_BORDER_WIDTH = 8;
const MAX_LARGE_VALUE_LENGTH = 4;
const MAX_RING_COUNT_FOR_LARGE_CENTER = 1;

function renderStatistic({label, value}: SideStatistic): ReactElement {
  return (
    <View
      accessible
      accessibilityLabel={`${label}, ${value}`}
      style={styles.statistic}>
      <AppText
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'heading' : 'value'}
        color="inverseText"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {value}
      </AppText>
      <AppText
        variant="caption"
        color="inverseText"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {label}
      </AppText>
    </View>
  );
}

/** A screen's first card, overlapped by a disc of rings with a statistic on each side. */
export function RingDiscCard({
  rings,
  centerText,
  accessibilityLabel,
  spokenValue,
  left,
  right,
  action,
  cardStyle,
  children,
}: RingDiscCardProps): ReactElement {
  const {colors} = useTheme();
  const hasLargeCenter = rings.length <= MAX_RING_COUNT_FOR_LARGE_CENTER;
  return (
    <View>
      <View style={styles.discRow}>
        <View style={styles.side}>{renderStatistic(left)}</View>
        <View style={[styles.disc, {backgroundColor: colors.card}]}>
          <NestedRings
            rings={rings}
            size={DISC_SIZE - 2 * DISC_BORDER_WIDTH}
            centerColor={colors.header}
            accessibilityLabel={accessibilityLabel}
            spokenValue={spokenValue}>
            <AppText
              variant={hasLargeCenter ? 'value' : 'title'}
              color="inverseText"
              allowFontScaling={false}>
              {centerText}
            </AppText>
          </NestedRings>
        </View>
        <View style={styles.side}>
          {renderStatistic(right)}
          {action}
        </View>
      </View>
      <Card style={[styles.card, cardStyle]}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  discRow: {zIndex: 1, flexDirection: 'row'},
  side: {flex: 1, alignItems: 'center', gap: SPACING.lg},
  statistic: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: DISC_SIZE / 2,
  },
  disc: {padding: DISC_BORDER_WIDTH, borderRadius: RADII.pill},
  card: {marginTop: -DISC_SIZE / 2, paddingTop: DISC_SIZE / 2 + SPACING.xs},
});
