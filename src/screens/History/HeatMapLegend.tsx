import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {AppText} from '../../components/AppText';
import type {Shade} from '../../domain/heatMap';
import type {PeriodKind} from '../../domain/historyPeriod';
import {useTheme} from '../../hooks/useTheme';
import {SPACING} from '../../theme/metrics';
import {getShadeColors} from '../../theme/shadeColors';
import {DayDot, DOT_CELL_SIZE} from './DayDot';
import {ShadeSymbol} from './ShadeSymbol';

interface HeatMapLegendProps {
  periodKind: PeriodKind;
  colorHex: string;
}

const LEGEND_ITEMS: {shade: Shade; label: string}[] = [
  {shade: 'zero', label: '0'},
  {shade: 'belowHalf', label: '<50%'},
  {shade: 'belowGoal', label: '<100%'},
  {shade: 'complete', label: '100%'},
  {shade: 'inactive', label: 'Rest'},
];

/** Hidden from VoiceOver, which reads each day's value instead. */
export function HeatMapLegend({
  periodKind,
  colorHex,
}: HeatMapLegendProps): ReactElement {
  const theme = useTheme();

  function renderSwatch(shade: Shade): ReactElement {
    if (periodKind === 'year') {
      return (
        <Svg width={DOT_CELL_SIZE} height={DOT_CELL_SIZE}>
          <DayDot shade={shade} ringColor={theme.getRingColor(colorHex)} />
        </Svg>
      );
    }
    const {backgroundColor, color} = getShadeColors(theme, shade, colorHex);
    return (
      <View style={[styles.swatch, {backgroundColor}]}>
        <ShadeSymbol shade={shade} color={color} />
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_ITEMS.map(({shade, label}) => (
        <View key={shade} style={styles.item}>
          {renderSwatch(shade)}
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  item: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  swatch: {padding: 3, borderRadius: 5},
});
