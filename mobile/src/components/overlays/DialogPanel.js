import { Modal } from 'react-native-paper';
import { useTheme } from '../../theme';

/** Paper's Dialog would name its backdrop in English. */
export const DialogPanel = ({ label, style, children }) => (
  <Modal
    visible
    dismissable={false}
    overlayAccessibilityLabel={label}
    theme={{ colors: { backdrop: useTheme().colors.scrim } }}
    contentContainerStyle={style}
  >
    {children}
  </Modal>
);
