import House from 'lucide-react-native/icons/house';
import type { FeatureRoutes } from '../../ui/routes';
import { HomeScreen } from './HomeScreen';

export const routes: FeatureRoutes = {
  tab: { name: 'Home', path: '', icon: House, component: HomeScreen },
  screens: [],
};
