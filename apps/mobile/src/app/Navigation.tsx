import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type LinkingOptions, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Reminders } from '../features/reminder/Reminders';
import { keepStoredData } from '../platform/offline';
import { Icon } from '../ui/Icon';
import { fonts, palettes, useColors } from '../ui/theme';
import { CrashGuard } from './CrashGuard';
import { screens, tabs } from './routes';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const pathsOf = (routes: { name: string; path: string }[]) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

const linking: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: ['skingrade://'],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) } },
};

function themeOf(scheme: 'light' | 'dark'): Theme {
  const colors = palettes[scheme];
  const regular = { fontFamily: fonts.sans, fontWeight: 'normal' } as const;
  const strong = { ...regular, fontFamily: fonts.sansStrong };
  return {
    dark: scheme === 'dark',
    fonts: { regular, medium: strong, bold: strong, heavy: strong },
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      background: colors.ground,
      card: colors.ground,
      text: colors.ink,
      border: colors.line,
    },
  };
}

const themes = { light: themeOf('light'), dark: themeOf('dark') };

const guarded = ({ children }: { children: React.ReactElement }) => <CrashGuard>{children}</CrashGuard>;

function Tabs() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={guarded}
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: 60 + bottom, backgroundColor: colors.surface },
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
      }}
    >
      {tabs.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarIcon: ({ focused }) => <Icon glyph={icon} size={24} color={focused ? 'accent' : 'muted'} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

export function Navigation({ onScreen }: { onScreen?: (name?: string) => void }) {
  useEffect(keepStoredData, []);
  return (
    <NavigationContainer
      theme={themes[useColorScheme() === 'dark' ? 'dark' : 'light']}
      linking={linking}
      onStateChange={(state) => onScreen?.(state?.routes[state.index]?.name)}
      documentTitle={{
        formatter: (options, route) => `${String(options?.title ?? route?.name)} · SkinGrade`,
      }}
    >
      <Stack.Navigator
        screenLayout={guarded}
        screenOptions={{
          headerShadowVisible: false,
          headerTitleAlign: 'center',
          headerBackButtonDisplayMode: 'minimal',
          headerTitleStyle: { fontSize: 17 },
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false, title: 'Home' }} />
        {screens.map(({ name, title, component }) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Stack.Navigator>
      <Reminders />
    </NavigationContainer>
  );
}
