import type { FeatureRoutes } from '../../ui/routes';
import { EditScreen } from './EditScreen';
import { GradesScreen } from './GradesScreen';
import { ReceiptsScreen } from './ReceiptsScreen';
import { ReportScreen } from './ReportScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Grades: undefined;
      Report: { gradeId: string };
      /** With `activeId`, that active's receipt alone. */
      Receipts: { gradeId: string; activeId?: string };
      EditReport: { gradeId: string };
    }
  }
}

export const routes: FeatureRoutes = {
  screens: [
    { name: 'Grades', title: 'Your grades', path: 'grades', component: GradesScreen },
    { name: 'Report', title: 'Report', path: 'report/:gradeId', component: ReportScreen },
    { name: 'Receipts', title: 'Receipts', path: 'report/:gradeId/receipts', component: ReceiptsScreen },
    { name: 'EditReport', title: 'Edit details', path: 'report/:gradeId/edit', component: EditScreen },
  ],
};
