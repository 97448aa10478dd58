import type { FeatureRoutes } from '../../ui/routes';
import { LibraryScreen } from './LibraryScreen';
import { ProtocolScreen } from './ProtocolScreen';
import { StartScreen } from './StartScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Protocols: undefined;
      Protocol: { protocolId: string };
      StartProtocol: { protocolId: string };
    }
  }
}

export const routes: FeatureRoutes = {
  screens: [
    { name: 'Protocols', title: 'Protocols', path: 'protocols', component: LibraryScreen },
    { name: 'Protocol', title: 'Protocol', path: 'protocols/:protocolId', component: ProtocolScreen },
    {
      name: 'StartProtocol',
      title: 'Before you start',
      path: 'protocols/:protocolId/start',
      component: StartScreen,
    },
  ],
};
