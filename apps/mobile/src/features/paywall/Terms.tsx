import { OFFLINE_GRACE_DAYS } from '@skingrade/core';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { DISCLAIMER } from '../../ui/disclaimer';
import { Stack } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Heading, Text } from '../../ui/Text';

const terms = {
  Payment:
    'SkinGrade takes no payments yet. A demo server grants a plan for free. On any other server, its curators grant and end plans.',
  Length:
    'A plan runs from the moment that it starts, for a month or a year. It does not renew, so there is nothing to cancel.',
  Devices: `A plan belongs to your account, and works wherever you sign in. It works offline for ${OFFLINE_GRACE_DAYS} days after each check. The coach needs a connection, and has a daily limit.`,
  'When it ends':
    'You keep all that you saved. Reports go back to their summaries, apart from your sample report.',
  'Your data':
    'The server keeps your email, a hash of your password, your sessions and your plan. Deleting the account removes them and ends the plan.',
  'Not medical advice': DISCLAIMER,
};

export function Terms() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="quiet" label="Terms" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Terms of Premium" onClose={() => setOpen(false)}>
          {Object.entries(terms).map(([title, text]) => (
            <Stack key={title} gap="xs">
              <Heading level={3}>{title}</Heading>
              <Text variant="small" color="muted">
                {text}
              </Text>
            </Stack>
          ))}
          <Button kind="secondary" label="Done" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
