import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WideContext } from '../context/Wide.context';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useIsLaptop } from '../hooks/useLayout';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { kitStyles } from '../styles/kit.styles';
import { spacing } from '../theme';
import { OfflineStrip } from './OfflineStrip';
import { PageHeader } from './PageHeader';
import { Box } from './primitives';

function ScrollingBody({ onRefresh, aboveFooter, column, children }) {
  const clearance = useBottomClearance();
  return (
    <ScrollView
      refreshControl={usePullToRefresh(onRefresh)}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[
        column,
        kitStyles.pageContent,
        { paddingBottom: aboveFooter ? spacing.xl : clearance },
      ]}
    >
      {children}
    </ScrollView>
  );
}

/**
 * The frame of every screen. `top` and `footer` stay put while the content scrolls;
 * a new `contentKey` starts it from the top again. On a laptop it is wide, unless it is `narrow`
 * or has a footer, as forms do.
 */
export function Page({
  top,
  footer,
  narrow = Boolean(footer),
  scroll = true,
  contentKey,
  onRefresh,
  offlineStrip = true,
  children,
  ...header
}) {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const wide = useIsLaptop() && !narrow;
  const column = wide ? kitStyles.wideColumn : kitStyles.column;
  const { title } = header;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <WideContext value={wide}>
      <Box
        role="main"
        flex={1}
        bg="ground"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {offlineStrip && <OfflineStrip />}
        <Box style={column}>
          <PageHeader {...header} />
          {top ? (
            <Box px="l" pb="s" gap="s">
              {top}
            </Box>
          ) : null}
        </Box>
        <KeyboardAvoidingView behavior="padding" style={kitStyles.fill}>
          {scroll ? (
            <ScrollingBody
              key={contentKey}
              onRefresh={onRefresh}
              aboveFooter={Boolean(footer)}
              column={column}
            >
              {children}
            </ScrollingBody>
          ) : (
            <Box flex={1} style={column}>
              {children}
            </Box>
          )}
          {footer ? (
            <Box bg="surface" borderTopWidth={1} borderColor="line" style={{ paddingBottom: insets.bottom }}>
              <Box px="l" py="m" gap="s" style={column}>
                {footer}
              </Box>
            </Box>
          ) : null}
        </KeyboardAvoidingView>
      </Box>
    </WideContext>
  );
}
