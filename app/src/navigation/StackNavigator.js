import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import ConfirmProvider from '../components/ConfirmProvider.js';
import { TABS } from '../constants/tabs.js';
import { useTheme } from '../hooks/useTheme.js';
import { useScreenOrientation } from './useScreenOrientation.js';

const Stack = createNativeStackNavigator();

const TAB_OPTIONS = { animation: 'none', gestureEnabled: false };

function getRouteOptions(name, options) {
  const isTab = TABS.some(({ routeName }) => routeName === name);
  return isTab ? { ...TAB_OPTIONS, ...options } : options;
}

/** `routes` is `{ Name: { component, options? } }`. `initialRoutes` is the starting stack, `[{ name, params? }]`. */
export default function StackNavigator({ routes, initialRoutes }) {
  const { t } = useTranslation();
  const { colours, isDark } = useTheme();
  const orientation = useScreenOrientation();
  const screenOptions = {
    title: t('common.appName'),
    headerShown: false,
    contentStyle: { backgroundColor: colours.page },
    orientation,
  };

  return (
    <ConfirmProvider>
      <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme} initialState={{ routes: initialRoutes }}>
        <Stack.Navigator screenOptions={screenOptions}>
          {Object.entries(routes).map(([name, { component, options }]) => (
            <Stack.Screen key={name} name={name} component={component} options={getRouteOptions(name, options)} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </ConfirmProvider>
  );
}
