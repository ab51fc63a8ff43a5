import '../../src/config/i18n';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { cloneElement } from 'react';
import { SessionContext } from '../../src/context/Session.context';
import { routes } from '../../src/navigation/routes';
import { FeedbackProvider } from '../../src/providers/FeedbackProvider';
import { LookProvider } from '../../src/providers/LookProvider';

const Stack = createNativeStackNavigator();
const Elsewhere = () => null;
const NO_TIMERS = { retry: false, gcTime: Infinity };

/** Renders a screen inside the app's providers. `navigation.getCurrentRoute()` tells where it led. */
export async function renderScreen(element, { user = null, params, wrapper: Wrapper } = {}) {
  const queryClient = new QueryClient({ defaultOptions: { queries: NO_TIMERS, mutations: NO_TIMERS } });
  const navigation = createNavigationContainerRef();
  const session = { user, token: user && 'token', isSignedIn: Boolean(user), language: null, country: null };
  const stack = (
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="UnderTest" initialParams={params}>
          {(props) => cloneElement(element, props)}
        </Stack.Screen>
        {['Tabs', ...routes.map(({ name }) => name)].map((name) => (
          <Stack.Screen key={name} name={name} component={Elsewhere} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
  const view = await renderAsync(
    <QueryClientProvider client={queryClient}>
      <SessionContext value={session}>
        <LookProvider>
          <FeedbackProvider>{Wrapper ? <Wrapper>{stack}</Wrapper> : stack}</FeedbackProvider>
        </LookProvider>
      </SessionContext>
    </QueryClientProvider>,
  );
  return { ...view, navigation, queryClient };
}
