import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useReloadDeferral } from '@/lib/platform/clock/reload-deferral';

import { blockSecondTap } from './double-tap';
import { DoubleTapGuard } from './DoubleTapGuard';
import { LayerMotionContext, useLayerMotionState, type LayerEdge } from './layer-motion';
import { useLayerRegistration } from './open-layers';
import { Scrim } from './Scrim';
import { ThemeScope } from './ThemeScope';
import { CloseModalLayersContext, useCloseModalLayers } from './use-close-modal-layers';
import { useRouteChange } from './use-route-change';

/** Lets a nested layer report that it covers the enclosing one. */
const SetIsCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

interface Props extends PropsWithChildren {
  label: string;
  edge: LayerEdge;
  onClose: () => void;
  /** Ignores the user's requests to close. A change of route still calls `onClose`. */
  isCloseDisabled?: boolean;
  /** Stops a drag or a tap on the scrim, which may be accidental, from closing the layer. */
  hasUnsavedInput?: boolean;
}

/** A dialog over a scrim. A drag, the scrim, Escape and Android's back button all close it. */
export function ModalLayer({
  label,
  edge,
  onClose,
  isCloseDisabled,
  hasUnsavedInput,
  children,
}: Props): ReactElement {
  const closeOuterLayers = useCloseModalLayers();
  const [isDismissing, setIsDismissing] = useState(false);
  const [isCovered, setIsCovered] = useState(false);
  const setIsOuterCovered = use(SetIsCoveredContext);
  useReloadDeferral();
  useLayerRegistration();

  useEffect(() => {
    setIsOuterCovered?.(true);
    return () => setIsOuterCovered?.(false);
  }, [setIsOuterCovered]);

  // Opening and closing both replace the control under the finger.
  useEffect(() => {
    blockSecondTap();
    return () => blockSecondTap();
  }, []);

  function closeWithOuterLayers(): void {
    onClose();
    closeOuterLayers();
  }

  function closeAllLayers(): void {
    // When nested modals unmount together, iOS leaves the outer one frozen over the app.
    if (Platform.OS === 'ios') setIsDismissing(true);
    else closeWithOuterLayers();
  }

  function requestClose(): void {
    if (!isCloseDisabled) onClose();
  }

  function dismissKeyboardOrClose(): void {
    // The iOS number pad has no key that hides it, and closing the dialog would discard the input.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else if (!hasUnsavedInput) requestClose();
  }

  const motion = useLayerMotionState({
    edge,
    isDragEnabled: !isCloseDisabled && !hasUnsavedInput,
    onExit: dismissKeyboardOrClose,
  });

  // A link, a notification or the browser's Back can change the screen under an open layer.
  useRouteChange(() => {
    if (!isCovered) closeAllLayers();
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // Phones hide a covered modal from screen readers by themselves.
      aria-hidden={Platform.OS === 'web' && isCovered}
      visible={!isDismissing}
      onDismiss={isDismissing ? closeWithOuterLayers : undefined}
      onRequestClose={requestClose}
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView>
        {/* On the web a modal renders outside the root element and its colour variables. */}
        <ThemeScope>
          <LayerMotionContext value={motion}>
            <Scrim onPress={dismissKeyboardOrClose} />
            <CloseModalLayersContext value={closeAllLayers}>
              <SetIsCoveredContext value={setIsCovered}>{children}</SetIsCoveredContext>
            </CloseModalLayersContext>
          </LayerMotionContext>
          <DoubleTapGuard />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
