import { defineProtocol } from './define';
import { evening, morning, RETINOID_CAUTION, retinoidNight, STOP_CAUTION } from './sittings';

const plain = morning();
const rest = evening();
const cushioned = evening(
  { retinoid: 'Over a thin layer of moisturiser, once that is dry. A pea-sized amount, away from the eyes.' },
  'A second layer, on top of the retinoid.',
);

export const firstRetinoid = defineProtocol({
  id: 'first-retinoid',
  title: 'First Retinoid',
  premium: false,
  tagline: 'A slow start that your skin can keep up with',
  summary:
    'A patch test, then five retinoid nights in three weeks, the first three cushioned by moisturiser. It never goes past two nights a week: adding more is for titration, which goes by your check-ins.',
  goals: ['lines', 'breakouts', 'texture'],
  expect:
    'Some dryness or light flaking, and no visible gain yet. The aim is to finish with calm skin and a habit. In trials, changes showed after 8 weeks or more.',
  evidence:
    'Retinol at 0.075–0.4% did more for fine lines than a plain cream, in one trial at up to three uses a week, and 0.3% caused fewer reactions than 1%. Starting slowly and cushioning with moisturiser are common advice, and we know of no trial of either.',
  studied: ['retinol', 'retinal'],
  caution: `${RETINOID_CAUTION} ${STOP_CAUTION}`,
  optional: [],
  phases: [
    {
      title: 'Prepare',
      aim: 'Clear away other actives, test a patch, and end with the first night.',
      days: [
        [plain, rest, 'Put acids, scrubs and benzoyl peroxide away, unless they were prescribed.'],
        [plain, rest, 'Try a dab of the retinoid under your jaw tonight, and leave it on.'],
        [
          plain,
          rest,
          'Look at the patch. Slight dryness is fine. With swelling, itching or a rash, do not go on.',
        ],
        [plain, rest, 'Keep the retinoid closed, cool and dark: air and light break it down.'],
        [
          plain,
          cushioned,
          'Your first night, if the patch stayed calm. One pea-sized amount covers the whole face.',
        ],
        [plain, rest, 'Sunscreen this morning, and every morning from now on.'],
        [plain, rest, 'Feeling nothing is a good result. Do not add a night.'],
      ],
    },
    {
      title: 'Cushion',
      aim: 'Two nights, each between two layers of moisturiser.',
      days: [
        [plain, cushioned, 'The second night. A little balm on your lips keeps it off them.'],
        [plain, rest, 'Do not wax your face while you use a retinoid.'],
        [plain, rest, 'If you flake, add moisturiser. Do not scrub.'],
        [plain, rest, 'If your moisturiser stings tonight, skip tomorrow’s retinoid.'],
        [plain, cushioned, 'The third night. Wash your hands afterwards, so that none reaches your eyes.'],
        [
          plain,
          rest,
          'Score any breakouts in your check-in. Nobody can tell from a score what is causing them.',
        ],
        [
          plain,
          rest,
          'If irritation has stayed at 2 or under, next week drops the first layer of moisturiser.',
        ],
      ],
    },
    {
      title: 'On bare skin',
      aim: 'The same two nights, without the cushion if you are comfortable.',
      days: [
        [
          plain,
          retinoidNight,
          'Straight onto dry skin tonight. Keep the cushion if last week was at all sore.',
        ],
        [plain, rest, 'Check the corners of your nose and mouth, which tend to react first.'],
        [plain, rest, 'Drier than last week? Go back to the cushion. There is no hurry.'],
        [plain, rest, 'A missed night is simply missed. Never double up to make it good.'],
        [plain, retinoidNight, 'The fifth night, with the same amount as the first.'],
        [plain, rest, 'Take a photo by a window, to compare in three months.'],
        [
          plain,
          rest,
          'If your skin is calm, start titration next. It adds nights only as your check-ins allow.',
        ],
      ],
    },
  ],
});
