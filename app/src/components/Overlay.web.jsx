import { Modal } from 'react-native';

/** A dialog that holds the keyboard's focus and closes on Escape. */
export function Overlay({ onClose, label, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
