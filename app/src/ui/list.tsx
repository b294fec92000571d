import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenActivity } from '@/device/screen-activity';
import { CardRow } from './card-row.tsx';
import { FLOATING_ACTION_CLEARANCE } from './floating-action.tsx';
import { readableColumn, spacing } from './theme.ts';
import { useRefreshControl } from './use-refresh-control.tsx';
import { useScrollToFocusedInput } from './use-scroll-to-focused-input.ts';

export interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'drawDistance' | 'getItemType' | 'onEndReached'
> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** `rows` joins the items into one card, `cards` spaces them, `plain` adds nothing. */
  variant?: 'rows' | 'cards' | 'plain';
  /** Scrolls with the items. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  /** Enables pull to refresh; usually a query's `refetch`. */
  onRefresh?: () => Promise<unknown>;
}

// FlashList's default on a phone. In a browser it doubles it, and a fling renders every row at once.
const DRAW_DISTANCE = 250;

// By default FlashList anchors the first visible item, which hides an item inserted above it.
const NO_SCROLL_ANCHOR = { disabled: true };

/** The virtualised body of a `Screen` or of a `BottomSheet`. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  const { items, getKey, renderItem, variant = 'rows', header, footer, empty, onRefresh } = props;
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToFocusedInput(() => listRef.current?.getNativeScrollRef());

  function renderCell({ item, index }: ListRenderItemInfo<Item>): ReactElement | null {
    // During a background render of longer `items`, FlashList already uses their indices.
    if (index >= items.length) return null;
    const content = renderItem(item, index);
    if (variant === 'plain') return content;
    if (variant === 'cards') return <View style={styles.card}>{content}</View>;
    return (
      <CardRow isFirst={index === 0} isLast={index === items.length - 1}>
        {content}
      </CardRow>
    );
  }

  return (
    <ScreenActivity>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getKey}
        renderItem={renderCell}
        drawDistance={props.drawDistance ?? DRAW_DISTANCE}
        getItemType={props.getItemType}
        onEndReached={props.onEndReached}
        onEndReachedThreshold={1}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
        ListEmptyComponent={empty}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </ScreenActivity>
  );
}

const styles = StyleSheet.create({
  content: {
    ...readableColumn,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: FLOATING_ACTION_CLEARANCE,
  },
  card: { paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
