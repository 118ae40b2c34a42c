import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useTheme} from '../../hooks/useTheme';
import {RADII, SPACING} from '../../theme/metrics';

// iOS has no supported link to the Health permissions page.
const STEPS = [
  'On the main page of Settings, tap Privacy & Security.',
  'Tap Health, then Circlet.',
  'Turn on the data that your rings use.',
];

export function HealthAccessSteps(): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.panel, {backgroundColor: colors.inset}]}>
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.number, {backgroundColor: colors.selection}]}>
            <AppText
              variant="label"
              color="selectionText"
              allowFontScaling={false}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.instruction}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.panel},
  step: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  instruction: {flex: 1},
});
