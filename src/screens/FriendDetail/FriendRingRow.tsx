import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {IconCaption} from '../../components/IconCaption';
import {NestedRings} from '../../components/NestedRings';
import type {FriendRing} from '../../domain/friendDay';
import {convertToPercent} from '../../domain/progress';
import {SPACING} from '../../theme/metrics';
import {
  formatAmount,
  formatAmountWithUnit,
  formatPercent,
} from '../../utils/formatNumber';
import {buildFriendArc, NO_UPDATE_TEXT} from '../Friends/friendDayDisplay';

interface FriendRingRowProps {
  ring: FriendRing;
  isNudgeDisabled: boolean;
  onNudge: () => void;
}

export function FriendRingRow({
  ring,
  isNudgeDisabled,
  onNudge,
}: FriendRingRowProps): ReactElement {
  const {name, isCurrent} = ring;
  const isRestDay = isCurrent && !ring.active;
  const valueText = formatAmount(ring.value);
  const goalText = formatAmountWithUnit(ring.goal, ring.unit);
  const percentText = formatPercent(convertToPercent(ring.progress));
  const spokenProgress = `${valueText} of ${goalText}, ${isRestDay ? 'Rest day' : percentText}`;
  return (
    <View style={styles.row}>
      <View
        accessible
        accessibilityLabel={`${name}, ${isCurrent ? spokenProgress : NO_UPDATE_TEXT}`}
        style={styles.summary}>
        <NestedRings
          size={52}
          maxStrokeWidth={5}
          rings={[buildFriendArc(ring)]}>
          <AppText variant="captionStrong" allowFontScaling={false}>
            {isCurrent ? percentText : '–'}
          </AppText>
        </NestedRings>
        <View style={styles.texts}>
          <AppText variant="heading">{name}</AppText>
          <AppText color="secondaryText">
            {isCurrent ? `${valueText}/${goalText}` : NO_UPDATE_TEXT}
          </AppText>
          {isRestDay && (
            <IconCaption icon="moon" color="secondaryText" label="Rest day" />
          )}
        </View>
      </View>
      {!ring.completed && !isRestDay && (
        <IconButton
          icon="megaphone"
          accessibilityLabel={`Nudge about ${name}`}
          variant="secondary"
          colorHex={ring.colorHex}
          disabled={isNudgeDisabled}
          onPress={onNudge}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 10,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: {flex: 1},
});
