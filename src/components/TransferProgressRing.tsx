import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {convertToPercent} from '../domain/progress';
import type {TaskProgress} from '../hooks/useTransferTask';
import {BRAND_COLORS} from '../theme/colors';
import {SPACING} from '../theme/metrics';
import {formatPercent} from '../utils/formatNumber';
import {AppText} from './AppText';
import {NestedRings} from './NestedRings';

/** The progress of a backup, restore or import, ring by ring. */
export function TransferProgressRing({
  verb,
  ringName,
  ringIndex,
  ringCount,
}: TaskProgress): ReactElement {
  const progress = ringIndex / ringCount;
  const title = `${verb} ring ${ringIndex + 1} of ${ringCount}`;
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={title}
      aria-valuetext={ringName}
      style={styles.row}>
      <NestedRings
        size={76}
        animated={false}
        rings={[{id: verb, colorHex: BRAND_COLORS.sky, progress}]}>
        <AppText variant="label" allowFontScaling={false}>
          {formatPercent(convertToPercent(progress))}
        </AppText>
      </NestedRings>
      <View style={styles.titles}>
        <AppText variant="heading">{title}</AppText>
        <AppText color="secondaryText" numberOfLines={1}>
          {ringName}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.lg,
  },
  titles: {flex: 1},
});
