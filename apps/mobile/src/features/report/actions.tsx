import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { Report } from '../../data/grades';
import { addToShelf, deleteProduct, useIsOnShelf } from '../../data/routine/shelf';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Inline, List, Stack } from '../../ui/layout';
import { useOpenTab } from '../../ui/routes';
import { Row } from '../../ui/Row';
import { Confirm } from '../../ui/Sheet';
import { showToast } from '../../ui/toast';

export function MainActions({ report: { id, productId } }: { report: Report }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const onShelf = useIsOnShelf(productId);
  const add = useMutation({ mutationFn: () => addToShelf(productId) });
  return (
    <Inline align="stretch">
      <Stack grow>
        {onShelf ? (
          <Button kind="secondary" icon={Check} label="On shelf" onPress={() => openTab('Shelf')} />
        ) : (
          <Button kind="secondary" label="Add to shelf" onPress={add.mutate} busy={add.isPending} />
        )}
      </Stack>
      <Stack grow>
        <Button label="Find dupes" onPress={() => navigation.navigate('Dupes', { gradeId: id })} />
      </Stack>
    </Inline>
  );
}

export function MoreActions({ report: { id, productId } }: { report: Report }) {
  const navigation = useNavigation();
  const [confirming, setConfirming] = useState(false);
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
          detail="Name, price, size or a printed percentage"
          onPress={() => navigation.navigate('EditReport', { gradeId: id })}
        />
        <Row
          leading={<Icon glyph={BookOpen} color="accent" />}
          title="How grading works"
          onPress={() => navigation.navigate('HowItWorks')}
        />
      </List>
      <Button kind="danger" icon={Trash} label="Delete" onPress={() => setConfirming(true)} />
      {confirming && (
        <Confirm
          title="Delete this product?"
          text="Its report goes, and it leaves your shelf and your routine. A free grade is not given back."
          action="Delete product"
          busy={remove.isPending}
          onConfirm={remove.mutate}
          onClose={() => setConfirming(false)}
        />
      )}
    </Stack>
  );
}
