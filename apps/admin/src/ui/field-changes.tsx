import { Box, Stack, Text, VisuallyHidden } from '@mantine/core';
import { fieldChanges, type Entry } from '@skingrade/contract/admin';

export function FieldChanges({ before, after }: { before: Entry; after: Entry }) {
  return (
    <Stack component="dl" gap={6} m={0} fz="sm">
      {fieldChanges(before, after).map(({ label, gone, come }) => (
        <div key={label} className="field-change">
          <Text component="dt" inherit c="dimmed">
            {label}
          </Text>
          <Box component="dd" m={0}>
            {gone.map((line, index) => (
              <del key={index}>
                <VisuallyHidden>Was: </VisuallyHidden>
                {line}
              </del>
            ))}
            {come.map((line, index) => (
              <ins key={index}>
                <VisuallyHidden>Now: </VisuallyHidden>
                {line}
              </ins>
            ))}
            {gone.length + come.length === 0 && 'Reordered'}
          </Box>
        </div>
      ))}
    </Stack>
  );
}
