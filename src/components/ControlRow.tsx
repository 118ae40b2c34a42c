import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {SPACING} from '../theme/metrics';

interface ControlRowProps {
  controls: ReactNode;
  children: ReactNode;
}

/** Content with trailing controls. With large text, controls wider than a switch move below it. */
export function ControlRow({
  controls,
  children,
}: ControlRowProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.row, isLargeText && styles.wrapped]}>
      <View style={[styles.content, isLargeText && styles.wideContent]}>
        {children}
      </View>
      {controls ? <View style={styles.row}>{controls}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm},
  wrapped: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.sm,
  },
  content: {flex: 1},
  wideContent: {flexBasis: '75%'},
});
