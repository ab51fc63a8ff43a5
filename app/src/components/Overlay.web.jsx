import { useEffect, useState } from 'react';
import { Modal } from 'react-native';

/** A dialog that holds the keyboard's focus and closes on Escape. */
export function Overlay({ onClose, label, children }) {
  // Modal notes where to return the focus too late, once a field inside may have taken it.
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
