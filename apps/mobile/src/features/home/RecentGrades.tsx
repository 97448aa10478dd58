import { useNavigation } from '@react-navigation/native';
import { useRecentReports } from '../../data/grades';
import { productTitle } from '../../data/products';
import { Button } from '../../ui/Button';
import { Illustration } from '../../ui/Illustration';
import { Card, List, Section, Stack } from '../../ui/layout';
import { ReportRow } from '../../ui/grade/ReportRow';
import { useOpenTab } from '../../ui/routes';
import { Heading, Text } from '../../ui/Text';

const SHOWN = 4;

/** With no grade yet it invites one, under a picture where Home has little else to show. */
export function RecentGrades({ illustrated }: { illustrated?: boolean }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const reports = useRecentReports(SHOWN + 1);
  if (!reports) return null;

  if (reports.length === 0) {
    return (
      <Card gap="lg">
        {illustrated && <Illustration scene="dose" height={160} />}
        <Stack gap="xs">
          <Heading centered>Is your serum dosed to work?</Heading>
          <Text color="muted" centered>
            Scan, photograph or paste its list.
          </Text>
        </Stack>
        <Button
          kind={illustrated ? 'primary' : 'secondary'}
          label="Grade your first product"
          onPress={() => openTab('Grade')}
        />
      </Card>
    );
  }

  return (
    <Section
      title="Recent grades"
      action={
        reports.length > SHOWN && (
          <Button kind="quiet" label="See all" onPress={() => navigation.navigate('Grades')} />
        )
      }
    >
      <List>
        {reports.slice(0, SHOWN).map(({ id, product, grade, createdAt }) => (
          <ReportRow
            key={id}
            title={productTitle(product)}
            brand={product.brand}
            letter={grade.letter}
            gradedAt={createdAt}
            onPress={() => navigation.navigate('Report', { gradeId: id })}
          />
        ))}
      </List>
    </Section>
  );
}
