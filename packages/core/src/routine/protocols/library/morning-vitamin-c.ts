import { defineProtocol } from './define';
import { evening, morning, STOP_CAUTION, VITAMIN_C } from './sittings';

const plain = morning();
const bright = morning(VITAMIN_C);
const rest = evening();

export const morningVitaminC = defineProtocol({
  id: 'morning-vitamin-c',
  title: 'Morning Vitamin C',
  premium: false,
  tagline: 'Build up to a daily layer under your sunscreen',
  summary:
    'Pure vitamin C is acidic, and can sting if you start it daily. This goes from a patch to every other morning to every morning, and shows you how to keep the bottle from spoiling.',
  goals: ['tone', 'lines'],
  expect:
    'A habit, and a serum that no longer tingles. Do not look for a change in two weeks: the trial that found one ran for six months.',
  evidence:
    'A 5% cream improved sun-damaged skin over six months. In a maker’s own trials, protection against darkening from UV rose with the dose, and was strong at 10%. It adds to sunscreen and never replaces it. The build-up is ours, and has had no trial.',
  studied: ['l-ascorbic-acid'],
  caution: `Leave acid toners and cleansers out of the same morning. ${STOP_CAUTION}`,
  optional: [],
  phases: [
    {
      title: 'Every other morning',
      aim: 'A patch first, then three mornings with a day between them.',
      days: [
        [plain, rest, 'Try a drop under your jaw. Note the serum’s colour while it is fresh.'],
        [plain, rest, 'Set its opened date on your shelf, and keep it somewhere cool and dark.'],
        [
          bright,
          rest,
          'The first morning, if the patch stayed calm. A short tingle is common. If it burns, rinse.',
        ],
        [plain, rest, 'A morning off. Look for any redness that has lasted.'],
        [bright, rest, 'Give it a minute to dry before your moisturiser.'],
        [plain, rest, 'If it stung both times, a weaker serum or a derivative may suit you better.'],
        [bright, rest, 'Close the bottle straight away. Air spoils it.'],
      ],
    },
    {
      title: 'Every morning',
      aim: 'Two mornings in a row, a rest, and then daily.',
      days: [
        [plain, rest, 'Go on if irritation has stayed at 2 or under. If not, keep to every other morning.'],
        [bright, rest, 'Three or four drops cover a face. More only feels sticky.'],
        [bright, rest, 'Your first two mornings in a row.'],
        [plain, rest, 'The last morning off. Use as much sunscreen as ever.'],
        [bright, rest, 'Rinse your hands afterwards, as it can stain them.'],
        [
          bright,
          rest,
          'Check the colour. Pale straw is usual, and orange or brown means that it has oxidised.',
        ],
        [
          bright,
          rest,
          'To go on, give it every morning on your shelf. Keep acids and retinoids for the evening.',
        ],
      ],
    },
  ],
});
