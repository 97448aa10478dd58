import ScanLine from 'lucide-react-native/icons/scan-line';
import type { FeatureRoutes } from '../../ui/routes';
import { GradeScreen } from './GradeScreen';

export const routes: FeatureRoutes = {
  tab: { name: 'Grade', path: 'grade', icon: ScanLine, component: GradeScreen },
  screens: [],
};
