import type { Usage } from './types';

export const RETINOID_USE: Usage = {
  time: 'Keep it for the evening rather than the morning. Light breaks retinoids down and they leave skin more sensitive to the sun, so follow with sunscreen the next day.',
  often:
    'Start with two nights a week, well apart, and add a night only after two calm weeks. Every night is not a must: in one trial retinol worked at up to three applications a week.',
  results:
    'Trials of retinoids measured changes in lines and tone after 8 to 24 weeks, so give it three months before you judge. Dryness tends to come well before the benefit.',
  apply:
    'At night, cleanse, let your skin dry, and spread a pea-sized amount over the whole face, away from the eyes and the corners of the nose and mouth. Moisturiser goes on top.',
  care: 'Dryness, peeling and some stinging are common in the first month. If they come, take a few nights off, moisturise, and return less often. Stop if it burns, and see a dermatologist if your skin stays sore.',
};

export const ACID_USE: Usage = {
  time: 'The evening suits it better than the morning, on a night with no retinoid. Wear sunscreen while you use it and for a week after, since exfoliated skin burns more easily.',
  often:
    'Once or twice a week is enough to begin with, and three times is plenty for most faces. If skin turns tight, shiny or sore, that is too often.',
  results:
    'Skin can feel smoother within a week or two. Changes in tone and breakouts took about two to five months in trials.',
  apply:
    'Put a thin layer on clean, dry skin before serums and moisturiser, and keep clear of the eyes and lips. Leave it on, unless the pack says to rinse.',
  care: 'A brief tingle is common. Burning, lasting redness or a tight shine mean too much: rinse it off, rest for a week, and come back less often.',
};

export const GENTLE_USE: Usage = {
  time: 'Morning, night or both. It does not make skin more sensitive to the sun, so use it when you will remember to.',
  often: 'Once or twice a day is fine, and there is no need to build up slowly.',
  results:
    'Studies of ingredients like this usually run for 8 to 12 weeks, so give it that long before you judge.',
  apply:
    'A few drops after cleansing and before moisturiser. If it comes in a cream, it is the moisturiser step.',
  care: 'It seldom irritates. If a product with it stings or reddens your skin, stop using it: the cause may be something else in the formula.',
};

export const HYDRATOR_USE: Usage = {
  ...GENTLE_USE,
  results:
    'Skin often feels more comfortable within days. Studies measured the gains after about one to two months.',
  apply: 'Put it on slightly damp skin after cleansing, and seal a thin serum in with moisturiser.',
};

export const BRIGHTENER_USE: Usage = {
  ...GENTLE_USE,
  time: 'Morning or night. Either way wear sunscreen daily, or the sun darkens marks faster than anything fades them.',
  often: 'Begin once a day, and go to twice if your skin stays comfortable.',
  results:
    'Pigment fades slowly: trials ran for two to six months. Compare monthly photos taken in the same light.',
};

export const VITAMIN_C_USE: Usage = {
  time: 'Most people use it in the morning, under sunscreen, where it adds antioxidant protection. At night it works too.',
  often: 'Once a day is enough. Begin with every other day if it tingles.',
  results: 'Expect a gradual change in tone over three to six months. One controlled study ran for six.',
  apply:
    'A few drops on clean, dry skin, then moisturiser, then sunscreen. Close the bottle tightly and keep it in the dark.',
  care: 'The pure acid has a low pH and can sting. If it does, use it less often, or try a weaker serum or a derivative. Stop if it burns.',
};

export const BLEMISH_USE: Usage = {
  time: 'Morning or night. If you use a retinoid at night, the morning keeps the two apart.',
  often: 'Begin once a day or every other day, and use it more only if your skin does not dry out.',
  results:
    'Trials judged breakouts after 8 to 12 weeks. If three months bring no change, see a dermatologist.',
  apply: 'Spread a thin layer over the whole area that breaks out, after cleansing and before moisturiser.',
  care: 'Dryness, peeling and tingling are common at first. Use it less often and moisturise, and stop if it burns.',
};

export const EXTRA_USE: Usage = {
  ...GENTLE_USE,
  often: 'Once a day, or whenever your skin feels the want of it.',
  results: 'Any comfort comes within days. Do not expect a lasting change from it.',
  apply: 'Thin textures go on before thick ones, and sunscreen always goes last.',
};
