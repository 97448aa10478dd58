import { joinPhotos } from '@skingrade/core';
import { useEffect, useState } from 'react';
import { discardPhoto } from '../../../platform/discard-photo';
import type { Photo } from '../../../platform/ocr.types';
import { LeaveGuard } from '../../../ui/LeaveGuard';
import { useHandOver } from '../useHandOver';
import { ChooseStep } from './ChooseStep';
import { CropStep } from './CropStep';
import { ReviewStep, type Review } from './ReviewStep';

/** Choose a photo, crop it, check its text; then, for a round bottle, the same again. */
export function LabelPhotoScreen() {
  const { handOver, done, question } = useHandOver();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [review, setReview] = useState<Review | null>(null);
  const [taken] = useState(() => new Set<Photo>());
  useEffect(() => () => taken.forEach(discardPhoto), [taken]);

  const pick = (picked: Photo) => {
    taken.add(picked);
    setPhoto(picked);
  };

  function step() {
    if (photo) {
      const add = (rows: string[], turns: number) => {
        const joined = review && joinPhotos(review.inciText.split('\n'), rows);
        setReview({
          inciText: (joined?.rows ?? rows).join('\n'),
          keepAsTyped: review?.keepAsTyped ?? [],
          unjoined: joined?.overlapped === false,
          edited: review !== null,
          photo,
          turns,
        });
        setPhoto(null);
      };
      return <CropStep photo={photo} onRead={add} onRetake={() => setPhoto(null)} />;
    }
    if (!review) return <ChooseStep onPick={pick} />;
    return (
      <ReviewStep
        review={review}
        onChange={(change) => setReview({ ...review, ...change, edited: true })}
        onPick={pick}
        onUse={() => handOver({ inciText: review.inciText, keepAsTyped: review.keepAsTyped })}
        onStartAgain={() => setReview(null)}
      />
    );
  }

  return (
    <>
      {step()}
      {question}
      <LeaveGuard unsaved={review?.edited === true && !done} />
    </>
  );
}
