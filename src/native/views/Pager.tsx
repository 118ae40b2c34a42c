import {useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import PagerView, {
  type PagerViewOnPageSelectedEvent,
} from 'react-native-pager-view';
import type {PagerProps} from '../../services/NativeViews';

/** Makes the uncontrolled PagerView follow `pageIndex`. */
export function Pager({
  pageIndex,
  onPageChange,
  children,
}: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const visibleIndexRef = useRef(pageIndex);
  const [initialIndex] = useState(pageIndex);

  useEffect(() => {
    if (pageIndex !== visibleIndexRef.current) {
      visibleIndexRef.current = pageIndex;
      pagerRef.current?.setPage(pageIndex, {animation: 'direct'});
    }
  }, [pageIndex]);

  function handlePageSelected(event: PagerViewOnPageSelectedEvent): void {
    const {position} = event.nativeEvent;
    if (position !== visibleIndexRef.current) {
      visibleIndexRef.current = position;
      onPageChange(position);
    }
  }

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialIndex}
      onPageSelected={handlePageSelected}
      style={styles.pager}>
      {children.map(page => (
        // PagerView sizes a page through its style prop.
        <View key={page.key}>{page}</View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: {flex: 1},
});
