import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { draft, fillDraft, startDraft } from '../../data/draft';
import type { ProductForm } from '../../data/product-form';
import { useOpenTab } from '../../ui/routes';
import { Confirm } from '../../ui/Sheet';

interface HandOver {
  fields: Partial<ProductForm>;
  /** Where the user goes on. */
  to: 'form' | 'photo';
  confirmed?: boolean;
}

/**
 * Puts what was captured on the grade form. A form without a list is the same product and keeps its details.
 * One with a list is another product, and is replaced, after a question if the user had entered it.
 */
export function useHandOver() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [asking, setAsking] = useState<HandOver | null>(null);

  const {
    mutate,
    isPending,
    data: done,
    variables,
  } = useMutation({
    async mutationFn({ fields, confirmed }: HandOver) {
      if (Object.keys(fields).length === 0) return true;
      const { form } = await draft.read();
      const isAnother = form !== null && (form.inciText.trim() !== '' || form.credit !== null);
      if (isAnother && form.credit === null && !confirmed) return false;
      await (isAnother ? startDraft : fillDraft)(fields);
      return true;
    },
    onSuccess: (saved, request) => setAsking(saved ? null : request),
  });

  const moveOn = useEffectEvent(() => {
    // The user may have gone back while a barcode was looked up.
    if (!navigation.isFocused()) return;
    if (variables?.to === 'photo') navigation.dispatch(StackActions.replace('LabelPhoto'));
    else openTab('Grade');
  });
  // After the render that shows it done, so that a screen which guards its edits has let go.
  useEffect(() => {
    if (done) moveOn();
  }, [done, variables]);

  const question = asking && (
    <Confirm
      title="Replace what is on the form?"
      text="The form holds an ingredient list that you have not graded yet."
      action="Replace it"
      busy={isPending}
      onConfirm={() => mutate({ ...asking, confirmed: true })}
      onClose={() => setAsking(null)}
    />
  );
  return {
    handOver: (fields: HandOver['fields'], to: HandOver['to'] = 'form') => mutate({ fields, to }),
    done: done === true,
    question,
  };
}
