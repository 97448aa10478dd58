import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from './Icon';
import { Card, Inline, Stack } from './layout';
import { Text } from './Text';
import { useLargeText } from './text-scale';
import type { Tone } from './theme';

const icons: Partial<Record<Tone, Glyph>> = { caution: TriangleAlert, bad: CircleAlert };

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  /** Its actions. */
  children?: ReactNode;
}

export function Notice({ text, title, tone = 'muted', icon = icons[tone] ?? Info, children }: Props) {
  const cramped = useLargeText();
  return (
    <Card tone={tone} role={tone === 'bad' ? 'alert' : undefined}>
      <Inline gap="md" align="flex-start">
        {!cramped && <Icon glyph={icon} color={tone} />}
        <Stack gap="xs" grow>
          {title !== undefined && <Text variant="strong">{title}</Text>}
          <Text variant="small">{text}</Text>
        </Stack>
      </Inline>
      {children}
    </Card>
  );
}
