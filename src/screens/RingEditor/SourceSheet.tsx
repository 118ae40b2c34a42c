import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {HEALTH_METRICS, type RingSource} from '../../../common/ringSource';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {CheckMark} from '../../components/CheckMark';
import {RowGroup} from '../../components/RowGroup';
import {Touchable} from '../../components/Touchable';
import {SPACING} from '../../theme/metrics';
import {SOURCE_DETAILS, SourceLabel} from './SourceLabel';

interface SourceSheetProps {
  visible: boolean;
  selectedSource: RingSource;
  onSelect: (source: RingSource) => void;
  onClose: () => void;
}

const SECTIONS: {title: string; sources: readonly RingSource[]}[] = [
  {title: 'Log it yourself', sources: ['manual']},
  {title: 'Auto-track with Apple Health', sources: HEALTH_METRICS},
];

export function SourceSheet({
  visible,
  selectedSource,
  onSelect,
  onClose,
}: SourceSheetProps): ReactElement {
  function renderOption(source: RingSource): ReactElement {
    const {label, needsWatch} = SOURCE_DETAILS[source];
    const isSelected = source === selectedSource;
    return (
      <Touchable
        key={source}
        role="radio"
        accessibilityLabel={needsWatch ? `${label}, needs a watch` : label}
        aria-checked={isSelected}
        onPress={() => onSelect(source)}
        style={styles.option}>
        <SourceLabel source={source} />
        <CheckMark checked={isSelected} />
      </Touchable>
    );
  }

  return (
    <BottomSheet
      visible={visible}
      title="What fills this ring?"
      onClose={onClose}>
      {SECTIONS.map(({title, sources}) => (
        <View key={title}>
          <AppText role="heading" variant="label" color="secondaryText">
            {title}
          </AppText>
          <RowGroup>{sources.map(renderOption)}</RowGroup>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
