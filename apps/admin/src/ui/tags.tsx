import { Badge, Center } from '@mantine/core';
import type { Change } from '@skingrade/contract/admin';
import type { Letter } from '@skingrade/core';
import type { ReactNode } from 'react';

export type Tone = 'good' | 'caution' | 'bad' | 'accent' | 'plain';

const coloursOf = (tone: Tone) => ({
  bg: `var(--${tone}-wash)`,
  c: tone === 'plain' ? 'dimmed' : `var(--${tone})`,
});

export function Tag({ tone = 'plain', children }: { tone?: Tone; children: ReactNode }) {
  return (
    <Badge component="span" {...coloursOf(tone)} tt="none" fw={600} fz="xs" h={22} lts={0} miw="max-content">
      {children}
    </Badge>
  );
}

const LETTER_TONES: Record<Letter, Tone> = {
  A: 'good',
  B: 'good',
  C: 'caution',
  D: 'caution',
  F: 'bad',
  none: 'plain',
};

export function LetterBadge({ letter, size = 32 }: { letter: Letter; size?: number }) {
  return (
    <Center
      inline
      role="img"
      aria-label={letter === 'none' ? 'No grade' : `Grade ${letter}`}
      {...coloursOf(LETTER_TONES[letter])}
      w={size}
      h={size}
      flex="none"
      bdrs="50%"
      fz={size / 2}
      fw={700}
    >
      {letter === 'none' ? '–' : letter}
    </Center>
  );
}

export function ChangeTag({ change }: { change: Change }) {
  if (!change.before) return <Tag tone="good">New</Tag>;
  return change.after ? <Tag tone="accent">Edited</Tag> : <Tag tone="bad">Removed</Tag>;
}
