import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';

export interface PagerHandle {
  showPage: (index: number) => void;
}

interface Props<Item> {
  ref: Ref<PagerHandle>;
  items: Item[];
  currentIndex: number;
  onIndexChange: (index: number) => void;
  renderPage: (item: Item, index: number) => ReactNode;
}

/** Pages that fill the available space and are swiped sideways. */
export function Pager<Item extends { id: string }>({
  ref,
  items,
  currentIndex,
  onIndexChange,
  renderPage,
}: Props<Item>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [{ width, height }, setPageSize] = useState({ width: 0, height: 0 });

  function showPage(index: number): void {
    scrollRef.current?.scrollTo({ x: index * width, animated: false });
    onIndexChange(index);
  }
  useImperativeHandle(ref, () => ({ showPage }));

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}
      // Fires when the pages are first laid out, when one is deleted and when the phone turns.
      onContentSizeChange={() => showPage(currentIndex)}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        if (width > 0) onIndexChange(Math.max(0, Math.round(contentOffset.x / width)));
      }}
    >
      {items.map((item, index) => (
        <View
          key={item.id}
          aria-hidden={index !== currentIndex}
          style={{ width, height, overflow: 'hidden' }}
        >
          {renderPage(item, index)}
        </View>
      ))}
    </ScrollView>
  );
}
