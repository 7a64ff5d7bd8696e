import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// A layout event can arrive after the data has shrunk, and FlashList throws on its stale index:
// https://github.com/Shopify/flash-list/issues/2291
function ListCell({ index, onLayout, ...viewProps }) {
  const mountedIndexRef = useRef(null);

  useLayoutEffect(() => {
    mountedIndexRef.current = index;
    return () => {
      mountedIndexRef.current = null;
    };
  }, [index]);

  function handleLayout(event) {
    if (mountedIndexRef.current === index) onLayout(event);
  }

  return <View onLayout={handleLayout} {...viewProps} />;
}

/** A FlashList whose data may shrink at any time. Scroll anchoring is off, because it hides a new first row. */
export default function VirtualList(listProps) {
  return (
    <FlashList CellRendererComponent={ListCell} maintainVisibleContentPosition={{ disabled: true }} {...listProps} />
  );
}
