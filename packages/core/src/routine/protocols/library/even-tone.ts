import { defineProtocol } from './define';
import { evening, morning, NIACINAMIDE, STOP_CAUTION } from './sittings';

const plain = morning();
const guarded = morning(NIACINAMIDE);
const rest = evening();
const azelaic = evening({ azelaic: 'A thin layer on dry skin, over the whole uneven area.' });
const brightener = evening({ brightener: 'A thin layer over the marks and the skin around them.' });

export const evenTone = defineProtocol({
  id: 'even-tone',
  title: 'Even Tone',
  premium: true,
  tagline: 'A patient routine for dark marks and patchiness',
  summary:
    'Sun darkens marks, and so can irritation. So this starts with sunscreen and adds mild actives one at a time, with no exfoliating acid and no retinoid.',
  goals: ['tone'],
  expect:
    'Little that you can see in four weeks: trials of tone ran for up to six months, and marks can return when you stop. You finish with a routine that your skin accepts and that you can keep up.',
  evidence:
    'Niacinamide at 4% lightened dark patches in small trials, and so did thiamidol. Results for tranexamic acid on the skin are mixed. The azelaic acid trials that we cite were of breakouts and redness, so it is here for marks that breakouts keep leaving. We know of no trial of this combination.',
  studied: ['niacinamide', 'thiamidol', 'tranexamic-acid', 'azelaic-acid'],
  caution: `Show a doctor any spot that is new, changing, uneven or bleeding, before you try to fade it. If you are pregnant, ask a clinician about your brightener. ${STOP_CAUTION}`,
  optional: ['azelaic'],
  phases: [
    {
      title: 'Protect',
      aim: 'Sunscreen every day, then niacinamide under it.',
      days: [
        [plain, rest, 'Photograph the marks in daylight. They change too slowly for a mirror to show.'],
        [plain, rest, 'Measure your sunscreen today. It is easy to use half of what is needed.'],
        [guarded, rest, 'Niacinamide joins the mornings.'],
        [guarded, rest, 'Wear sunscreen under cloud too, and beside a sunny window.'],
        [guarded, rest, 'Try your brightener on a patch under the jaw, and watch it for three days.'],
        [guarded, rest, 'A hat and some shade cover what sunscreen misses.'],
        [guarded, rest, 'Seven mornings of sunscreen? If you missed some, keep it beside your toothbrush.'],
      ],
    },
    {
      title: 'Brighten',
      aim: 'A brightener every other night, then nightly.',
      days: [
        [guarded, brightener, 'The first night of your brightener, if the patch stayed calm.'],
        [guarded, rest, 'A night off, to see how your skin took it.'],
        [guarded, brightener, 'Cover the area, not each dot, so that it fades evenly.'],
        [guarded, rest, 'Do not pick at spots. Each one that you pick can leave a new mark.'],
        [guarded, brightener, 'If it has not stung so far, it can be nightly from here.'],
        [guarded, brightener, 'Skip lemon juice and scrubs. What irritates can darken.'],
        [guarded, brightener, 'If you have azelaic acid, try it on a patch under the jaw tonight.'],
      ],
    },
    {
      title: 'Alternate',
      aim: 'Azelaic acid, if you have it, takes two of the nights.',
      days: [
        [guarded, brightener, 'Halfway. No change in the marks is what to expect by now.'],
        [guarded, brightener, 'Look at the patch. If it is red or itchy, go on without azelaic acid.'],
        [
          guarded,
          azelaic,
          'Azelaic acid, if you have it, may prickle for some minutes. Rinse it off if it burns.',
        ],
        [guarded, brightener, 'Out for long today? Put sunscreen on again every two hours.'],
        [
          guarded,
          brightener,
          'If irritation reaches 3 in your check-in, take two nights of moisturiser alone.',
        ],
        [guarded, azelaic, 'If azelaic acid prickled, put your moisturiser on first tonight.'],
        [guarded, brightener, 'Nothing new is added from here.'],
      ],
    },
    {
      title: 'Keep going',
      aim: 'A week that you can repeat for months.',
      days: [
        [guarded, brightener, 'This is the week to repeat afterwards. Notice which steps feel like a chore.'],
        [guarded, azelaic, 'A thin layer is enough. More only crumbles under moisturiser.'],
        [guarded, brightener, 'Check how much sunscreen is left, and replace it before it runs out.'],
        [guarded, azelaic, 'Fewer new breakouts means fewer new marks. Your history shows the trend.'],
        [guarded, brightener, 'A stronger product is no short cut, if it irritates.'],
        [guarded, azelaic, 'Take the photo again, in the same light.'],
        [
          guarded,
          brightener,
          'Keep this up for three months before you judge it. If nothing has moved by then, ask a dermatologist.',
        ],
      ],
    },
  ],
});
