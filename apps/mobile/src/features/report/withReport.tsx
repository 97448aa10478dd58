import type { ComponentType } from 'react';
import { isLocked, useReport, type Report } from '../../data/grades';
import { usePremium } from '../../data/account/entitlement';
import { MissingReport } from '../../ui/grade/MissingReport';
import { useParams } from '../../ui/routes';

export interface ReportProps {
  report: Report;
  locked: boolean;
}

/** Makes a screen of a view of the report that the route names. */
export function withReport(View: ComponentType<ReportProps>): ComponentType {
  return function ReportRoute() {
    const report = useReport(useParams<'Report'>().gradeId);
    const premium = usePremium();
    if (report === undefined || premium === undefined) return null;
    return report ? <View report={report} locked={isLocked(report, premium)} /> : <MissingReport />;
  };
}
