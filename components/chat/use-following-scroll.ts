import { useRef, useState, type RefObject } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  ScrollViewProps,
} from 'react-native';

const END_TOLERANCE = 4;
/** Larger than END_TOLERANCE because the end moves away while a reply streams in. */
const RESUME_DISTANCE = 48;

interface FollowingScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  isScrolledUp: boolean;
  followEnd: () => void;
  /** Call before adding a page of content at `edge`, to keep the visible messages still. */
  holdPosition: (edge: 'start' | 'end') => void;
}

/** Keeps a ScrollView at its end as its content grows, until the reader scrolls up. */
export function useFollowingScroll(startsAtEnd: boolean): FollowingScroll {
  const ref = useRef<ScrollView>(null);
  const isFollowing = useRef(startsAtEnd);
  const isDragging = useRef(false);
  const isPrepending = useRef(false);
  const offset = useRef(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isScrolledUp, setIsScrolledUp] = useState(!startsAtEnd);

  function setFollowing(value: boolean): void {
    isFollowing.current = value;
    setIsScrolledUp(!value);
  }

  function scrollIfFollowing(): void {
    if (isFollowing.current && !isDragging.current) ref.current?.scrollToEnd({ animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (contentOffset.y < offset.current) setFollowing(distanceToEnd <= END_TOLERANCE);
    if (contentOffset.y > offset.current && distanceToEnd <= RESUME_DISTANCE) setFollowing(true);
    offset.current = contentOffset.y;
  }

  function handleContentSizeChange(_width: number, height: number): void {
    if (isPrepending.current) {
      const y = offset.current + height - contentHeight;
      ref.current?.scrollTo({ y, animated: false });
    }
    isPrepending.current = false;
    setContentHeight(height);
    scrollIfFollowing();
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setViewportHeight(nativeEvent.layout.height);
    scrollIfFollowing();
  }

  return {
    scrollViewProps: {
      ref,
      scrollEventThrottle: 16,
      onScroll: handleScroll,
      onScrollBeginDrag: () => (isDragging.current = true),
      onScrollEndDrag: () => (isDragging.current = false),
      onLayout: handleLayout,
      onContentSizeChange: handleContentSizeChange,
    },
    isScrolledUp: isScrolledUp && contentHeight > viewportHeight,
    followEnd() {
      setFollowing(true);
      scrollIfFollowing();
    },
    holdPosition(edge) {
      setFollowing(false);
      isPrepending.current = edge === 'start';
    },
  };
}
