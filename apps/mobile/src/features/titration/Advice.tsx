import { useNavigation } from '@react-navigation/native';
import {
  acidsCrowdTitration,
  FIRST_LEVEL,
  offersToStay,
  pauseTitration,
  skinReferral,
  startTitration,
  stayAtLevel,
  suggestsPause,
  suggestsRestart,
} from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import { changeRoutine } from '../../data/routine/store';
import type { PlanView } from '../../data/routine/titration';
import { Button } from '../../ui/Button';
import { ObstacleNotices } from '../../ui/routine/conflicts';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ReferralNotice } from '../../ui/routine/ReferralNotice';
import { OfferToStay } from '../../ui/routine/retinoid';

export function Referral({ plan, checkIns, today }: PlanView) {
  const { mutate } = useMutation({ mutationFn: changeRoutine });
  return (
    <ReferralNotice referral={skinReferral(checkIns, plan, today)}>
      {plan.state === 'active' && (
        <Button kind="quiet" label="Pause until I have had advice" onPress={() => mutate(pauseTitration)} />
      )}
    </ReferralNotice>
  );
}

/** What asks for a decision, the most pressing first. */
export function Advice({ plan, product, routine, today }: PlanView) {
  const navigation = useNavigation();
  const { mutate } = useMutation({ mutationFn: changeRoutine });
  const last = plan.steps.at(-1);
  return (
    <>
      {last && offersToStay(plan) && (
        <Card>
          <OfferToStay step={last} onStay={() => mutate(stayAtLevel)} />
        </Card>
      )}
      {suggestsPause(plan) && (
        <Notice
          tone="caution"
          title="Time for a break?"
          text="A pause clears the retinoid’s nights, and keeps your place."
        >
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
      <ObstacleNotices routine={routine} today={today} onChange={mutate} />
      {acidsCrowdTitration(routine, today) && (
        <Notice
          tone="caution"
          title="Little room to recover"
          text="The retinoid and your acids now fill most of the week. A new plan gives the acids fewer nights."
        >
          <Button kind="quiet" label="Rebalance my week" onPress={() => navigation.navigate('PlanCycle')} />
        </Notice>
      )}
    </>
  );
}
