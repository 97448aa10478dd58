import { Group, Text } from '@mantine/core';

export function Wordmark() {
  return (
    <Group gap={8} wrap="nowrap">
      <img src={`${import.meta.env.BASE_URL}icon.svg`} alt="" width={28} height={28} />
      <Text ff="heading" fz="1.4rem" fw={500} lh={1} pt={5}>
        SkinGrade{' '}
        <Text span inherit c="dimmed" fw={400} visibleFrom="xs">
          curation
        </Text>
      </Text>
    </Group>
  );
}
