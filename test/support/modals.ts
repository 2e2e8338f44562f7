import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** Sends the event with which iOS reports that a hidden modal has left the screen. */
export function finishModalDismissal() {
  const hiddenModal = screen.UNSAFE_queryAllByType(Modal).find(({ props }) => !props.visible);
  act(() => hiddenModal?.props.onDismiss());
}
