import { defineProtocol } from './define';
import { evening, SOOTHE, unwashedMorning } from './sittings';

const rinsed = unwashedMorning();
const plain = evening();
const soothed = evening(SOOTHE);

export const sensitiveMinimal = defineProtocol({
  id: 'sensitive-minimal',
  title: 'Sensitive Minimal',
  premium: false,
  tagline: 'Three products, and a way to test a fourth',
  summary:
    'For skin that reacts to many things, and you cannot tell which. A week on three products gives you a baseline. The second week shows how to test one more against it.',
  goals: ['calm'],
  expect:
    'A short routine that you trust, and check-ins that show what an ordinary day looks like. It cannot identify an allergy: that takes a dermatologist’s patch test.',
  evidence:
    'Panthenol at 1–5% lowered water loss and calmed redness in small trials, and a 1% oatmeal cream did as well as a prescription barrier cream in one. Changing one thing at a time is a method, and we know of no trial of it.',
  studied: ['panthenol', 'colloidal-oatmeal'],
  caution:
    'Keep using whatever was prescribed. Redness that stays, a rash or swelling is for a doctor, and swelling of the lips or eyes is urgent.',
  optional: ['soothing'],
  phases: [
    {
      title: 'Find your baseline',
      aim: 'Cleanser, moisturiser and sunscreen. In the morning, rinse with water alone.',
      days: [
        [
          rinsed,
          plain,
          'Use the three products that you trust most, unscented if you can, and put the rest away.',
        ],
        [rinsed, plain, 'Check in at the same time each day, so that the scores compare.'],
        [rinsed, plain, 'Wash with your fingertips and lukewarm water, and pat dry.'],
        [rinsed, plain, 'Use the check-in’s note for what else may matter: wind, heat, a bad night.'],
        [rinsed, plain, 'Shampoo and perfume reach your face too. Note any that you change.'],
        [rinsed, plain, 'If something stings, note which of the three, and how soon.'],
        [
          rinsed,
          plain,
          'Your usual scores this week are your baseline. Test something new only if they are steady.',
        ],
      ],
    },
    {
      title: 'Test one thing',
      aim: 'A patch for four days, then the whole face. A soothing product is a good first test.',
      days: [
        [rinsed, plain, 'Put a dab of one new, soothing product under your jaw. Mark the side in your note.'],
        [rinsed, plain, 'Dab the same spot again. With any itch or redness, wash it off and stop the test.'],
        [rinsed, plain, 'The same spot again. Some reactions take days to show.'],
        [rinsed, plain, 'One last dab. Compare the two sides in daylight.'],
        [rinsed, soothed, 'If the patch stayed calm, use the product over your whole face tonight.'],
        [rinsed, soothed, 'Compare today’s scores with your baseline. If they rose, leave it out again.'],
        [
          rinsed,
          soothed,
          'Keep it if nothing has changed for the worse. Wait two weeks before you test another.',
        ],
      ],
    },
  ],
});
