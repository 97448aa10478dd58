import { useNavigation } from '@react-navigation/native';
import { gradeProduct, readLabel } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import { usePremium } from '../../data/account/entitlement';
import { storeGrade } from '../../data/grades';
import { gradeInputOf, type Product } from '../../data/products';
import { useReference } from '../../data/reference';
import { useShelfGrade } from '../../data/routine/shelf';
import { GradeBadge } from '../../ui/grade/GradeBadge';
import { undecided } from '../../ui/product/LabelReview';
import { List } from '../../ui/layout';
import { Row } from '../../ui/Row';

/** Opens a stored product's report, or grades its list if it has none yet. */
export function ReportLink({ product }: { product: Product }) {
  const navigation = useNavigation();
  const reference = useReference();
  const premium = usePremium();
  const stored = useShelfGrade(product.id);
  const grade = useMutation({
    mutationFn: () => {
      const read = readLabel(product.inciText, reference, product);
      const [question] = read.ok ? undecided(read.label, product.keepAsTyped) : [];
      if (question) throw new Error(`Choose what “${question.text}” says in its list, and save, first.`);
      const result = gradeProduct(gradeInputOf(product), reference);
      if (!result.ok) throw new Error(result.error.message);
      return storeGrade(product, result.grade);
    },
    onSuccess: (gradeId) =>
      gradeId === null
        ? navigation.navigate('Paywall', { reason: 'quota' })
        : navigation.navigate('Report', { gradeId }),
  });
  if (stored === undefined || (stored === null && product.inciText.trim() === '')) return null;
  return (
    <List>
      {stored ? (
        <Row
          leading={<GradeBadge letter={stored.letter} size={36} />}
          title="See its report"
          onPress={() => navigation.navigate('Report', { gradeId: stored.id })}
        />
      ) : (
        <Row
          title="Grade it"
          detail={
            premium ? 'See whether its actives are dosed to work' : 'Uses one of the month’s free grades'
          }
          onPress={() => grade.isPending || grade.mutate()}
        />
      )}
    </List>
  );
}
