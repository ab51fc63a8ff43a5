import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { WideContext } from '../context/Wide.context';
import { useIsLaptop } from '../hooks/useLayout';
import { kitStyles } from '../styles/kit.styles';
import { Overlay } from './Overlay';
import { Box } from './primitives';
import { Scrim } from './Scrim';
import { SheetHeader } from './SheetHeader';

const { rising } = StyleSheet.create({
  rising: { animationKeyframes: { from: { transform: 'translateY(32px)' } }, animationDuration: '140ms' },
});

/** The phone's sheet without its drag gesture, whose libraries would double a first visit's download. A laptop centres it. */
export function Sheet({ visible, onClose, title, tall, locked, children }) {
  const isLaptop = useIsLaptop();
  const foot = isLaptop ? 'xl' : 'none';
  if (!useIsFocused() || !visible) return null;
  return (
    <Overlay onClose={onClose} label={title}>
      <Box flex={1} justifyContent={isLaptop ? 'center' : 'flex-end'} alignItems="center">
        <Scrim onPress={locked ? undefined : onClose} />
        <Box
          width="100%"
          maxWidth={560}
          maxHeight="90%"
          height={tall ? '90%' : undefined}
          bg="ground"
          borderTopLeftRadius="xl"
          borderTopRightRadius="xl"
          borderBottomLeftRadius={foot}
          borderBottomRightRadius={foot}
          overflow="hidden"
          style={rising}
        >
          <SheetHeader title={title} onClose={onClose} />
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={kitStyles.sheetContent}>
            <WideContext value={false}>{children}</WideContext>
          </ScrollView>
        </Box>
      </Box>
    </Overlay>
  );
}
