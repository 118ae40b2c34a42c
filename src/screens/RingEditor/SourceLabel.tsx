import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RingSource} from '../../../common/ringSource';
import {AppText} from '../../components/AppText';
import type {IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {HEALTH_METRIC_DETAILS} from '../../domain/healthMetrics';
import {BRAND_COLORS} from '../../theme/colors';
import {WatchBadge} from './WatchBadge';

interface SourceLabelProps {
  source: RingSource;
}

export const SOURCE_DETAILS = {
  manual: {label: 'Manual', needsWatch: false},
  ...HEALTH_METRIC_DETAILS,
};

const SOURCE_ICONS: Record<RingSource, {icon: IconName; colorHex?: string}> = {
  manual: {icon: 'hand-left'},
  steps: {icon: 'footsteps', colorHex: BRAND_COLORS.teal},
  exerciseMin: {icon: 'stopwatch', colorHex: BRAND_COLORS.magenta},
  activeKcal: {icon: 'flame', colorHex: BRAND_COLORS.rose},
  standHours: {icon: 'body', colorHex: BRAND_COLORS.sky},
  walkDistanceKm: {icon: 'walk', colorHex: BRAND_COLORS.teal},
  flights: {icon: 'trending-up', colorHex: BRAND_COLORS.amber},
  sleepHours: {icon: 'moon', colorHex: BRAND_COLORS.magenta},
  waterMl: {icon: 'water', colorHex: BRAND_COLORS.sky},
  daylightMin: {icon: 'sunny', colorHex: BRAND_COLORS.amber},
};

/** A source's icon, name and watch badge. */
export function SourceLabel({source}: SourceLabelProps): ReactElement {
  const {label, needsWatch} = SOURCE_DETAILS[source];
  return (
    <View style={styles.row}>
      <IconBadge {...SOURCE_ICONS[source]} />
      <AppText variant="bodyLarge" style={styles.label}>
        {label}
      </AppText>
      {needsWatch && <WatchBadge />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10},
  label: {flexShrink: 1},
});
