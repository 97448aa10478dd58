import ShelvingUnit from 'lucide-react-native/icons/shelving-unit';
import type { FeatureRoutes } from '../../ui/routes';
import { EditProductScreen, NewProductScreen } from './ProductScreens';
import { ShelfScreen } from './ShelfScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      NewShelfItem: undefined;
      ShelfItem: { productId: string };
    }
  }
}

export const routes: FeatureRoutes = {
  tab: { name: 'Shelf', path: 'shelf', icon: ShelvingUnit, component: ShelfScreen },
  screens: [
    { name: 'NewShelfItem', title: 'Add a product', path: 'shelf/new', component: NewProductScreen },
    { name: 'ShelfItem', title: 'Product', path: 'shelf/:productId', component: EditProductScreen },
  ],
};
