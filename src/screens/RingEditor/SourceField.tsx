import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RingSource} from '../../../common/ringSource';
import {FormField} from '../../components/FormField';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useTheme} from '../../hooks/useTheme';
import {RADII, SPACING} from '../../theme/metrics';
import {SOURCE_DETAILS, SourceLabel} from './SourceLabel';
import {SourceSheet} from './SourceSheet';

interface SourceFieldProps {
  source: RingSource;
  /** Called only when the user selects a different source. */
  onChange: (source: RingSource) => void;
  /** True for a saved ring, whose source cannot change. */
  isFixed: boolean;
}

export function SourceField({
  source,
  onChange,
  isFixed,
}: SourceFieldProps): ReactElement {
  const {colors} = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectSource(selectedSource: RingSource): void {
    setIsSheetVisible(false);
    if (selectedSource !== source) {
      onChange(selectedSource);
    }
  }

  if (isFixed) {
    return (
      <FormField
        label="Source"
        hint="A ring keeps the source it was created with.">
        <View
          accessible
          style={[
            styles.pill,
            {backgroundColor: colors.inset, borderColor: colors.inset},
          ]}>
          <SourceLabel source={source} />
          <Icon name="lock-closed" size={16} color={colors.secondaryText} />
        </View>
      </FormField>
    );
  }

  const hint =
    source === 'manual'
      ? 'Log with + and −, or let Apple Health fill the ring.'
      : 'Fills by itself from Apple Health.';
  return (
    <FormField label="Source" hint={hint}>
      <Touchable
        accessibilityLabel="Source"
        aria-valuetext={SOURCE_DETAILS[source].label}
        onPress={() => setIsSheetVisible(true)}
        style={[styles.pill, {borderColor: colors.border}]}>
        <SourceLabel source={source} />
        <Icon name="chevron-down" size={18} color={colors.secondaryText} />
      </Touchable>
      <SourceSheet
        visible={isSheetVisible}
        selectedSource={source}
        onSelect={selectSource}
        onClose={() => setIsSheetVisible(false)}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 6,
    paddingRight: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
