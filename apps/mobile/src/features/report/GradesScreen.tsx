import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useRecentReports } from '../../data/grades';
import { productTitle } from '../../data/products';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/layout';
import { ReportRow } from '../../ui/grade/ReportRow';
import { useOpenTab } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';

const PAGE = 30;

export function GradesScreen() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [count, setCount] = useState(PAGE);
  const reports = useRecentReports(count);
  if (!reports) return null;
  if (reports.length === 0) {
    return (
      <Screen>
        <EmptyState icon={ScanLine} title="No grades yet" text="Each product that you grade is kept here.">
          <Button label="Grade a product" onPress={() => openTab('Grade')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen scroll={false}>
      <FlatList
        data={reports}
        ItemSeparatorComponent={Divider}
        onEndReached={() => setCount(reports.length + PAGE)}
        renderItem={({ item: { id, product, grade, createdAt } }) => (
          <ReportRow
            title={productTitle(product)}
            brand={product.brand}
            letter={grade.letter}
            gradedAt={createdAt}
            onPress={() => navigation.navigate('Report', { gradeId: id })}
          />
        )}
      />
    </Screen>
  );
}
