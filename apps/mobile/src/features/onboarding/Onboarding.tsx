import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { updateProfile } from '../../data/profile';
import { now } from '../../data/schemas';
import { Button } from '../../ui/Button';
import { DISCLAIMER } from '../../ui/disclaimer';
import { Card } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SkinProfileFields, type SkinProfile } from '../../ui/SkinProfileFields';
import { Heading, Text } from '../../ui/Text';
import { Intro } from './Intro';

export function Onboarding() {
  const [step, setStep] = useState<'intro' | 'disclaimer' | 'skin'>('intro');
  const [skin, setSkin] = useState<SkinProfile>({ skinType: null, goals: [] });
  const finish = useMutation({ mutationFn: () => updateProfile({ ...skin, disclaimerAcceptedAt: now() }) });

  if (step === 'intro') return <Intro onDone={() => setStep('disclaimer')} />;

  if (step === 'disclaimer') {
    return (
      <Screen
        key={step}
        overline="Before you start"
        title="This is not medical advice"
        footer={<Button label="I understand and accept" onPress={() => setStep('skin')} />}
      >
        <Text variant="lead">{DISCLAIMER}</Text>
        <Card gap="xs">
          <Heading level={3}>A grade is about dose</Heading>
          <Text color="muted">
            It says whether the actives are likely to be strong enough to work. It does not say that a product
            is safe, or right for your skin.
          </Text>
        </Card>
        <Card gap="xs">
          <Heading level={3}>Most doses are estimates</Heading>
          <Text color="muted">
            Labels seldom print them. Every report says how sure it is, and we publish how often we are wrong.
          </Text>
        </Card>
      </Screen>
    );
  }

  return (
    <Screen
      key={step}
      overline="Optional"
      title="Your skin"
      footer={<Button label="Get started" busy={finish.isPending} onPress={finish.mutate} />}
    >
      <Text color="muted">
        This shapes your routine, and never changes a grade. You can leave it empty, or change it later in
        Settings.
      </Text>
      <SkinProfileFields value={skin} onChange={setSkin} />
    </Screen>
  );
}
