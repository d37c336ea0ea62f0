import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useCallback, useContext, useImperativeHandle, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export interface VirtualListRef {
  scrollToTop(): void;
}

const HasLayoutContext = createContext<(index: number) => boolean>(() => true);

/**
 * FlashList throws "index out of bounds" when a cell's queued layout event arrives after the data has
 * shrunk (Shopify/flash-list#2291), so a cell drops the event if its index no longer exists.
 */
function GuardedCell({ index, onLayout, ...viewProps }: ViewProps & { index: number; ref?: Ref<View> }) {
  const hasLayout = useContext(HasLayoutContext);
  return <View {...viewProps} onLayout={(event) => hasLayout(index) && onLayout?.(event)} />;
}

/** FlashList, safe for data that shrinks. */
export function VirtualList<Item>({
  ref,
  ...listProps
}: FlashListProps<Item> & { ref?: Ref<VirtualListRef> }) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const hasLayout = useCallback((index: number) => listRef.current?.getLayout(index) !== undefined, []);
  useImperativeHandle(ref, () => ({ scrollToTop: () => listRef.current?.scrollToTop() }), []);
  return (
    <HasLayoutContext value={hasLayout}>
      <FlashList
        // Otherwise a row that is inserted first, such as a new run, is scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        {...listProps}
        ref={listRef}
        CellRendererComponent={GuardedCell}
      />
    </HasLayoutContext>
  );
}
