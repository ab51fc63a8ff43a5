import { Portal, Snackbar } from 'react-native-paper';
import { kitStyles } from '../styles/kit.styles';
import { sizes, spacing } from '../theme';

const READING_MS = 4000;
const ACTING_MS = 8000;

export function Toast({ text, action, onDismiss }) {
  return (
    <Portal>
      <Snackbar
        visible
        action={action}
        duration={action ? ACTING_MS : READING_MS}
        onDismiss={onDismiss}
        pointerEvents={action ? 'box-none' : 'none'}
        style={kitStyles.toast}
        wrapperStyle={[kitStyles.toastArea, { bottom: sizes.tabBar + spacing.l }]}
      >
        {text}
      </Snackbar>
    </Portal>
  );
}
