import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { spacing } from '../../theme';

/** Up to this height, only a card's bottom padding is out of view. */
const MAX_IGNORED_HEIGHT = spacing.lg;

interface ScrollMetrics {
  viewportHeight: number;
  contentHeight: number;
  offsetY: number;
}

interface ScrollOverflow {
  hasContentBelow: boolean;
  scrollViewProps: ScrollViewProps;
}

/** Tracks whether the scroll view that is given `scrollViewProps` can scroll further down. */
export function useScrollOverflow(): ScrollOverflow {
  const metricsRef = useRef<ScrollMetrics>({ viewportHeight: 0, contentHeight: 0, offsetY: 0 });
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { viewportHeight, contentHeight, offsetY } = metricsRef.current;
    if (viewportHeight === 0) return;
    setHasContentBelow(contentHeight - offsetY - viewportHeight > MAX_IGNORED_HEIGHT);
  }

  return {
    hasContentBelow,
    scrollViewProps: {
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
      onScroll: ({ nativeEvent }) => updateMetrics({ offsetY: nativeEvent.contentOffset.y }),
      scrollEventThrottle: 16,
    },
  };
}
