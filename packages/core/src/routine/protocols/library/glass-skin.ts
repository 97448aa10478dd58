import { defineProtocol } from './define';
import {
  acidNight,
  evening,
  HYDRATE,
  morning,
  NIACINAMIDE,
  RETINOID_CAUTION,
  retinoidNight,
  STOP_CAUTION,
} from './sittings';

const dewy = morning(HYDRATE);
const full = morning({ ...HYDRATE, ...NIACINAMIDE });
const rest = evening(HYDRATE);

export const glassSkin = defineProtocol({
  id: 'glass-skin',
  title: 'Glass Skin Protocol',
  premium: true,
  tagline: 'Four weeks of hydration and smoothing',
  summary:
    'Skin shines when its surface is smooth and holds water. This protocol works on both, and brings in one active at a time, so that you always know which one your skin is answering.',
  goals: ['texture', 'hydration', 'lines'],
  expect:
    'Hydration comes first, and a smoother feel may follow the acid nights. Pores and some texture are normal and will stay. Trials of retinol ran for 8 to 24 weeks, so this month only starts that work.',
  evidence:
    'Each active was tested on its own: 0.1% hyaluronic acid for hydration, 2–4% niacinamide for oil and tone, 5% glycolic acid for texture and 0.1% retinol for lines. We know of no trial of them in this order, and “glass skin” is a look, not a measurement.',
  studied: ['hyaluronic-acid', 'niacinamide', 'glycolic-acid', 'retinol'],
  caution: `${RETINOID_CAUTION} ${STOP_CAUTION}`,
  optional: ['niacinamide'],
  phases: [
    {
      title: 'Hydrate',
      aim: 'No acid and no retinoid. Get skin comfortable, and make sunscreen a habit.',
      days: [
        [dewy, rest, 'Take a photo by a window, with a bare face. You will take the same one on day 28.'],
        [dewy, rest, 'Put the serum on while your skin is damp, and the moisturiser on before it dries.'],
        [dewy, rest, 'Tight after washing? Use cooler water, and only a rinse in the morning.'],
        [full, rest, 'Niacinamide, if you have it, joins the mornings. Change nothing else.'],
        [full, rest, 'Try your acid on a patch under the jaw tonight, and watch it for three days.'],
        [full, rest, 'If layers roll into crumbs, use less of each and wait a minute between them.'],
        [
          full,
          rest,
          'Go on only if your skin is comfortable and the patch is calm. If not, start this week again.',
        ],
      ],
    },
    {
      title: 'Smooth',
      aim: 'An acid on two nights, with two or more nights of rest after each.',
      days: [
        [full, acidNight, 'Your first acid night. A short tingle is common. If it burns, rinse it off.'],
        [full, rest, 'Acids make skin more sensitive to the sun, so be generous with sunscreen.'],
        [full, rest, 'No scrubs, brushes or rough cloths: the acid is all the exfoliation you need.'],
        [full, acidNight, 'The second acid night. Skip it if anything is still pink or stings.'],
        [full, rest, 'Try your retinoid on a patch under the jaw tonight, and watch it for three days.'],
        [full, rest, 'Shiny but tight is a sign of too much exfoliation. If so, drop the next acid night.'],
        [full, rest, 'Halfway. Look over your check-ins: go on if irritation has stayed at 2 or under.'],
      ],
    },
    {
      title: 'Renew',
      aim: 'A retinoid on two nights. The acid drops to one, to make room for it.',
      days: [
        [
          full,
          retinoidNight,
          'Your first retinoid night. Wait until your face is quite dry, and use less than you think.',
        ],
        [
          full,
          rest,
          'Dryness from a retinoid can take a few days to show, so a calm morning is no reason to add more.',
        ],
        [
          full,
          rest,
          'Dab some moisturiser at the corners of your nose and mouth, where flaking tends to start.',
        ],
        [
          full,
          retinoidNight,
          'The second retinoid night. If you flaked, put moisturiser on before it as well as after.',
        ],
        [full, rest, 'Leave any flakes alone. Moisturiser flattens them, and picking leaves marks.'],
        [full, acidNight, 'The week’s one acid night. Skip it if you are peeling.'],
        [full, rest, 'Everything is in now. From here on, nothing new is added.'],
      ],
    },
    {
      title: 'Hold',
      aim: 'The same week again. This is the rhythm to keep afterwards.',
      days: [
        [full, retinoidNight, 'The same pea-sized amount. More would add irritation sooner than results.'],
        [full, rest, 'Out for long today? Put sunscreen on again every two hours.'],
        [full, rest, 'For extra dew, press a second thin layer of moisturiser onto your cheekbones.'],
        [
          full,
          retinoidNight,
          'The last retinoid night of the protocol. Note in your check-in how it compares with the first.',
        ],
        [full, rest, 'Think about what you would keep. A step that you often skip can go.'],
        [full, acidNight, 'The last acid night. Once a week is enough to go on with.'],
        [
          full,
          rest,
          'Take the photo again, by the same window. If your skin is calm, titration can add retinoid nights from here.',
        ],
      ],
    },
  ],
});
