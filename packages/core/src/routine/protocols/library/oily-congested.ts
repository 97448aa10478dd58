import { defineProtocol } from './define';
import { evening, morning, NIACINAMIDE, salicylicNight, STOP_CAUTION } from './sittings';

const light = morning(NIACINAMIDE);
const rest = evening({}, 'A light layer. Oily skin needs it too.');

export const oilyCongested = defineProtocol({
  id: 'oily-congested',
  title: 'Oily and Congested',
  premium: true,
  tagline: 'Less shine and fewer clogs, without stripping',
  summary:
    'Niacinamide each morning for oil, and salicylic acid built up from one night a week to three for clogged pores. It replaces scrubbing and extra washing, which mostly leave skin sore.',
  goals: ['breakouts', 'texture'],
  expect:
    'Perhaps a little less shine, and a smoother nose and chin. Pores keep their size, and fewer breakouts usually takes longer than three weeks.',
  evidence:
    'In two controlled trials, 2% niacinamide lowered measures of facial oil. Salicylic acid at 0.5–2% reduced spots in three trials against a placebo, though a review rated the quality of its trials low. The schedule is ours, and has had no trial.',
  studied: ['niacinamide', 'salicylic-acid'],
  caution: `Deep, painful or scarring breakouts need a dermatologist. Ask a clinician about salicylic acid if you are pregnant or allergic to aspirin. ${STOP_CAUTION}`,
  optional: [],
  phases: [
    {
      title: 'Stop stripping',
      aim: 'Two gentle washes a day, niacinamide, and one acid night.',
      days: [
        [light, rest, 'Wash twice a day and no more. Put scrubs and alcohol toners away.'],
        [light, rest, 'Try the salicylic acid on a patch under the jaw, and watch it for three days.'],
        [light, rest, 'For midday shine, blot with a tissue instead of washing.'],
        [light, rest, 'If sunscreen feels heavy, use less moisturiser under it, not less sunscreen.'],
        [
          light,
          salicylicNight,
          'The first acid night, if the patch stayed calm. Forehead, nose and chin only.',
        ],
        [light, rest, 'Keep hair oils and waxes off your forehead.'],
        [light, rest, 'Note at what hour you start to shine, to compare in two weeks.'],
      ],
    },
    {
      title: 'Unclog',
      aim: 'Salicylic acid on two nights.',
      days: [
        [light, salicylicNight, 'Cover the whole area that clogs, not only the spots that you can see.'],
        [light, rest, 'Do not squeeze. A mark lasts longer than the clog would have.'],
        [light, rest, 'Wash soon after heavy sweating, and count it as one of the day’s two.'],
        [light, salicylicNight, 'Skip tonight’s acid if you are flaking.'],
        [light, rest, 'Tight and oily at once? Add moisturiser, not acid.'],
        [light, rest, 'The tiny grey dots on a nose are normal, and refill whatever you use.'],
        [light, rest, 'Go to three nights only if irritation and dryness have stayed at 2 or under.'],
      ],
    },
    {
      title: 'Maintain',
      aim: 'Three nights, never two in a row.',
      days: [
        [
          light,
          salicylicNight,
          'The first of three nights. Two is a fine place to stay, if that suits you better.',
        ],
        [light, rest, 'Take make-up off fully before bed, however late it is.'],
        [light, salicylicNight, 'Keep it away from the corners of your nose and mouth.'],
        [light, rest, 'Leave out clay masks and pore strips while the acid is this frequent.'],
        [light, salicylicNight, 'The last acid night of the protocol.'],
        [light, rest, 'At what hour do you shine now? Compare it with your note from day 7.'],
        [
          light,
          rest,
          'Keep this week going. If breakouts are no better in three months, see a dermatologist.',
        ],
      ],
    },
  ],
});
