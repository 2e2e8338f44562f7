import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';

import { blockSecondTap } from './double-tap';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ThemeScope } from './ThemeScope';
import { CloseModalLayersContext, useCloseModalLayers } from './use-close-modal-layers';
import { useRouteChange } from './use-route-change';

/** Lets a nested layer report that it covers the enclosing one. */
const SetIsCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

interface Props extends PropsWithChildren {
  label: string;
  onClose: () => void;
  /** Ignores the user's requests to close. A change of route still calls `onClose`. */
  isCloseDisabled?: boolean;
}

/** A dialog over a scrim. The scrim, Escape and Android's back button all close it. */
export function ModalLayer({ label, onClose, isCloseDisabled, children }: Props): ReactElement {
  const closeOuterLayers = useCloseModalLayers();
  const [isDismissing, setIsDismissing] = useState(false);
  const [isCovered, setIsCovered] = useState(false);
  const setIsOuterCovered = use(SetIsCoveredContext);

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

  function handleScrimPress(): void {
    // The iOS number pad has no key that hides it, and closing the dialog would discard the input.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else requestClose();
  }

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
      {/* On the web a modal renders outside the root element and its colour variables. */}
      <ThemeScope>
        <View
          aria-hidden
          testID="scrim"
          className="absolute inset-0 bg-scrim"
          onStartShouldSetResponder={() => true}
          onResponderRelease={handleScrimPress}
        />
        <CloseModalLayersContext value={closeAllLayers}>
          <SetIsCoveredContext value={setIsCovered}>{children}</SetIsCoveredContext>
        </CloseModalLayersContext>
        <DoubleTapGuard />
      </ThemeScope>
    </Modal>
  );
}
