import type { Study } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { Linking } from 'react-native';
import { Button } from '../Button';
import { dotted } from '../format';
import { Icon } from '../Icon';
import { Inline, Stack } from '../layout';
import { Heading, Text } from '../Text';
import { Touchable } from '../Touchable';

const SHOWN_AT_FIRST = 2;

export function Studies({ studies }: { studies: Study[] }) {
  const [all, setAll] = useState(false);
  const open = useMutation({ mutationFn: (url: string) => Linking.openURL(url) });
  return (
    <Stack>
      <Heading level={3}>Studies and sources</Heading>
      {studies.length === 0 && (
        <Text variant="small" color="muted">
          We found no published study that we can cite for this one.
        </Text>
      )}
      {studies
        .slice(0, all ? undefined : SHOWN_AT_FIRST)
        .map(({ title, authors, year, journal, url, finding }) => {
          const citation = dotted(title, authors, journal, year?.toString());
          return (
            <Stack key={citation} gap="none">
              <Text>{finding}</Text>
              {url === null ? (
                <Text variant="small" color="muted">
                  {citation}
                </Text>
              ) : (
                <Touchable role="link" onPress={() => open.mutate(url)}>
                  <Inline spread>
                    <Text variant="small" color="accent">
                      {citation}
                    </Text>
                    <Icon glyph={ExternalLink} color="accent" size={16} />
                  </Inline>
                </Touchable>
              )}
            </Stack>
          );
        })}
      {!all && studies.length > SHOWN_AT_FIRST && (
        <Button kind="secondary" label={`Show all ${studies.length} sources`} onPress={() => setAll(true)} />
      )}
    </Stack>
  );
}
