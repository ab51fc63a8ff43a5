import { getFocusedRouteNameFromRoute, useLinkProps } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Box, Text } from '../components/primitives';
import { Tappable } from '../components/Tappable';
import { APP_NAME, MAIN_TABS } from '../constants/tabs.constants';
import { useIsLaptop } from '../hooks/useLayout';
import { sizes, spacing } from '../theme';
import { SiteManners } from './SiteManners';
import { useTabLabels } from './useTabLabels';

function SideLink({ name, selected, label, spoken, unsynced }) {
  const { icon, activeIcon } = MAIN_TABS[name];
  const color = selected ? 'sky' : 'onCharcoalMuted';
  return (
    <Tappable
      {...useLinkProps({ screen: SCREEN.Tabs, params: { screen: name } })}
      aria-current={selected ? 'page' : undefined}
      label={spoken}
      flexDirection="row"
      alignItems="center"
      gap="m"
      minHeight={sizes.target}
      px="l"
      borderRadius="pill"
      bg={selected ? 'charcoalRaised' : 'transparent'}
    >
      <Box>
        <Icon name={selected ? activeIcon : icon} color={color} />
        <CountBadge count={unsynced} top={-4} left={16} />
      </Box>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Tappable>
  );
}

function SideBar({ route }) {
  const { t } = useTranslation();
  const labelsOf = useTabLabels();
  const { top } = useSafeAreaInsets();
  const current = route.name === SCREEN.Tabs && (getFocusedRouteNameFromRoute(route) ?? SCREEN.Home);
  return (
    <Box
      role="navigation"
      aria-label={t('tabs.label')}
      width={sizes.sideBar}
      bg="charcoal"
      px="m"
      gap="xs"
      style={{ paddingTop: top + spacing.l }}
    >
      <Text variant="subheading" weight="bold" color="onCharcoal" pl="l" pt="xs" pb="l">
        {APP_NAME}
      </Text>
      {Object.keys(MAIN_TABS).map((name) => (
        <SideLink key={name} name={name} selected={name === current} {...labelsOf(name)} />
      ))}
    </Box>
  );
}

/** What stands around every screen: on a laptop, the side bar that takes the tab bar's place. */
export function AppFrame({ state, children }) {
  return (
    <Box flex={1} flexDirection="row">
      <SiteManners />
      {useIsLaptop() && <SideBar route={state.routes[state.index]} />}
      <Box flex={1}>{children}</Box>
    </Box>
  );
}
