import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import { APP_NAME } from '../constants/tabs.constants';
import { LinkContext } from '../context/Link.context';
import { useIsLaptop } from '../hooks/useLayout';
import { useNoticeAlerts } from '../hooks/useNotices';
import { useAppTheme } from '../theme';
import { AppFrame } from './AppFrame';
import { FloatingTabs } from './FloatingTabs';
import { lazyScreen } from './lazyScreen';
import { linkingOptions, publicLink, stackRoutes, tabRoutes } from './links';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

// A browser's Back retraces every step; Android's goes to Home, and then out.
const BACK_THROUGH_TABS = Platform.select({ web: 'fullHistory', default: 'firstRoute' });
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
  const isLaptop = useIsLaptop();
  return (
    <Tab.Navigator
      screenOptions={NO_HEADER}
      backBehavior={BACK_THROUGH_TABS}
      tabBar={(props) => !isLaptop && <FloatingTabs {...props} />}
    >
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
          <Stack.Navigator screenOptions={NO_HEADER} layout={(props) => <AppFrame {...props} />}>
            <Stack.Screen name={SCREEN.Tabs} component={MainTabs} />
            {stackScreens}
          </Stack.Navigator>
        </Portal.Host>
      </LinkContext>
    </NavigationContainer>
  );
}
