import {
  canMoveToOtherSlot,
  conflictKey,
  describeTitrationStep,
  FIRST_LEVEL,
  moveAside,
  offersToStay,
  pauseTitration,
  skinReferral,
  startTitration,
  stayAtLevel,
  suggestsPause,
  suggestsRestart,
  titrationObstacles,
} from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import { changeRoutine } from '../../data/routine/store';
import type { PlanView } from '../../data/routine/titration';
import { Button } from '../../ui/Button';
import { ObstacleNotice } from '../../ui/conflicts';
import { Notice } from '../../ui/Notice';
import { ReferralNotice } from '../../ui/ReferralNotice';

/** What asks for a decision, the most pressing first. */
export function Advice({ plan, product, routine, checkIns, today }: PlanView) {
  const { mutate } = useMutation({ mutationFn: changeRoutine });
  const last = plan.steps.at(-1);
  return (
    <>
      <ReferralNotice referral={skinReferral(checkIns, plan, today)} />
      {last && offersToStay(plan) && (
        <Notice
          tone="caution"
          title="Not ready for more?"
          text={`The plan stepped up on your average, but one day’s irritation reached ${last.peakIrritation}. You can keep your earlier nights until the next review.`}
        >
          <Button
            kind="quiet"
            label={`Stay at ${last.nightsBefore} nights`}
            onPress={() => mutate(stayAtLevel)}
          />
        </Notice>
      )}
      {last && suggestsPause(plan) && (
        <Notice tone="caution" title="Time for a break?" text={describeTitrationStep(last).reason}>
          <Button kind="quiet" label="Take a break" onPress={() => mutate(pauseTitration)} />
        </Notice>
      )}
      {suggestsRestart(plan, today) && (
        <Notice
          tone="caution"
          title="It has been a while"
          text={`After four weeks or more without it, ${plan.nightsPerWeek} nights may be more than your skin is used to. A new plan would replace this one.`}
        >
          <Button
            kind="quiet"
            label={`Start again at ${FIRST_LEVEL} nights`}
            onPress={() => mutate((stored, date) => startTitration(stored, product, date, plan.ceiling))}
          />
        </Notice>
      )}
      {titrationObstacles(routine, today).map((obstacle) => {
        const productId = obstacle.inTheWay.id;
        return (
          <ObstacleNotice
            key={conflictKey(obstacle)}
            obstacle={obstacle}
            canMove={canMoveToOtherSlot(routine, obstacle, productId)}
            onMove={(to) => mutate((stored, date) => moveAside(stored, obstacle, { productId, to }, date))}
          />
        );
      })}
    </>
  );
}
