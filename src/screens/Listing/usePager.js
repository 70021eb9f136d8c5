import { useState } from 'react';
import { clamp } from '../../utils';

/** Tracks the page of a horizontal FlatList. Spread `listProps` on the list. */
export const usePager = ({ pageWidth, pageCount, initialIndex = 0 }) => {
  const [index, setIndex] = useState(initialIndex);

  const handleScroll = ({ nativeEvent }) => {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
    setIndex(clamp(nearestIndex, 0, pageCount - 1));
  };

  return {
    index,
    listProps: {
      horizontal: true,
      pagingEnabled: true,
      showsHorizontalScrollIndicator: false,
      initialScrollIndex: initialIndex,
      // Full-size photos load only for the current page and its neighbours.
      initialNumToRender: 1,
      windowSize: 3,
      getItemLayout: (_items, itemIndex) => ({
        index: itemIndex,
        length: pageWidth,
        offset: pageWidth * itemIndex,
      }),
      scrollEventThrottle: 32,
      onScroll: handleScroll,
    },
  };
};
