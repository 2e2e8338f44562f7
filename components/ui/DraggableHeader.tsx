import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createDragGesture } from './drag-gesture';
import { useLayerMotion } from './layer-motion';

/** Drags the panel of the enclosing `ModalLayer`, wherever its content is scrolled to. */
export function DraggableHeader(props: ViewProps): ReactElement {
  const motion = useLayerMotion();
  const drag = createDragGesture(motion).withTestId('header-drag');
  return (
    <GestureDetector gesture={drag}>
      <View {...props} />
    </GestureDetector>
  );
}
