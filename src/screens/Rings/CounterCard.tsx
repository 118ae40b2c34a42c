import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import type {Ring} from '../../domain/ring';
import {MIN_TARGET_SIZE, SPACING} from '../../theme/metrics';
import {formatAmount, formatSignedAmount} from '../../utils/formatNumber';

interface CounterCardProps {
  ring: Ring;
  value: number;
  onAdjust: (delta: number) => void;
  onEdit: () => void;
  onReset: () => void;
}

const MAX_DISPLAY_VALUE_LENGTH = 5;

export function CounterCard({
  ring,
  value,
  onAdjust,
  onEdit,
  onReset,
}: CounterCardProps): ReactElement {
  const valueText = formatAmount(value);
  const hasStepButtons = ring.step !== 1;

  function describeAdjustment(delta: number): string {
    return delta > 0
      ? `Add ${formatAmount(delta)} to ${ring.name}`
      : `Subtract ${formatAmount(-delta)} from ${ring.name}`;
  }

  function renderUnitButton(delta: 1 | -1): ReactElement {
    return (
      <IconButton
        icon={delta > 0 ? 'add' : 'remove'}
        size={64}
        variant="primary"
        colorHex={ring.colorHex}
        accessibilityLabel={describeAdjustment(delta)}
        onPress={() => onAdjust(delta)}
      />
    );
  }

  function renderStepButton(delta: number): ReactElement {
    return (
      <Button
        label={formatSignedAmount(delta)}
        size="small"
        variant="secondary"
        colorHex={ring.colorHex}
        accessibilityLabel={describeAdjustment(delta)}
        onPress={() => onAdjust(delta)}
        style={styles.stepButton}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant="heading"
          align="center"
          style={styles.name}>
          {ring.name}
        </AppText>
        <IconButton
          icon="pencil"
          variant="plain"
          accessibilityLabel={`Edit ${ring.name}`}
          onPress={onEdit}
        />
      </View>
      <View style={styles.row}>
        {renderUnitButton(-1)}
        <View accessible style={styles.value}>
          <AppText
            variant={
              valueText.length > MAX_DISPLAY_VALUE_LENGTH ? 'value' : 'display'
            }
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {valueText}
          </AppText>
          {ring.unit !== '' && (
            <AppText variant="caption" color="secondaryText" align="center">
              {ring.unit}
            </AppText>
          )}
        </View>
        {renderUnitButton(1)}
      </View>
      <View style={[styles.row, styles.stepRow]}>
        {hasStepButtons && renderStepButton(-ring.step)}
        <View style={styles.reset}>
          <Button
            label="Reset"
            size="small"
            variant="plain"
            accessibilityLabel={`Reset ${ring.name}`}
            onPress={onReset}
          />
        </View>
        {hasStepButtons && renderStepButton(ring.step)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  // Balances the button on the right, so that the name is centered.
  name: {flex: 1, marginLeft: MIN_TARGET_SIZE},
  value: {flex: 1, justifyContent: 'center', minHeight: 76},
  stepRow: {flexWrap: 'wrap', rowGap: SPACING.sm},
  stepButton: {minWidth: 64},
  reset: {flexGrow: 1, alignItems: 'center'},
});
