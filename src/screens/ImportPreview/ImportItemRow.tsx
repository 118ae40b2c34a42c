import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Day} from '../../../common/day';
import {Button} from '../../components/Button';
import {previewRing} from '../../domain/import/previewRing';
import {useTheme} from '../../hooks/useTheme';
import {RADII, SPACING} from '../../theme/metrics';
import {formatCount} from '../../utils/formatNumber';
import {DetailLine} from './DetailLine';
import {formatGoal, formatOutcome} from './importItemText';
import {RingCheckbox} from './RingCheckbox';
import type {ImportItem} from './useImportSelection';

interface ImportItemRowProps {
  item: ImportItem;
  today: Day;
  onToggle: () => void;
  onEditGoal: () => void;
}

export function ImportItemRow({
  item,
  today,
  onToggle,
  onEditGoal,
}: ImportItemRowProps): ReactElement {
  const {colors} = useTheme();
  const {ring, match, isSelected, isGoalEditable, warnings} = item;
  const goalText = formatGoal(ring);
  const preview = useMemo(
    () =>
      match || ring.revisions.length > 0
        ? previewRing(ring, match, today)
        : null,
    [ring, match, today],
  );
  const isArchived = ring.archived || item.assignment?.exceedsFreeLimit;
  const newRingIcon = isArchived ? 'archive-outline' : 'add-circle-outline';
  const goalAction = goalText === null ? 'Set a daily goal' : 'Change the goal';

  return (
    <View style={styles.item}>
      <RingCheckbox ring={ring} checked={isSelected} onPress={onToggle} />
      {isSelected && (
        <View style={[styles.details, {backgroundColor: colors.inset}]}>
          <DetailLine
            icon={match ? 'git-merge-outline' : newRingIcon}
            text={formatOutcome(item, preview?.changedDayCount ?? 0)}
          />
          {!match && goalText !== null && (
            <DetailLine icon="flag-outline" text={goalText} />
          )}
          {preview && ring.dayRange && (
            <DetailLine
              icon="flame-outline"
              text={`Streak: ${formatCount(preview.streak.current, 'day')} · Best: ${formatCount(preview.streak.best, 'day')}`}
            />
          )}
          {warnings.map(warning => (
            <DetailLine
              key={warning}
              icon="alert-circle-outline"
              color="warning"
              text={warning}
            />
          ))}
        </View>
      )}
      {isSelected && isGoalEditable && (
        <Button
          size="small"
          variant="secondary"
          icon="flag"
          label={goalAction}
          accessibilityLabel={`${goalAction} for ${ring.name}`}
          onPress={onEditGoal}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {gap: SPACING.sm, paddingVertical: SPACING.md},
  details: {gap: 6, padding: SPACING.md, borderRadius: RADII.panel},
});
