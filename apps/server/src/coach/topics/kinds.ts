import type { Card } from './types';
import { EXTRA_USE, GENTLE_USE, HYDRATOR_USE } from './usage';

/** Kinds of product. */
export const KIND_CARDS: Card[] = [
  {
    id: 'sunscreen',
    title: 'Why does sunscreen matter?',
    name: 'sunscreen',
    names: 'sun_?(?:screens?|blocks?|creams?|lotion|protection) spfs? sun_?tan_lotion uv_(?:rays|protection)',
    category: 'sunscreen',
    family: 'sunscreen',
    answer:
      'Daily sunscreen does more against lines and dark spots than any serum, and it is a must with retinoids and acids. Choose a broad-spectrum SPF 30 or higher that you like enough to wear every morning.',
    skin: {
      oily: 'For oily skin, a fluid or gel sits lighter than a cream.',
      dry: 'For dry skin, a cream sunscreen can double as the morning moisturiser.',
      sensitive: 'For sensitive skin, a fragrance-free one with zinc oxide is the least likely to sting.',
    },
    use: {
      time: 'Every morning, as the last step. At night there is no need for it: wash it off.',
      often: 'Every morning, and again every two hours outdoors or after swimming or sweating.',
      results: 'It protects from the first day. What you gain is the lines and dark spots that do not come.',
      apply:
        'It is the last step of the morning: after moisturiser, before makeup. Use about two finger-lengths for face and neck, and give it a few minutes to set.',
      care: 'If it stings your skin or eyes, try a fragrance-free one with zinc oxide or titanium dioxide, and let it set before you sweat. Change the product rather than go without.',
    },
  },
  {
    id: 'moisturiser',
    title: 'How do I choose a moisturiser?',
    name: 'moisturiser',
    names: 'moisturi[sz]\\w+ (?:face|night|day)_creams? lotions?',
    category: 'moisturiser',
    family: 'moisturiser',
    answer:
      'A moisturiser keeps water in the skin and makes actives easier to bear, and every skin type can use one. Look for glycerin, ceramides or urea, and choose by feel: a gel for oily skin, a cream for dry. One jar can serve day and night.',
    skin: {
      oily: 'Oily skin still needs it, since oil is not water: a light gel is enough.',
      dry: 'For dry skin, take a thick cream and put it on while your face is still damp.',
      combination: 'For combination skin, use a light one all over and more on the cheeks.',
      sensitive: 'For sensitive skin, a short, fragrance-free list is the safest.',
    },
    use: {
      ...HYDRATOR_USE,
      time: 'Morning and night. In the morning it goes under sunscreen, and a rich sunscreen may be enough alone.',
      often: 'Twice a day, and whenever your skin feels tight.',
      apply:
        'A blob the size of a blueberry, after serums and before sunscreen, ideally on slightly damp skin.',
      care: 'When even a plain moisturiser stings, the skin’s barrier is often overworked. Pause your actives for a week and use a fragrance-free cream. See a dermatologist if it goes on.',
    },
  },
  {
    id: 'cleanser',
    title: 'How should I cleanse my face?',
    name: 'cleanser',
    names:
      'cleans(?:ers?|e|es|ing) (?:face|facial)_?wash(?:es)? (?:wash|clean)(?:ing)?_(?:my|your|the)_(?:face|skin) (?<=after_)washing soap',
    category: 'cleanser',
    family: 'cleanser',
    answer:
      'Wash with a gentle cleanser, lukewarm water and your fingertips, then pat dry. Skin should feel comfortable afterwards: a squeaky or tight feeling means that the cleanser or soap is too harsh.',
    skin: {
      oily: 'Oily skin usually likes a gel or foam. Washing more often will not make it less oily.',
      dry: 'For dry skin, choose a cream or milk that does not foam.',
      sensitive: 'For sensitive skin, choose a fragrance-free cream cleanser with no acids or grains.',
    },
    use: {
      time: 'Always cleanse at night, to take off sunscreen and the day. In the morning plain water is enough, unless you wake up oily.',
      often: 'Once or twice a day, and after heavy sweating. More than that tends to dry the skin.',
      results: 'A cleanser only has to clean without stripping, and you can tell that within a week.',
      apply:
        'It is the first step. Massage it over damp skin for about half a minute, rinse with lukewarm water, and pat dry.',
      care: 'If your face is tight, dry or stinging after washing, change to a milder cleanser that does not foam, use cooler water, and moisturise straight away.',
    },
  },
  {
    id: 'toner',
    title: 'Do I need a toner?',
    name: 'toner',
    names: 'toners? essences? (?:face_)?mists?',
    category: 'toner',
    answer:
      'No routine needs a toner, essence or mist. A hydrating one adds a light layer of water, and an acid one is really an exfoliant, to be used only a few nights a week. The ingredient list tells you which you have.',
    use: { ...EXTRA_USE, apply: 'Pat it on straight after cleansing, before serums and moisturiser.' },
  },
  {
    id: 'serum',
    title: 'Do I need a serum?',
    name: 'serum',
    names: 'serums? ampoules?',
    category: 'serum',
    answer:
      'A serum is a light base that carries an active, where a moisturiser mainly holds water in. You need one only for a particular goal, and one or two are plenty. It is as good as the dose of its active, which is what a grade tells you.',
    use: {
      ...GENTLE_USE,
      time: 'That depends on its active: vitamin C suits the morning, retinoids and acids the night, and most others either.',
      often: 'Gentle serums can be used daily. Those with a retinoid or an acid start at twice a week.',
      apply:
        'Use three or four drops, after cleanser and toner and before moisturiser. With two serums, the thinner goes first.',
    },
  },
  {
    id: 'eye-cream',
    title: 'Do I need an eye cream?',
    name: 'eye cream',
    names: 'eye_(?:creams?|serums?|gels?|products?)',
    category: 'eye',
    answer:
      'Most people do not need an eye cream: a gentle, fragrance-free moisturiser does the same job. One earns its place if your face products sting there, or if you want a retinoid made for that thin skin.',
    use: {
      ...GENTLE_USE,
      apply: 'Tap a grain-of-rice amount along the bone under each eye, after serums and before moisturiser.',
    },
  },
  {
    id: 'face-oil',
    title: 'Should I use a face oil?',
    name: 'face oil',
    names:
      '(?:face|facial|rose_?hip|jojoba|argan|marula|coconut|castor|olive)_(?:seed_)?oils? squalane rose_?hip jojoba',
    answer:
      'A face oil softens skin and slows water loss, but adds no water, so it goes with a moisturiser rather than in its place. Squalane and jojoba are light. Coconut oil is heavy, and clogs pores for many people.',
    skin: { oily: 'Oily skin can well do without one.' },
    use: {
      ...EXTRA_USE,
      apply:
        'Press two or three drops over your moisturiser, as the last step at night or before sunscreen by day.',
    },
  },
  {
    id: 'masks',
    title: 'Are face masks worth it?',
    name: 'a mask',
    names: '(?:(?:sheet|clay|face|sleeping|mud)_)?masks? clay charcoal',
    category: 'mask',
    answer:
      'Masks are a treat rather than a need. A sheet mask hydrates for some hours, and a clay mask soaks up oil for about as long. One with acids counts as that night’s exfoliation.',
    use: {
      ...EXTRA_USE,
      often:
        'Once or twice a week is plenty for clay or acids. A plain hydrating mask can be used whenever you like.',
      apply:
        'Use it after cleansing, for the time on the pack, and before clay dries hard. Follow with serum and moisturiser.',
    },
  },
];
