import { Stack } from '../../ui/layout';
import { Heading, Text } from '../../ui/Text';

export function Intro({ title, text }: { title: string; text: string }) {
  return (
    <Stack gap="sm">
      <Heading level={1}>{title}</Heading>
      <Text color="muted">{text}</Text>
    </Stack>
  );
}
