import { useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

function IosOverlay({ children }) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
  );
}

/**
 * A window over the whole app, with the back button, Escape and a focus trap. It keeps the screen's
 * React contexts. A `stacked` one may lie over another, and must not open a camera or share sheet.
 */
export function ModalWindow({ label, hidden, stacked, onRequestClose, children }) {
  // When two Modals close together iOS dismisses only the upper, and the lower swallows every tap.
  if (stacked && Platform.OS === 'ios') return <IosOverlay>{children}</IosOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={hidden}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
