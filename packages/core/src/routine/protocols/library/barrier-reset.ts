import { defineProtocol } from './define';
import { evening, HYDRATE, SOOTHE, unwashedMorning } from './sittings';

const rinsed = unwashedMorning(SOOTHE);
const bare = evening(SOOTHE, 'A thick layer, while your skin is still damp.');
const layered = evening({ ...HYDRATE, ...SOOTHE });

export const barrierReset = defineProtocol({
  id: 'barrier-reset',
  title: 'Barrier Reset',
  premium: false,
  tagline: 'Two weeks off, for skin that has had too much',
  summary:
    'For when skin is tight and flaky, and even moisturiser stings, after too many actives. Everything strong stops, you wash once a day, and the rest is moisturiser and patience.',
  goals: ['calm', 'hydration'],
  expect:
    'If actives were the cause, stinging should ease first and flaking after it. No change in a week suggests another cause, which is a question for a dermatologist.',
  evidence:
    'In small trials, ceramides and 1–5% panthenol lowered the water that skin loses, and panthenol sped its recovery. Stopping what irritates is common advice, and two weeks is a custom, not a measured time.',
  studied: ['ceramides', 'panthenol'],
  caution:
    'Do not stop a prescription without asking your prescriber. Skin that is broken, weeping, swollen or getting worse needs a doctor, not a protocol.',
  optional: ['soothing', 'humectant'],
  phases: [
    {
      title: 'Stop',
      aim: 'As few products as possible. In the morning, rinse with water alone.',
      days: [
        [
          rinsed,
          bare,
          'Put away retinoids, acids, vitamin C and scrubs. In the morning, rinse with water alone.',
        ],
        [rinsed, bare, 'Keep water lukewarm, and your face out of the hot shower.'],
        [rinsed, bare, 'Moisturise again at midday if you feel tight.'],
        [rinsed, bare, 'Leave flakes where they are. They come away when the skin under them is ready.'],
        [rinsed, bare, 'If one product still stings each time, leave that one out too.'],
        [rinsed, bare, 'Go without make-up where you can, so that there is less to wash off.'],
        [rinsed, bare, 'Compare today’s check-in with the first. If it is no better, see a dermatologist.'],
      ],
    },
    {
      title: 'Rebuild',
      aim: 'Add hydration, and hold off from actives even once you feel fine.',
      days: [
        [rinsed, layered, 'Add a hydrating serum at night, if you have one that has never stung.'],
        [rinsed, layered, 'Feeling better is the moment that most tempts you to restart. Give it the week.'],
        [rinsed, layered, 'Look back at your calendar: what was new, or doubled, just before this began?'],
        [rinsed, layered, 'Check your cleanser and toner for acids. They are easy to overlook.'],
        [rinsed, layered, 'Choose the one active that you miss most. It comes back first, and alone.'],
        [rinsed, layered, 'Three days with no sting and no flakes is a fair sign that you are ready.'],
        [
          rinsed,
          layered,
          'Any steps that you set aside return tomorrow. Thin them to one active, twice a week.',
        ],
      ],
    },
  ],
});
