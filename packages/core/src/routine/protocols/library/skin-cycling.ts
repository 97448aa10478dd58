import { defineProtocol } from './define';
import {
  acidNight,
  evening,
  HYDRATE,
  morning,
  RETINOID_CAUTION,
  retinoidNight,
  STOP_CAUTION,
} from './sittings';

const plain = morning();
const rest = evening(HYDRATE);

export const skinCycling = defineProtocol({
  id: 'skin-cycling',
  title: 'Classic Skin Cycling',
  premium: false,
  tagline: 'Acid, retinoid, rest, rest',
  summary:
    'A loop of four nights, run four times. It suits skin that already knows an acid and a retinoid, and needs a way to fit both in without overdoing either.',
  goals: ['texture', 'lines'],
  expect:
    'A rhythm that you can keep, and perhaps less dryness than nightly actives gave you. Changes in lines or tone take months, not sixteen days.',
  evidence:
    'Glycolic acid and retinol each beat a plain cream in trials, and retinol did so at up to three uses a week. The loop itself was made popular by the dermatologist Whitney Bowe. It is a way to limit irritation, and we know of no trial of it.',
  studied: ['glycolic-acid', 'retinol'],
  caution: `${RETINOID_CAUTION} ${STOP_CAUTION}`,
  optional: ['humectant'],
  phases: [
    {
      title: 'Learn the loop',
      aim: 'One strong product a night, and never both.',
      days: [
        [plain, acidNight, 'Use the acid and nothing else strong: no scrub, and no acid cleanser before it.'],
        [plain, retinoidNight, 'Skip the retinoid if last night’s acid left you pink or tender.'],
        [plain, rest, 'Rest is part of the method. Resist adding an active tonight.'],
        [plain, rest, 'By tonight your moisturiser should go on without any sting.'],
      ],
    },
    {
      title: 'Listen',
      aim: 'See whether two nights of rest are enough for you.',
      days: [
        [plain, acidNight, 'Still tender from the first round? Leave the acid out and rest instead.'],
        [
          plain,
          retinoidNight,
          'If you flaked last time, put moisturiser on before the retinoid as well as after.',
        ],
        [plain, rest, 'Any dryness tends to show about now. Score it in your check-in.'],
        [plain, rest, 'Halfway. If irritation has been 3 or more, leave the acid out of the next round.'],
      ],
    },
    {
      title: 'Settle in',
      aim: 'The same amounts, even if it feels easy.',
      days: [
        [plain, acidNight, 'One pass is enough. A second adds sting and little else.'],
        [plain, retinoidNight, 'Dot it on forehead, cheeks and chin first, so that it spreads evenly.'],
        [
          plain,
          rest,
          'Sunscreen matters on rest days too: an acid’s effect on sun sensitivity lasts about a week.',
        ],
        [plain, rest, 'A good night for a thicker layer of moisturiser on any dry patch.'],
      ],
    },
    {
      title: 'Decide',
      aim: 'Finish the loop, and choose what comes next.',
      days: [
        [
          plain,
          acidNight,
          'Does it tingle less than on day 1, or more? More means that you need longer rests.',
        ],
        [plain, retinoidNight, 'The last retinoid night. Keep to the same pea-sized amount.'],
        [plain, rest, 'Look at your history for a peak that comes back every fourth day.'],
        [
          plain,
          rest,
          'Run it again if it suits you. For more retinoid nights than the loop can hold, use titration.',
        ],
      ],
    },
  ],
});
