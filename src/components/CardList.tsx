import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {useTheme} from '../hooks/useTheme';
import {
  CARD_PADDING,
  RADII,
  SCREEN_CONTENT_STYLE,
  SPACING,
} from '../theme/metrics';
import {Card} from './Card';
import {Separator} from './Separator';

interface CardListProps<Item> {
  title: string;
  accessory?: ReactNode;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** The card's content while `items` is empty. */
  emptyState: ReactNode;
  /** Cards above the list's card. */
  header?: ReactNode;
  /** Cards below the list's card. */
  footer?: ReactNode;
  onRefresh: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** The scrolling body of a screen whose main card has virtualized rows. */
export function CardList<Item>({
  title,
  accessory,
  items,
  getKey,
  renderRow,
  emptyState,
  header,
  footer,
  onRefresh,
  onEndReached,
}: CardListProps<Item>): ReactElement {
  const {colors} = useTheme();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({item, index}) => (
        <View
          style={[
            styles.row,
            index === items.length - 1 && styles.lastRow,
            {backgroundColor: colors.card},
          ]}>
          {index > 0 && <Separator />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.cards}>
          {header}
          {items.length === 0 ? (
            <Card>{emptyState}</Card>
          ) : (
            <Card title={title} accessory={accessory} style={styles.titleRow} />
          )}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.cards, styles.footer]}>{footer}</View>
      }
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {...SCREEN_CONTENT_STYLE, gap: 0},
  cards: {gap: SCREEN_CONTENT_STYLE.gap},
  footer: {marginTop: SCREEN_CONTENT_STYLE.gap},
  titleRow: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  row: {paddingHorizontal: CARD_PADDING},
  lastRow: {
    paddingBottom: SPACING.sm,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
