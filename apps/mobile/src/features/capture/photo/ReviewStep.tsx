import { isLegible, readLabel } from '@skingrade/core';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProductForm } from '../../../data/product-form';
import { useReference } from '../../../data/reference';
import type { Photo } from '../../../platform/ocr.types';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/Field';
import { LabelReview } from '../../../ui/product/LabelReview';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Confirm, Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { radius, space, useColors } from '../../../ui/theme';
import { FittedPhoto } from './FittedPhoto';
import { PhotoSources } from './PhotoSources';

export interface Review extends Pick<ProductForm, 'inciText' | 'keepAsTyped'> {
  /** The latest photo, to check the text against. */
  photo: Photo;
  turns: number;
  /** Whether that photo shared no text with those before it. */
  unjoined: boolean;
  /** Whether the text holds corrections or several photos, and so could not simply be read again. */
  edited: boolean;
}

interface Props {
  review: Review;
  onChange: (change: Partial<Review>) => void;
  onPick: (photo: Photo) => void;
  onUse: () => void;
  onStartAgain: () => void;
}

export function ReviewStep({ review, onChange, onPick, onUse, onStartAgain }: Props) {
  const colors = useColors();
  const reference = useReference();
  const [restarting, setRestarting] = useState(false);
  const [adding, setAdding] = useState(false);
  const { photo, turns, keepAsTyped, unjoined } = review;
  const inciText = useDeferredValue(review.inciText);
  const result = useMemo(
    () => readLabel(inciText, reference, { keepAsTyped }),
    [inciText, reference, keepAsTyped],
  );
  const legible = useMemo(() => isLegible([inciText], reference), [inciText, reference]);

  return (
    <Screen footer={<Button label="Use this list" onPress={onUse} />}>
      <View style={[styles.photo, { backgroundColor: colors.sunken }]}>
        <FittedPhoto photo={photo} turns={turns} />
      </View>
      {unjoined && (
        <Notice
          tone="caution"
          title="Check the order"
          text="The two photos share no words, so the second one’s text was put at the end. The grade depends on the order."
        />
      )}
      {!legible && result.ok && (
        <Notice
          tone="caution"
          text="Much of this photo was hard to read. Correct the text, or start again with a sharper one."
        />
      )}
      <Stack gap="sm">
        <Field
          label="Text read from the photo"
          hint="Check it against the label, and correct anything that is wrong."
          error={result.ok || result.error.code === 'severalLists' ? undefined : result.error.message}
          value={review.inciText}
          onChangeText={(text) => onChange({ inciText: text })}
          style={styles.text}
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          spellCheck={false}
        />
        <LabelReview result={result} inciText={inciText} keepAsTyped={keepAsTyped} onChange={onChange} />
      </Stack>
      <Stack gap="sm">
        <Button
          kind="secondary"
          icon={ImagePlus}
          label="Add a photo of the rest"
          onPress={() => setAdding(true)}
        />
        <Button
          kind="quiet"
          label="Start again"
          onPress={review.edited ? () => setRestarting(true) : onStartAgain}
        />
      </Stack>
      {adding && (
        <Sheet title="The rest of the list" onClose={() => setAdding(false)}>
          <Text color="muted">
            Turn the bottle, or move down the pack. Keep a word or two of each line from the last photo in
            view, so that the two can be joined.
          </Text>
          <PhotoSources onPick={onPick} />
        </Sheet>
      )}
      {restarting && (
        <Confirm
          title="Start again?"
          text="This text and your corrections will be lost."
          action="Discard"
          onConfirm={onStartAgain}
          onClose={() => setRestarting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { height: 180, padding: space.sm, borderRadius: radius.lg },
  text: { minHeight: 220 },
});
