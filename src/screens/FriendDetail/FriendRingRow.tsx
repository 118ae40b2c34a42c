import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ControlRow} from '../../components/ControlRow';
import {IconButton} from '../../components/IconButton';
import {IconCaption} from '../../components/IconCaption';
import {PercentRing} from '../../components/PercentRing';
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
  const nudgeButton = !ring.completed && !isRestDay && (
    <IconButton
      icon="megaphone"
      accessibilityLabel={`Nudge about ${name}`}
      variant="secondary"
      colorHex={ring.colorHex}
      disabled={isNudgeDisabled}
      onPress={onNudge}
    />
  );

  return (
    <ControlRow controls={nudgeButton}>
      <View
        accessible
        accessibilityLabel={`${name}, ${isCurrent ? spokenProgress : NO_UPDATE_TEXT}`}
        style={styles.summary}>
        <PercentRing
          ring={buildFriendArc(ring)}
          text={isCurrent ? percentText : '–'}
        />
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
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  texts: {flex: 1},
});
