import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Day} from '../../../common/day';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import type {HeatMapDay} from '../../domain/heatMap';
import {getDayOfMonth} from '../../domain/historyPeriod';
import type {Ring} from '../../domain/ring';
import {useTheme} from '../../hooks/useTheme';
import {RADII} from '../../theme/metrics';
import {getShadeColors} from '../../theme/shadeColors';
import {MAX_FONT_SCALE} from '../../theme/typography';
import {formatDay} from '../../utils/formatDate';
import {describeDay} from '../../utils/formatHistory';
import {ShadeSymbol} from './ShadeSymbol';

interface DayCellProps {
  ring: Ring;
  heatMapDay: HeatMapDay;
  today: Day;
  onPress: () => void;
}

const OUTLINE_WIDTH = 1.5;
const OUTLINE_GAP = 1.5;

export function DayCell({
  ring,
  heatMapDay,
  today,
  onPress,
}: DayCellProps): ReactElement {
  const theme = useTheme();
  const {day, shade} = heatMapDay;
  const {backgroundColor, color} = getShadeColors(theme, shade, ring.colorHex);
  const isToday = day === today;
  const dayName = formatDay(day, 'full');
  return (
    <Touchable
      accessibilityLabel={isToday ? `Today, ${dayName}` : dayName}
      aria-valuetext={describeDay(heatMapDay, ring.unit)}
      disabled={day > today}
      onPress={onPress}
      style={[styles.target, isToday && {borderColor: theme.colors.text}]}>
      <View testID={`cell-${day}`} style={[styles.cell, {backgroundColor}]}>
        <AppText
          variant="label"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          style={{color}}>
          {getDayOfMonth(day)}
        </AppText>
        <ShadeSymbol shade={shade} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'stretch',
    padding: OUTLINE_GAP,
    borderWidth: OUTLINE_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADII.cell + OUTLINE_GAP + OUTLINE_WIDTH,
  },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 40,
    borderRadius: RADII.cell,
  },
});
