import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Columns2 from 'lucide-react-native/icons/columns-2';
import ListRestart from 'lucide-react-native/icons/list-restart';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { startDraft } from '../../data/draft';
import type { Report } from '../../data/grades';
import { formOf } from '../../data/product-form';
import { addToShelf, deleteProduct, useIsOnShelf } from '../../data/routine/shelf';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Inline, List, Stack } from '../../ui/layout';
import { useOpenTab } from '../../ui/routes';
import { Row } from '../../ui/Row';
import { Confirm, Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/text-scale';
import { showToast } from '../../ui/toast';

export function MainActions({ report: { id, productId } }: { report: Report }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const onShelf = useIsOnShelf(productId);
  const add = useMutation({ mutationFn: () => addToShelf(productId) });
  const stacked = useLargeText();
  const Pair = stacked ? Stack : Inline;
  return (
    <Pair gap="sm" align="stretch">
      <Stack grow={!stacked}>
        {onShelf ? (
          <Button kind="secondary" icon={Check} label="On shelf" onPress={() => openTab('Shelf')} />
        ) : (
          <Button kind="secondary" label="Add to shelf" onPress={add.mutate} busy={add.isPending} />
        )}
      </Stack>
      <Stack grow={!stacked}>
        <Button label="Find dupes" onPress={() => navigation.navigate('Dupes', { gradeId: id })} />
      </Stack>
    </Pair>
  );
}

export function MoreActions({ report: { id, productId, product } }: { report: Report }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [asking, setAsking] = useState<'rework' | 'delete' | null>(null);
  const close = () => setAsking(null);
  const rework = useMutation({
    mutationFn: () => startDraft(formOf(product)),
    onSuccess: () => openTab('Grade'),
  });
  const remove = useMutation({
    mutationFn: () => deleteProduct(productId),
    onSuccess: () => {
      navigation.goBack();
      showToast('Product deleted');
    },
  });
  return (
    <Stack>
      <List>
        <Row
          leading={<Icon glyph={Columns2} color="accent" />}
          title="Compare"
          detail="Side by side with another product"
          onPress={() => navigation.navigate('Compare', { productId })}
        />
        <Row
          leading={<Icon glyph={Pencil} color="accent" />}
          title="Edit details"
          detail="Name, price, size or percentages"
          onPress={() => navigation.navigate('EditReport', { gradeId: id })}
        />
        <Row
          leading={<Icon glyph={ListRestart} color="accent" />}
          title="Change the list"
          detail="For a new or fuller formula"
          onPress={() => setAsking('rework')}
        />
        <Row
          leading={<Icon glyph={BookOpen} color="accent" />}
          title="How grading works"
          onPress={() => navigation.navigate('HowItWorks')}
        />
      </List>
      <Button kind="danger" icon={Trash} label="Delete" onPress={() => setAsking('delete')} />
      {asking === 'rework' && (
        <Sheet title="Change the list?" onClose={close}>
          <Text color="muted">
            This product goes on the Grade form, in place of what is there. Submitting it counts as a new
            grade, and this report stays.
          </Text>
          <Button label="Open it on the form" busy={rework.isPending} onPress={rework.mutate} />
        </Sheet>
      )}
      {asking === 'delete' && (
        <Confirm
          title="Delete this product?"
          text="Its report goes, and it leaves your shelf and your routine. A free grade is not given back."
          action="Delete product"
          busy={remove.isPending}
          onConfirm={remove.mutate}
          onClose={close}
        />
      )}
    </Stack>
  );
}
