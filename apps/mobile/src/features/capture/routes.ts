import type { FeatureRoutes } from '../../ui/routes';
import { LabelPhotoScreen } from './photo/LabelPhotoScreen';
import { ScanScreen } from './scan/ScanScreen';
import { SearchScreen } from './search/SearchScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Scan: undefined;
      LabelPhoto: undefined;
      Search: undefined;
    }
  }
}

export const routes: FeatureRoutes = {
  screens: [
    { name: 'Scan', title: 'Scan a barcode', path: 'scan', component: ScanScreen },
    { name: 'LabelPhoto', title: 'Label photo', path: 'photo', component: LabelPhotoScreen },
    { name: 'Search', title: 'Search the catalog', path: 'search', component: SearchScreen },
  ],
};
