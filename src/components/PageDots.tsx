import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {RADII} from '../theme/metrics';

interface PageDotsProps {
  pageCount: number;
  pageIndex: number;
}

export function PageDots({pageCount, pageIndex}: PageDotsProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.row}>
      {Array.from({length: pageCount}, (_, index) => (
        <View
          key={index}
          style={
            index === pageIndex
              ? [
                  styles.dot,
                  styles.current,
                  {backgroundColor: colors.selection},
                ]
              : [styles.dot, {backgroundColor: colors.border}]
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
  dot: {width: 7, height: 7, borderRadius: RADII.pill},
  current: {width: 20},
});
