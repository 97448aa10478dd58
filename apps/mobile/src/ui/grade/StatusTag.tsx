import { STATUS_LABELS, type Status } from '@skingrade/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { Glyph } from '../Icon';
import { Tag } from '../Tag';
import type { Tone } from '../theme';

export const statusLooks: Record<Status, { tone: Tone; icon: Glyph }> = {
  working: { tone: 'good', icon: Check },
  underDosed: { tone: 'caution', icon: ArrowDown },
  unstable: { tone: 'poor', icon: Hourglass },
  decorative: { tone: 'bad', icon: CircleSlash },
  unknown: { tone: 'muted', icon: CircleQuestionMark },
};

export function StatusTag({ status }: { status: Status }) {
  return <Tag label={STATUS_LABELS[status]} {...statusLooks[status]} />;
}
