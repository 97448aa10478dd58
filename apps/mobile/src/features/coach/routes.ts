import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { FeatureRoutes } from '../../ui/routes';
import { CoachScreen } from './CoachScreen';

export const routes: FeatureRoutes = {
  tab: { name: 'Coach', path: 'coach', icon: MessageCircle, component: CoachScreen },
  screens: [],
};
