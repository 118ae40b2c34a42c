import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {PageDots} from '../../components/PageDots';
import {Touchable} from '../../components/Touchable';
import {SPACING} from '../../theme/metrics';

interface ClusterTitleProps {
  name: string;
  pageIndex: number;
  pageCount: number;
  onSelectPage: (pageIndex: number) => void;
}

/** The cluster's name and page dots. A tap is the alternative to swiping. */
export function ClusterTitle({
  name,
  pageIndex,
  pageCount,
  onSelectPage,
}: ClusterTitleProps): ReactElement {
  const heading = (
    <AppText role="heading" variant="title" align="center">
      {name}
    </AppText>
  );
  if (pageCount === 1) {
    return heading;
  }
  return (
    <Touchable
      accessibilityLabel={`${name}, cluster ${pageIndex + 1} of ${pageCount}`}
      accessibilityHint="Shows the next cluster"
      onPress={() => onSelectPage((pageIndex + 1) % pageCount)}
      style={styles.title}>
      {heading}
      <PageDots pageCount={pageCount} pageIndex={pageIndex} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {justifyContent: 'center', gap: SPACING.xs},
});
