import { useState, type ReactElement, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createDragGesture } from './drag-gesture';
import { useLayerMotion } from './layer-motion';
import { combineWithScrolling } from './scroll-gesture';

/** The scrolling that a browser keeps for itself while the drag is enabled. */
const TOUCH_ACTIONS = { bottom: 'pan-down', left: 'pan-y' } as const;

interface Props extends ScrollViewProps {
  isDraggable?: boolean;
  ref?: Ref<ScrollView>;
}

/** Drags the panel of the enclosing `ModalLayer` when it cannot scroll in that direction. */
export function DraggableScrollView({
  isDraggable = true,
  onScroll,
  ...props
}: Props): ReactElement {
  const motion = useLayerMotion();
  const [isAtTop, setIsAtTop] = useState(true);
  const isDragEnabled = motion.isDragEnabled && isDraggable && (motion.edge === 'left' || isAtTop);
  const drag = createDragGesture({ ...motion, isDragEnabled }).withTestId('content-drag');
  return (
    <GestureDetector
      gesture={combineWithScrolling(drag)}
      touchAction={TOUCH_ACTIONS[motion.edge]}
      userSelect="auto"
    >
      <ScrollView
        {...props}
        onScroll={(event) => {
          setIsAtTop(event.nativeEvent.contentOffset.y < 1);
          onScroll?.(event);
        }}
      />
    </GestureDetector>
  );
}

/** The `renderScrollComponent` of a `FlatList` in a sheet. */
export function renderDraggableScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <DraggableScrollView {...props} />;
}
