import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import {
  CardStyleInterpolators,
  createStackNavigator,
} from '@react-navigation/stack';
import { StyleSheet, View } from 'react-native';
import { TabBarContext } from '../components/common';
import { ToastHost } from '../components/modals';
import { colors } from '../constants';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { useNavigationKeys } from './privateRoutes';
import { ROUTES } from './routes';
import { screens } from './screens';
import { TabBar } from './TabBar';
import { navigateToTab, TABS } from './tabs';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.canvas,
  },
};
// A cross-fade makes the tab bars of consecutive screens appear as one stationary bar.
const TAB_BAR_SCREEN_OPTIONS = {
  cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter,
};

const tabScreens = TABS.flatMap(tab =>
  screens
    .filter(screen => screen.name === tab.name)
    .map(screen => ({ ...tab, ...screen })),
);
const stackScreens = screens.filter(
  screen => !TABS.some(tab => tab.name === screen.name),
);

const getSelectedTabName = stackState =>
  getFocusedRouteNameFromRoute(stackState.routes[0]) ?? ROUTES.Home;

const renderTabBar = ({ state, navigation }) => (
  <TabBar
    tabs={tabScreens}
    selectedName={state.routes[state.index].name}
    onSelect={name => navigation.navigate(name)}
  />
);

const TabNavigator = () => {
  const getNavigationKey = useNavigationKeys();

  return (
    <TabBarContext.Provider value>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        {tabScreens.map(({ name, component }) => (
          <Tab.Screen
            key={name}
            navigationKey={getNavigationKey(name)}
            name={name}
            component={component}
          />
        ))}
      </Tab.Navigator>
    </TabBarContext.Provider>
  );
};

const TabBarLayout = ({ children }) => {
  const navigation = useNavigation();
  const selectedName = useNavigationState(getSelectedTabName);

  return (
    <View style={styles.fill}>
      <TabBarContext.Provider value>{children}</TabBarContext.Provider>
      <TabBar
        tabs={tabScreens}
        selectedName={selectedName}
        onSelect={name => navigateToTab(navigation, name)}
      />
    </View>
  );
};

const renderWithTabBar = ({ children }) => (
  <TabBarLayout>{children}</TabBarLayout>
);

export const RootNavigator = ({ initialState }) => {
  const getNavigationKey = useNavigationKeys();

  return (
    <>
      <NavigationContainer
        ref={navigationRef}
        theme={THEME}
        linking={linking}
        initialState={initialState}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false, cardStyle: styles.fill }}
        >
          <Stack.Screen name={ROUTES.Tabs} component={TabNavigator} />
          {stackScreens.map(({ name, component, hasTabBar, options }) => (
            <Stack.Screen
              key={name}
              navigationKey={getNavigationKey(name)}
              name={name}
              component={component}
              layout={hasTabBar ? renderWithTabBar : undefined}
              options={{ ...(hasTabBar && TAB_BAR_SCREEN_OPTIONS), ...options }}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <ToastHost />
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
