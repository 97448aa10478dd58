import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { eraseDatabase } from '../../data/database/open';
import { layout } from '../../data/layout';
import { profile, updateProfile } from '../../data/profile';
import { Button } from '../../ui/Button';
import { List, Section } from '../../ui/layout';
import { useOpenTab } from '../../ui/routes';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Confirm } from '../../ui/Sheet';
import { SkinProfileFields } from '../../ui/SkinProfileFields';

export function SettingsScreen() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const stored = profile.useValue();
  const [confirming, setConfirming] = useState(false);
  const update = useMutation({ mutationFn: updateProfile });
  const erase = useMutation({ mutationFn: () => eraseDatabase(layout), onMutate: () => openTab('Home') });
  if (!stored) return null;
  return (
    <Screen>
      <Section title="Your skin" hint="This never changes a grade.">
        <SkinProfileFields value={stored} onChange={update.mutate} />
      </Section>
      <List>
        <Row title="Premium" onPress={() => navigation.navigate('Paywall')} />
        <Row title="How grading works" onPress={() => navigation.navigate('HowItWorks')} />
      </List>
      <Button kind="danger" label="Delete all data" onPress={() => setConfirming(true)} />
      {confirming && (
        <Confirm
          title="Delete all data?"
          text="Your grades, shelf, routine and check-ins are erased from this device. This cannot be undone."
          action="Delete everything"
          onConfirm={erase.mutate}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
