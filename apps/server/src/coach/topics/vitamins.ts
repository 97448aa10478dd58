import type { Card } from './types';
import { GENTLE_USE, RETINOID_USE, VITAMIN_C_USE } from './usage';

const retinoid = { family: 'retinoid', use: RETINOID_USE } as const;

const PRESCRIBED = 'How and when to use it is for your prescriber or pharmacist to say.';
const BY_PRESCRIBER = {
  time: `Retinoids usually go on at night, with sunscreen in the morning. ${PRESCRIBED}`,
  often: PRESCRIBED,
  results: 'Retinoids take months rather than weeks. Your prescriber can say what to expect of yours.',
  apply: PRESCRIBED,
  care: 'Dryness and peeling are common early on, and a plain moisturiser helps. Tell your prescriber or pharmacist if your skin is sore, before you change anything.',
};

/** Retinoids, vitamin C and niacinamide. */
export const VITAMIN_CARDS: Card[] = [
  {
    ...retinoid,
    id: 'retinol',
    title: 'What does retinol do?',
    name: 'retinol',
    names: 'retinols? vit(?:amin)?_a',
    activeIds: 'retinol',
    answer:
      'Retinol is a form of vitamin A, and among the best-studied cosmetic actives: in controlled trials it softened fine lines and evened pigment. It is used at night, it can dry the skin at first, and stronger is not much better.',
  },
  {
    ...retinoid,
    id: 'retinoids',
    title: 'What are retinoids?',
    name: 'a retinoid',
    names: 'retinoids?',
    activeIds:
      'retinol retinal hydroxypinacolone-retinoate retinyl-esters retinyl-retinoate other-retinoids adapalene tretinoin tazarotene',
    answer:
      'Retinoids are the vitamin A family, which speeds skin renewal and softens fine lines. From weaker to stronger they run roughly: retinyl esters, retinol, retinal, then the ones that a doctor prescribes. Use one at a time, at night.',
  },
  {
    ...retinoid,
    id: 'retinal',
    title: 'What is retinal?',
    name: 'retinal',
    names: 'retinal retinaldehyde',
    activeIds: 'retinal',
    answer:
      'Retinal (retinaldehyde) is one step closer than retinol to the form of vitamin A that skin uses, so it works at a lower dose. It improved wrinkles and roughness in an 18-week controlled trial, though it has fewer studies than retinol.',
  },
  {
    ...retinoid,
    id: 'newer-retinoids',
    title: 'Does Granactive Retinoid work?',
    name: 'hydroxypinacolone retinoate',
    names: 'granactive(?:_retinoid)? hpr',
    activeIds: 'hydroxypinacolone-retinoate retinyl-retinoate',
    answer:
      'Hydroxypinacolone retinoate (Granactive Retinoid) keeps well in the bottle, but its claims rest on the maker’s lab work, and only a tenth of the trade blend is the retinoid. Retinyl retinoate, another newer form, has a few small trials from one group.',
  },
  {
    ...retinoid,
    id: 'retinyl-esters',
    title: 'Is retinyl palmitate any good?',
    name: 'retinyl palmitate',
    names: 'retinyl(?:_esters?)? pro_retinol',
    activeIds: 'retinyl-esters',
    answer:
      'Retinyl palmitate and the other esters are the mildest and weakest retinoids. In one study the palmitate needed over twenty times the dose of retinol to get the same response from skin, and many products hold only a trace.',
  },
  {
    id: 'adapalene',
    title: 'What is adapalene?',
    name: 'adapalene',
    names: 'adapalene differin',
    activeIds: 'adapalene',
    family: 'retinoid',
    use: BY_PRESCRIBER,
    answer:
      'Adapalene (Differin) is a retinoid medicine for breakouts, with strong trial evidence. Some countries sell it over the counter and others only on prescription, so ask a pharmacist or doctor whether it suits you, and follow its leaflet.',
  },
  {
    id: 'prescription-retinoids',
    title: 'What is tretinoin?',
    name: 'tretinoin',
    names: 'tretinoin tret retin_a retinoic_acid prescription_retinoids?',
    activeIds: 'tretinoin tazarotene',
    family: 'retinoid',
    use: BY_PRESCRIBER,
    answer:
      'Tretinoin and tazarotene are prescription retinoids: stronger than retinol, better studied and more irritating. Whether one suits you, and how to use it, is for a doctor or dermatologist to decide. I can check what it clashes with on your shelf.',
  },
  {
    id: 'bakuchiol',
    title: 'Does bakuchiol work?',
    name: 'bakuchiol',
    names:
      'bakuchiol (?:natural|plant|bio|phyto)_retinol retinol_alternatives? (?:(?:natural|gentle|gentler)_)?alternatives?_to_retinol',
    activeIds: 'bakuchiol',
    use: GENTLE_USE,
    answer:
      'Bakuchiol is a plant compound, not a retinoid. In one trial of 44 people it matched retinol on wrinkles and pigment with less scaling, but there was no placebo group. It is a fair alternative if retinol is too much for you, on much thinner evidence.',
  },
  {
    id: 'vitamin-c',
    title: 'What does vitamin C do?',
    name: 'vitamin C',
    names: 'vit(?:amin)?_?c (?:l_)?ascorbic(?:_acid)? laa c_serum',
    activeIds: 'l-ascorbic-acid',
    family: 'vitaminC',
    use: VITAMIN_C_USE,
    answer:
      'Vitamin C is an antioxidant that brightens uneven tone and adds to what sunscreen does. The well-studied form is L-ascorbic acid, which needs an acidic formula (under pH 3.5) to get in, and spoils in air and light.',
  },
  {
    id: 'vitamin-c-derivatives',
    title: 'Do vitamin C derivatives work?',
    name: 'a vitamin C derivative',
    names:
      'vit(?:amin)?_?c_derivatives? derivatives?_of_vit(?:amin)?_c ascorbyl thd(?:_ascorbate)? ethyl_ascorbic(?:_acid)?',
    activeIds:
      'ascorbyl-glucoside ethyl-ascorbic-acid sodium-ascorbyl-phosphate magnesium-ascorbyl-phosphate tetrahexyldecyl-ascorbate',
    family: 'vitaminC',
    use: { ...VITAMIN_C_USE, care: GENTLE_USE.care },
    answer:
      'Vitamin C derivatives, such as ascorbyl glucoside and tetrahexyldecyl ascorbate, sting less than pure ascorbic acid and mostly keep better. Their evidence is largely from the lab. Sodium ascorbyl phosphate is the exception, with two trials on breakouts.',
  },
  {
    id: 'niacinamide',
    title: 'What does niacinamide do?',
    name: 'niacinamide',
    names: 'niacinamide nicotinamide (?:vit(?:amin)?_)?b3 niacin',
    activeIds: 'niacinamide',
    use: {
      ...GENTLE_USE,
      care: 'Most skin takes it well. Flushing or stinging comes mostly with very strong serums, which do no more than the milder ones that were tested, so try a weaker one, and stop if it continues.',
    },
    answer:
      'Niacinamide (vitamin B3) evened skin tone and lowered facial oil in controlled trials. It is gentle, suits morning or night, and layers with everything else.',
  },
];
