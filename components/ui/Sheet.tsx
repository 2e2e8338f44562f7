import { type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClasses } from '@/lib/platform/theme/merge-classes';
import { MAX_WIDTHS, MIN_SCREEN_WIDTHS, SPACING } from '@/lib/platform/theme/tokens';

import { DraggableHeader } from './DraggableHeader';
import { IconAction } from './IconAction';
import { KeyboardAvoidingView } from './keyboard';
import { ModalLayer } from './ModalLayer';
import { SheetScrollView } from './SheetScrollView';
import { SlidingPanel } from './SlidingPanel';
import { Text } from './Text';
import { useIsLargeText } from './use-is-large-text';

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
  isCloseDisabled?: boolean;
  /** Set to true while closing would discard typed text. */
  hasUnsavedInput?: boolean;
  /** Actions that stay visible under the scrolling content. */
  footer?: ReactNode;
  /** Set to false when the content is a list that scrolls itself. */
  isScrollable?: boolean;
  /** Set to false when the content has picker wheels. The header still drags the sheet. */
  isContentDraggable?: boolean;
}

/** A bottom sheet, centred on tablets. It is open for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  isCloseDisabled,
  hasUnsavedInput,
  footer,
  isScrollable = true,
  isContentDraggable,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const isCentered = useWindowDimensions().width >= MIN_SCREEN_WIDTHS.md;
  const marginTop = insets.top + SPACING.gutter * 2;
  const paddingBottom = isCentered ? 0 : insets.bottom;
  return (
    <ModalLayer
      label={title}
      edge="bottom"
      onClose={onClose}
      isCloseDisabled={isCloseDisabled}
      hasUnsavedInput={hasUnsavedInput}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-paddingBottom}
        style={[
          styles.container,
          { marginTop, justifyContent: isCentered ? 'center' : 'flex-end' },
        ]}
      >
        <SlidingPanel style={{ flexShrink: 1, width: '100%', maxWidth: MAX_WIDTHS.sheet }}>
          <View
            // On the web the sheet takes the first focus, so that Close shows no focus ring.
            tabIndex={-1}
            onAccessibilityEscape={isCloseDisabled ? undefined : onClose}
            // An enclosing sheet must not scroll for this sheet's inputs.
            onFocus={(event) => event.stopPropagation()}
            className="shrink rounded-t-sheet border border-border bg-card web:outline-none md:mb-8 md:rounded-b-sheet"
            style={{ paddingBottom }}
          >
            <DraggableHeader className="border-b border-border">
              {!isCentered && (
                <View className="-mb-1.5 mt-2 h-1 w-9 self-center rounded-full bg-line" />
              )}
              <View className="flex-row items-center gap-2 py-1.5 pl-4 pr-1.5">
                <Text
                  variant="heading"
                  className={mergeClasses('flex-1 pb-1 pt-1.5', isLargeText && 'text-prose')}
                >
                  {title}
                </Text>
                <IconAction
                  icon="close-outline"
                  label={t('actions.close')}
                  disabled={isCloseDisabled}
                  onPress={onClose}
                />
              </View>
            </DraggableHeader>
            {isScrollable ? (
              <SheetScrollView isDraggable={isContentDraggable}>{children}</SheetScrollView>
            ) : (
              children
            )}
            {footer ? <View className="gap-2 border-t border-border p-4">{footer}</View> : null}
          </View>
        </SlidingPanel>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
