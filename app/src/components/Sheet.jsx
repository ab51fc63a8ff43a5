import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextEntryContext } from '../context/TextEntry.context';
import { kitStyles } from '../styles/kit.styles';
import { useAppTheme } from '../theme';
import { Overlay } from './Overlay';
import { Box } from './primitives';
import { SheetHeader } from './SheetHeader';

const TALL = ['90%'];

/**
 * `tall` keeps one height while its content changes; `locked` closes by its own button alone;
 * `still` leaves drags on its content to that content.
 */
export function Sheet({ visible, onClose, title, tall, locked, still, children }) {
  const { colors, borderRadii, spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  if (!useIsFocused() || !visible) return null;
  return (
    <Overlay onClose={onClose}>
      <BottomSheet
        accessible={false}
        onClose={onClose}
        enablePanDownToClose={!locked}
        enableContentPanningGesture={!still}
        enableDynamicSizing={!tall}
        snapPoints={tall ? TALL : undefined}
        topInset={insets.top + spacing.l}
        keyboardBlurBehavior="restore"
        backdropComponent={(props) => (
          <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            pressBehavior={locked ? 'none' : 'close'}
          />
        )}
        backgroundStyle={{ backgroundColor: colors.ground, borderRadius: borderRadii.xl }}
        handleIndicatorStyle={{ backgroundColor: colors.outline }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
          <Box>
            <SheetHeader title={title} onClose={onClose} />
          </Box>
          <Box style={[kitStyles.sheetContent, { paddingBottom: insets.bottom + spacing.l }]}>
            <TextEntryContext value={BottomSheetTextInput}>{children}</TextEntryContext>
          </Box>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}
