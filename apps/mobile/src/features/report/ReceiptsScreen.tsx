import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { Fragment } from 'react';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/layout';
import { useParams } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { UnlockButton } from './LockedActives';
import { Receipt } from './Receipt';
import { ScoreSum } from './ScoreSum';
import { withReport, type ReportProps } from './withReport';

function ReceiptsView({ report: { id, grade }, locked }: ReportProps) {
  const navigation = useNavigation();
  const { activeId } = useParams<'Receipts'>();
  if (locked) {
    return (
      <Screen>
        <EmptyState
          icon={Lock}
          title="Receipts come with Premium"
          text="See each active’s dose, the range that works and the studies behind it."
        >
          <UnlockButton />
        </EmptyState>
      </Screen>
    );
  }

  const chosen = grade.items.find((item) => item.activeId === activeId);
  const receipts = (chosen ? [chosen] : grade.items).map((item) => (
    <Fragment key={item.activeId}>
      <Receipt
        item={item}
        grade={grade}
        onAddPercent={() => navigation.navigate('EditReport', { gradeId: id })}
      />
      <Divider />
    </Fragment>
  ));
  return (
    <Screen>
      {chosen && receipts}
      <ScoreSum grade={grade} />
      {!chosen && receipts}
      <Button kind="quiet" label="How grading works" onPress={() => navigation.navigate('HowItWorks')} />
    </Screen>
  );
}

export const ReceiptsScreen = withReport(ReceiptsView);
