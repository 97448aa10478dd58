import { useNavigation, useRoute, type NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { Glyph } from './Icon';

export type TabParams = Record<'Home' | 'Grade' | 'Shelf' | 'Routine' | 'Coach', undefined>;

// Each feature's routes.ts adds its screens, so that features can open each other without an import.
declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Tabs: NavigatorScreenParams<TabParams>;
    }
  }
}

export type ScreenName = keyof ReactNavigation.RootParamList;

export interface ScreenRoute {
  name: ScreenName;
  title: string;
  /** Its address on the web and in links. Parameters are strings, so that they survive a reload. */
  path: string;
  component: ComponentType;
}

export interface TabRoute extends Omit<ScreenRoute, 'name' | 'title'> {
  name: keyof TabParams;
  icon: Glyph;
}

export interface FeatureRoutes {
  tab?: TabRoute;
  screens: ScreenRoute[];
}

export function useParams<Name extends ScreenName>(): ReactNavigation.RootParamList[Name] {
  return useRoute().params as ReactNavigation.RootParamList[Name];
}

/** Closes the screens above the tabs and shows one tab. */
export function useOpenTab(): (tab: keyof TabParams) => void {
  const navigation = useNavigation();
  return (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
}
