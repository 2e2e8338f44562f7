import type { ReactElement } from 'react';
import {
  FlatList,
  View,
  type FlatListProps,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';

import { KeyboardAwareScrollView } from './keyboard';
import { useScreenContentStyle, type ScreenWidth } from './use-screen-content-style';

/**
 * In a browser a covered screen has `display: none`, so its rows measure 0 by 0. FlatList would
 * store those sizes, and render the wrong rows when the screen is shown again.
 */
function ignoreHiddenLayouts(onLayout: ViewProps['onLayout']): ViewProps['onLayout'] {
  return (event: LayoutChangeEvent) => {
    if (event.nativeEvent.layout.width > 0) onLayout?.(event);
  };
}

function ListCell({ children, style, onLayout }: ViewProps): ReactElement {
  return (
    <View style={style} onLayout={ignoreHiddenLayouts(onLayout)}>
      {children}
    </View>
  );
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <KeyboardAwareScrollView
      {...props}
      onLayout={ignoreHiddenLayouts(props.onLayout)}
      // The last scroll event is debounced, and reports offset 0 if the screen is covered by then.
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.width > 0) props.onScroll?.(event);
      }}
    />
  );
}

/** The counterpart of `Screen` for a long list. It keeps its position while another screen is open. */
export function ScreenList<Item>({
  width,
  ...props
}: FlatListProps<Item> & { width?: ScreenWidth }): ReactElement {
  return (
    <FlatList
      contentContainerStyle={useScreenContentStyle(width)}
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={renderScrollView}
      CellRendererComponent={ListCell}
      {...props}
    />
  );
}
