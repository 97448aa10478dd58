import { counted, GOAL_LABELS, listOf, SKIN_TYPE_LABELS, SLOTS, type CoachContext } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import { sharesSummary } from '../../data/coach/tables';
import { Checkbox } from '../../ui/choices';
import { dotted } from '../../ui/format';
import { List } from '../../ui/layout';
import { formatDay } from '../../ui/routine/routine-format';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

/** "Your skin profile, 6 products, this week's routine and 14 check-ins", or '' where there is nothing to tell. */
export const inBrief = ({ skinType, goals, shelf, days, titration, checkIns }: CoachContext): string =>
  listOf(
    [
      (skinType !== null || goals.length > 0) && 'your skin profile',
      shelf.length > 0 && counted(shelf.length, 'shelf product'),
      days.some((day) => SLOTS.some((slot) => day[slot].length > 0)) && 'the coming week’s routine',
      titration !== null && 'your titration plan',
      checkIns.length > 0 && `the scores of ${counted(checkIns.length, 'check-in')}`,
    ].filter((part) => part !== false),
  );

function inFull({ skinType, goals, shelf, days, titration, checkIns }: CoachContext): [string, string][] {
  const steps = days.reduce((sum, { AM, PM }) => sum + AM.length + PM.length, 0);
  const [first, last] = [checkIns[0], checkIns.at(-1)];
  const named = shelf.map(({ brand, name, grade }) =>
    dotted(`${brand ?? ''} ${name}`.trim(), grade && grade.letter !== 'none' && `grade ${grade.letter}`),
  );
  return [
    [
      'Skin profile',
      dotted(skinType && `${SKIN_TYPE_LABELS[skinType]} skin`, ...goals.map((goal) => GOAL_LABELS[goal])),
    ],
    [
      'Routine',
      steps > 0
        ? `Today’s date, and ${counted(steps, 'step')} over the next ${days.length} days`
        : 'Today’s date, and no steps yet',
    ],
    [
      'Titration',
      titration
        ? `${titration.forecast.nightsBefore} nights a week, ${titration.state}, and how this period is going`
        : '',
    ],
    [
      'Check-ins',
      first && last
        ? `Irritation, breakouts and dryness on ${counted(checkIns.length, 'day')}, ${formatDay(first.date)} to ${formatDay(last.date)}`
        : '',
    ],
    ['Shelf, with each product’s actives', named.join('\n')],
  ];
}

export function SharingSheet({ summary, onClose }: { summary: CoachContext; onClose: () => void }) {
  const shares = sharesSummary.useValue() ?? true;
  const choose = useMutation({ mutationFn: (value: boolean) => sharesSummary.update(() => value) });
  return (
    <Sheet title="What is sent" onClose={onClose}>
      <Text color="muted">
        The server reads your message, this summary and the subject of its last reply. It answers, and keeps
        none of them. Your notes and prices are never sent, and the conversation is stored only here.
      </Text>
      <Checkbox label="Send this summary with my messages" checked={shares} onChange={choose.mutate} />
      <List>
        {inFull(summary).map(([title, detail]) => (
          <Row key={title} title={title} detail={shares ? detail || 'Nothing yet' : 'Not sent'} />
        ))}
      </List>
    </Sheet>
  );
}
