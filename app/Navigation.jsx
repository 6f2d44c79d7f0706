import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { Sidebar } from '../components/layout/Sidebar';
import { TabBar } from '../components/layout/TabBar';
import { DialogHost } from '../components/modal/DialogHost';
import { loadDraggableList } from '../components/sortable/SortableList';
import { ToastHost } from '../components/status/ToastHost';
import { useColors } from '../hooks/useColors';
import { useLayout } from '../hooks/useLayout';
import { useFeedback, useWorkspace } from '../hooks/useStores';
import { linking } from './linking';
import { PAGE_ROUTES, SHEET_ROUTES, TAB_ROUTES } from './routes';

// Off by default on the web, where inactive tabs would otherwise stay focusable.
enableScreens(true);

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const PRELOAD_DELAY_MS = 600;
const PAGE_OPTIONS = { headerShown: false };
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};
const DOCUMENT_TITLE = { formatter: (options) => `${options?.title} · Vestry` };

const renderScreens = (Screen, routes) =>
  routes.map(({ name, component, title }) => (
    <Screen key={name} name={name} component={component} options={{ title }} />
  ));

function NarrowTabBar({ state, navigation }) {
  if (useLayout().hasSidebar) return null;
  const activeName = state.routes[state.index].name;
  return <TabBar tabs={TAB_ROUTES} activeName={activeName} onSelect={navigation.navigate} />;
}

function Tabs() {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={PAGE_OPTIONS}
      tabBar={(props) => <NarrowTabBar {...props} />}
    >
      {renderScreens(Tab.Screen, TAB_ROUTES)}
    </Tab.Navigator>
  );
}

function StackLayout({ state, navigation, children }) {
  const { hasSidebar } = useLayout();
  return (
    <View className="flex-1 flex-row bg-page">
      {hasSidebar && (
        <Sidebar
          tabs={TAB_ROUTES}
          activeName={getFocusedRouteNameFromRoute(state.routes[0]) ?? 'Today'}
          onSelect={(screen) => navigation.popTo('Tabs', { screen })}
          onOpenAccount={() => navigation.navigate('Account', undefined, { pop: true })}
        />
      )}
      <View className="flex-1">{children}</View>
    </View>
  );
}

export function Navigation({ savedNavigation }) {
  const { userId } = useWorkspace();
  const [initialState] = useState(() => savedNavigation.getInitialState(userId));
  const feedback = useFeedback();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: useColors().page },
  };

  useEffect(() => {
    const timer = setTimeout(loadDraggableList, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function handleStateChange(state) {
    feedback.dismissScreenFeedback();
    savedNavigation.saveState(userId, state);
  }

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      initialState={initialState}
      onReady={() => savedNavigation.saveState(userId, initialState)}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator screenOptions={PAGE_OPTIONS} layout={(props) => <StackLayout {...props} />}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {renderScreens(Stack.Screen, PAGE_ROUTES)}
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          {renderScreens(Stack.Screen, SHEET_ROUTES)}
        </Stack.Group>
      </Stack.Navigator>
      <DialogHost />
      <ToastHost />
    </NavigationContainer>
  );
}
