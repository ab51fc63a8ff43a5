import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { kitStyles } from '../styles/kit.styles';
import { spacing } from '../theme';
import { OfflineStrip } from './OfflineStrip';
import { PageHeader } from './PageHeader';
import { Box } from './primitives';

function ScrollingBody({ onRefresh, aboveFooter, children }) {
  const clearance = useBottomClearance();
  return (
    <ScrollView
      refreshControl={usePullToRefresh(onRefresh)}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[
        kitStyles.column,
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
 * a new `contentKey` starts it from the top again.
 */
export function Page({
  top,
  footer,
  scroll = true,
  contentKey,
  onRefresh,
  offlineStrip = true,
  children,
  ...header
}) {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { title } = header;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <Box
      role="main"
      flex={1}
      bg="ground"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {offlineStrip && <OfflineStrip />}
      <Box style={kitStyles.column}>
        <PageHeader {...header} />
        {top ? (
          <Box px="l" pb="s" gap="s">
            {top}
          </Box>
        ) : null}
      </Box>
      <KeyboardAvoidingView behavior="padding" style={kitStyles.fill}>
        {scroll ? (
          <ScrollingBody key={contentKey} onRefresh={onRefresh} aboveFooter={Boolean(footer)}>
            {children}
          </ScrollingBody>
        ) : (
          <Box flex={1} style={kitStyles.column}>
            {children}
          </Box>
        )}
        {footer ? (
          <Box bg="surface" borderTopWidth={1} borderColor="line" style={{ paddingBottom: insets.bottom }}>
            <Box px="l" py="m" gap="s" style={kitStyles.column}>
              {footer}
            </Box>
          </Box>
        ) : null}
      </KeyboardAvoidingView>
    </Box>
  );
}
