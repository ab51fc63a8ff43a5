import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { Portal } from 'react-native-paper';
import { LinkContext } from '../context/Link.context';
import { useNoticeAlerts } from '../hooks/useNotices';
import { useAppTheme } from '../theme';
import { FloatingTabs } from './FloatingTabs';
import { lazyScreen } from './lazyScreen';
import { linkingOptions, publicLink, stackRoutes, tabRoutes } from './links';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const APP_NAME = 'Ultimate Tracker';
const NO_HEADER = { headerShown: false };
const documentTitle = {
  formatter: (options) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME),
};

const screensOf = (Navigator, list) =>
  list.map((route) => (
    <Navigator.Screen
      key={route.name}
      name={route.name}
      component={lazyScreen(route)}
      options={route.options}
    />
  ));
const tabScreens = screensOf(Tab, tabRoutes);
const stackScreens = screensOf(Stack, stackRoutes);

function MainTabs() {
  useNoticeAlerts();
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={(props) => <FloatingTabs {...props} />}>
      {tabScreens}
    </Tab.Navigator>
  );
}

export function AppNavigation() {
  const { colors, dark } = useAppTheme();
  const [linking] = useState(linkingOptions);
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.ground } };
  }, [colors, dark]);

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
      {/* Sheets open here, inside every provider and beneath dialogs and snackbars. */}
      <LinkContext value={publicLink}>
        <Portal.Host>
          <Stack.Navigator screenOptions={NO_HEADER}>
            <Stack.Screen name="Tabs" component={MainTabs} />
            {stackScreens}
          </Stack.Navigator>
        </Portal.Host>
      </LinkContext>
    </NavigationContainer>
  );
}
