import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, View } from 'react-native';

import { ThemeScope } from './ThemeScope';
import { CloseModalLayersContext, useCloseModalLayers } from './use-close-modal-layers';

interface Props extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/** A dialog over a scrim. The scrim, Escape and Android's back button all close it. */
export function ModalLayer({ label, onClose, children }: Props): ReactElement {
  const closeOuterLayers = useCloseModalLayers();

  function closeAllLayers(): void {
    onClose();
    closeOuterLayers();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On the web a modal renders outside the root element and its colour variables. */}
      <ThemeScope>
        <View
          aria-hidden
          className="absolute inset-0 bg-scrim"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <CloseModalLayersContext value={closeAllLayers}>{children}</CloseModalLayersContext>
      </ThemeScope>
    </Modal>
  );
}
