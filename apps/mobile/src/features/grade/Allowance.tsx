import { useNavigation } from '@react-navigation/native';
import { FREE_GRADES_PER_MONTH } from '@skingrade/core';
import { usePremium } from '../../data/account/entitlement';
import { useGradesLeft } from '../../data/usage';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Tag } from '../../ui/Tag';

/** Says what a grade will cost before anything is typed. */
export function Allowance() {
  const navigation = useNavigation();
  const premium = usePremium();
  const left = useGradesLeft();
  if (premium === undefined || left === undefined) return null;
  if (premium) return <Tag tone="accent" label="Premium: unlimited grades" />;
  if (left > 0) return <Tag label={`${left} of ${FREE_GRADES_PER_MONTH} free grades left this month`} />;
  return (
    <Notice
      tone="accent"
      title="No free grades left this month"
      text={`You get ${FREE_GRADES_PER_MONTH} more on the 1st. Any product can still go on your shelf and be checked for conflicts.`}
    >
      <Inline spread wrap gap="none">
        <Button kind="quiet" label="Shelve a product" onPress={() => navigation.navigate('NewShelfItem')} />
        <Button
          kind="quiet"
          label="See Premium"
          onPress={() => navigation.navigate('Paywall', { reason: 'quota' })}
        />
      </Inline>
    </Notice>
  );
}
