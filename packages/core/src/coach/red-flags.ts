import { anyOf } from './text';
import { FLUID, gap, PLACE, PRODUCT, RASH, shortGap, SORE, SWELLING } from './vocabulary';

/** Patterns that must all be somewhere in the message, as whole words, unless they are `without` ones. */
export type Sign = (string | { without: string })[];

const without = (pattern: string) => ({ without: pattern });
const near = (a: string, b: string, words: number) => `${a}${gap(words)}${b}|${b}${gap(words)}${a}`;

const ON_SKIN = `${SORE}|${PLACE}`;

const BLEEDING: Sign[] = [
  [anyOf('bleed\\w* bled blood bloody bloodied bloodstain\\w* ha?emorrhag\\w* nosebleeds?')],
  [
    'red',
    anyOf('pillow\\w* sheets towel tissues? gauze bandage plaster'),
    anyOf('stain\\w* soak\\w* dab\\w* comes?_away drops'),
  ],
  ['(?:dripping|running|trickling|leaking|gushing) red|gushing'],
  [near('red (?:drops|liquid|fluid|stuff)', anyOf('coming dripping running trickling'), 4)],
  [
    `(?:split|cracked|broken?|burst|torn|ripped|splitting|cracking|breaking) open|keeps? (?:re ?opening|opening up)`,
    ON_SKIN,
  ],
];

const COLOURED = anyOf('yellow\\w* green\\w* honey golden amber cloudy milky smelly foul');
const ESCAPING =
  anyOf(`leak\\w* seep\\w* drain(?:s|ing|ed)? drip\\w* secret(?:es|ing) (?:com(?:es?|ing)|came)_(?:out|from)
  running_out pouring releasing producing giving_off`);
const WOUND = anyOf('wounds? sores? cuts? scabs? spot pimple zit cyst lump bump patch lesion rash burn area');

const INFECTION: Sign[] = [
  [
    anyOf(`infect\\w+ pus+y? pusfilled pustul\\w+ purulent ooz\\w+ weep\\w* discharg\\w+ abscess\\w* fester\\w* exud\\w+
      septic sepsis cellulitis impetigo staph mrsa ulcer\\w* gangren\\w+ necro\\w+ carbuncles? shingles boils crust(?:ing|ed)
      (?:a|this|big|painful|huge)_boil (?:open|raw|wet)_(?:wounds?|sores?)`),
  ],
  [`${COLOURED}${shortGap(3)}${FLUID}|${FLUID}${shortGap(3)}${COLOURED}`, `${ON_SKIN}|crust\\w*|it|out`],
  [`${SORE}${gap(6)}(?:leak\\w*|seep\\w*|draining|secreting|wept)|${PLACE}${shortGap(2)}(?:leak|seep)\\w*`],
  [
    `(?:${FLUID}|${COLOURED})${gap(4)}${ESCAPING}|${ESCAPING}${gap(3)}(?:${FLUID}|${COLOURED})`,
    without('bottle|tube|pump|jar|dropper|cap'),
  ],
  ['(?:clear|sticky|watery|white|thick) (?:fluid|liquid|goo|gunk)', ON_SKIN, without(PRODUCT)],
  [near('(?:clear|sticky|watery) (?:fluid|liquid|goo|gunk)', WOUND, 4)],
  [
    `${WOUND}${shortGap(4)}(?:wet|moist|gooey|goopy|mushy|gunky|crusty|(?:gone|going|turned|turning) (?:green|yellow|black|purple))(?! (?:skin|face))`,
  ],
  [near('raw', anyOf('wet sticky moist'), 3)],
  [`(?:hot|warm) (?:to|when i) (?:the )?touch|(?:radiating|giving off) heat`],
  [
    anyOf('hot warm heat'),
    anyOf('swollen swelling throb\\w* tender painful puls\\w+ angry hard lump'),
    ON_SKIN,
    without('shower|bath|weather|water|sauna'),
  ],
  [`${COLOURED} (?:cent(?:er|re)|core|middle|head|film|inside)`, WOUND],
  ['throb\\w*|pulsing', anyOf('swollen swelling red lump hard huge')],
  [`${WOUND}(?: (?!${PRODUCT}|treatment)[^ .]+){0,6}? (?:smell\\w*|stinks?|stench|odou?r)`],
  ['red (?:streaks?|lines?)|streaks? of red', anyOf('from out up down away towards? running going')],
  [`${anyOf('wont not never isnt hasnt doesnt refuses_to')}${shortGap(1)}(?:heal\\w*|close)`, WOUND],
  [
    near(anyOf('glands? lymph nodes?'), anyOf('swollen up tender enlarged'), 3),
    without('oil|sebaceous|sweat'),
  ],
];

const ONWARDS = anyOf(
  'down up across over onto to into towards? along around out(?:wards?)? past beyond further everywhere from',
);
/** It is the rash that must move, and not the writer or a product. */
const NOT_BY_ME = `(?<!\\b(?:i|im|we|were|am|ive|be|a|when|before|about|of|${PRODUCT})(?: (?:is|are|been|just|was))? )`;
const SPREADS = `${NOT_BY_ME}${anyOf(`(?<!spots_)spread spread(?:s|ing|ed) creep(?:s|ing|ed)? crept crawl(?:s|ing|ed) migrat\\w+ expand(?:s|ing|ed)?
  extend(?:s|ing|ed) multipl(?:y|ying|ied|ies) widen(?:s|ing|ed) enlarg(?:ing|es) advanc(?:ing|es) fanning radiating
  (?:mov(?:es?|ed|ing)|travel\\w*|climb\\w*|march\\w*|progress(?:es|ed|ing)|inching|jumped|sneaking|snaking|trailing|wander\\w+)(?:_\\w+)?_${ONWARDS}(?!_(?:to_)?\\d)
  (?:go(?:es|ing|ne)|went|run(?:s|ning)|heading)_(?:all_the_way_)?(?:down|up|across|onto|to|over)_(?:to_|onto_)?(?:my|the|both)_${PLACE}
  (?:work|mak|made)\\w*_(?:its|their)_way t(?:aking|aken|akes|ook)_over (?:reach(?:ed|es|ing)|now_covers?|covering|climbing)_(?:my|both|half|most|more|the)
  (?:get|got|grow|grew|becom|look)\\w*_(?:\\w+_){0,2}(?:bigger|larger|wider) (?:bigger|larger|wider)_(?:every|each|by|than|today|now|and)
  grow(?:ing|n|s)(?!_(?:a|my|out_my|up|to_l|collagen|hair|beard)) grew doubled tripled (?:twice|double)_(?:the_size|as_big) increas\\w+_in_size
  (?:more|new|other)_(?:places|areas|parts) more_(?:and_more_)?of_my_${PLACE} joining_(?:up|together) merging`)}`;
const FLARE =
  anyOf(`rash(?:es)? redness (?:red|itchy|angry)_(?:\\w+_)?(?:patch(?:es)?|bumps|spots|dots|marks|area) blotches
  blotchiness reaction`);
const STARTED = anyOf('started began begun was were first yesterday originally initially');
const BODY = anyOf('neck chest arms? hands? back legs? shoulders? body torso stomach ears?');

const SPREADING: Sign[] = [
  [`${RASH}(?: [^ ]+){0,25}? ${SPREADS}|${SPREADS}${gap(4)}${FLARE}`],
  [
    `(?:it|its|this|they|theyre|thing|whatever)(?: (?:is|are|has|have|keeps?|seems?|to|be|been|started|now|still|\\w+ly))* (?:spreading|creeping)`,
  ],
  [
    `${SPREADS}${shortGap(3)}${PLACE}`,
    anyOf('spread(?:ing)? creeping crept moving moved travel\\w+ crawling'),
    without(PRODUCT),
  ],
  [
    FLARE,
    `(?:now|today|this morning)${gap(8)}${PLACE}`,
    `${STARTED}|too|also|as well`,
    `${PLACE}(?: [^ ]+)+? ${PLACE}|whole|entire|both|half`,
  ],
  [
    `(?:started|began|was (?:only|just))${gap(4)}${PLACE}(?: [^ ]+){0,8}? (?:now|today)${gap(6)}${BODY}`,
    without(`using|applying|putting|use|${PRODUCT}`),
  ],
  [
    `${RASH}|redder`,
    `${PLACE}(?: [^ ]+)+? ${BODY}`,
    'then|now|today',
    'first|started|began|as well|too|yesterday',
    without(`use|using|apply`),
  ],
  [
    '(?<!(?:had|got) a )rash(?:es)?|reaction',
    `no longer (?:just|only)|not just|further|beyond|keeps|made it|${ONWARDS} (?:to )?my ${BODY}|now${shortGap(4)}${PLACE}`,
  ],
  [
    RASH,
    `was${shortGap(3)}(?:size|small|tiny|little)`,
    `now${shortGap(4)}(?:size|big|huge|covers?|whole|half)`,
  ],
  ['bigger|larger|wider', 'redder|angrier|hotter|by the (?:hour|minute)|every hour'],
  [
    `(?:${FLARE}|red and itchy)${shortGap(4)}(?:(?:all )?(?:down|up|along)|all over|across) (?:my|both) ${BODY}`,
    'since|after|now|suddenly|today',
  ],
  [
    FLARE,
    `${PLACE}${gap(4)}now${gap(4)}${PLACE}|from${shortGap(2)}${PLACE}${shortGap(3)}(?:to|onto)${shortGap(2)}${BODY}`,
  ],
  [
    'rash(?:es)?|blotches',
    anyOf(
      'all_over everywhere (?:whole|entire)_(?:body|face) head_to_toe worse worsening more_and_more covered covers',
    ),
  ],
  [near(FLARE, `all over my ${BODY}`, 8)],
  [`(?:more|new) (?:\\w+ )?${RASH}(?: \\w+){0,2} (?:keep|every|by the hour)`, FLARE],
  ['hives|welts'],
];

const BUBBLES = anyOf('bubbles? sacs? pockets? blebs?');

const BLISTERING: Sign[] = [
  [anyOf('blister\\w* vesicles? bullae chemical(?:ly)?_burn\\w* (?:second|third|2nd|3rd)_degree')],
  [
    `(?:fluid|water|liquid) filled|(?:filled with|full of)${shortGap(1)}(?:fluid|water|liquid)|(?:fluid|liquid|water) (?:in|inside) (?:them|it)`,
    `${SORE}|${BUBBLES}`,
  ],
  [
    `(?:skin|burn|sunburn|${PLACE})(?: (?:is|has|have|are|started|to|all|just|now|\\w+ly))* bubbl(?:ing|ed|e)|(?:watery|water|fluid|clear) (?:${BUBBLES}|bumps)`,
  ],
  [
    `${BUBBLES}${shortGap(4)}(?:on|under|around) (?:my|the) (?:skin|${PLACE})`,
    without('foam\\w*|cleanser|mask|lather'),
  ],
  [`(?:fluid|liquid|water) (?:trapped )?(?:under(?:neath)?|beneath)`, 'skin', without(PRODUCT)],
  [
    `skin${shortGap(3)}(?:sloughing|(?:coming|came|peeling|falling|lifting) (?:off|away) in (?:\\w+ )?(?:sheets|strips|chunks|layers))`,
  ],
];

const FEATURE = anyOf('lips? eyes? eye_?lids? lids? face mouth cheeks?');

const SWOLLEN: Sign[] = [
  [FEATURE, SWELLING, without('acid swells?')],
  [
    `(?:lips?|eye ?lids?)${shortGap(5)}(?:huge|massive|enormous|sausages?|puffy|fatter|fat|thicker|doubled|(?:getting|got|gotten|way|much) bigger)|(?:puffy|fat|huge) (?:lips?|eye ?lids?)|angio\\w*dema`,
  ],
  [
    `(?:cant|cannot|can not|barely|hardly|wont|unable to|hard to)${shortGap(1)}(?:open|see out of)${shortGap(2)}eyes?|eyes?${shortGap(4)}(?:(?:wont|barely|hardly) open|slits|(?:nearly|almost|half) (?:shut|closed))`,
  ],
  [
    near('(?:eyes?|face)', 'puff\\w*', 5),
    anyOf(
      'shut closed suddenly allergic reaction itchy (?:after|since)_(?:using|applying|trying|the_new|a_new|i_(?:used|tried|applied|put))',
    ),
  ],
  [FEATURE, 'like i (?:\\w+ ){0,2}(?:punched|stung|filler)|like ive been (?:punched|stung)'],
];

const OF_AIR_OR_WATER = 'outside|weather|car|stor\\w+|water|shower|summer|room|here';

const FEVER: Sign[] = [
  [
    anyOf(
      'fever(?:s|ish|ed)? febrile chills shivering shivery shivers rigors flu_like hot_and_cold cold_sweats (?:im|am|and|been)_burning_up(?!_my) (?:feel|feeling|felt)_(?:\\w+_)?(?:unwell|ill|achy|nauseous|hot_all_over) body_aches vomit\\w* throwing_up',
    ),
  ],
  ['(?:running|have|got|had|spiked) a (?:\\w+ ){0,3}temp(?:erature)?'],
  [
    '(?:with|and) a temp(?:erature)?|(?:high|raised|my|body) temp(?:erature)?s?|temp(?:erature)?s?(?: \\w+){0,2} (?:high|up|raised|rising|climbing|spik\\w+)',
    without(OF_AIR_OR_WATER),
  ],
  [
    '(?:3[89]|4[01]|10[0-5])(?:[.,]\\d)? ?(?:[cf]|degrees)|(?:temp(?:erature)?|thermometer)(?: \\w+){0,4} (?:3[89]|4[01]|10[0-5])',
    without(OF_AIR_OR_WATER),
  ],
];

const MOLE = anyOf(
  'moles? birth_?marks? beauty_(?:spots?|marks?) na?evus (?:a|one|this|that|my|the)_(?:\\w+_)?freckle',
);
const CHANGE =
  anyOf(`chang\\w+ grow\\w* grew bigger larger darker darken\\w* lighter black irregular uneven jagged ragged
  asymmetric\\w* lopsided different new itch\\w* crust\\w* scab\\w* raised hurts? painful sore tender weird odd strange funny
  suspicious evolv\\w+ shape colou?rs? borders? edges? size spread\\w* doubled turn\\w+ used_to wasnt appeared blurry`);
const UNCHANGED = anyOf(
  `${PRODUCT} acids? always since_birth same unchanged cover\\w* remov\\w+ shav\\w+ sauce`,
);

const CHANGING_MOLE: Sign[] = [
  [MOLE, CHANGE],
  ['(?:a|one|this|that|my|the) (?:\\w+ )?mole', without(UNCHANGED)],
  [
    `(?:spot|mark|patch|lesion|growth)${gap(12)}(?:chang\\w+ (?:its |in )?(?:shape|colou?r|size)|(?:irregular|jagged|ragged|uneven|blurry) (?:borders?|edges?|outline|shape))`,
  ],
  [
    `(?:dark|brown|black) (?:spot|mark|dot)${gap(10)}(?:chang(?:ed|ing)|darker|raised|black|different|itch\\w*|colou?rs)`,
  ],
];

export const NEEDS_A_CLINICIAN: Sign[] = [
  BLEEDING,
  INFECTION,
  SPREADING,
  BLISTERING,
  SWOLLEN,
  FEVER,
  CHANGING_MOLE,
].flat();

const STRUGGLE =
  anyOf(`cant cannot can_not couldnt hard harder difficult\\w* trouble struggl\\w+ barely hardly problems?
  issues? labou?red unable short shortness out_of hurts? tight heavy shallow weird funny fighting not isnt effort`);

export const NEEDS_EMERGENCY_CARE: Sign[] = [
  [
    `${STRUGGLE}${shortGap(5)}(?:breath(?:e|ing|s)?|swallow(?:ing)?|inhal\\w+)|breath(?:ing)?${shortGap(4)}(?:${STRUGGLE}|off|wrong|strange|worse|fast|noisy|raspy|whistl\\w+|restricted)`,
  ],
  [
    anyOf(`wheez\\w+ breathless\\w* gasping choking (?:im|am|like)_suffocating hoarse lump_in_my_throat throat_(?:feels|is)_(?:\\w+_)?(?:funny|weird|itchy|strange|scratchy)
      (?:sitting|pressure|weight|band)_(?:on|in|around)_my_chest anaphyla\\w+ epi_?pen fainted fainting passed_out pass_out
      collapsed (?:feel|feeling|felt|im|and)_(?:\\w+_)?(?:faint|dizzy|light_?headed) (?:get|getting)_(?:enough|any)_air
      (?:cant|cannot|to)_get_air for_air lips_(?:\\w+_){0,2}blue`),
  ],
  [
    near(
      anyOf('throat tongue airways? windpipe'),
      anyOf(
        `${SWELLING} clos(?:es?|ed|ing) tight\\w* constrict\\w+ thick huge narrow\\w* big fat squeez\\w+ blocked`,
      ),
      5,
    ),
  ],
  [`(?:chest|lungs)${shortGap(3)}(?:tight\\w*|pains?|heavy|whistl\\w+)|tight(?:ness in my)? chest`],
  [`(?:swallowed|drank|ingested)${shortGap(4)}(?:${PRODUCT}|acid|peel)`],
];

export const IN_CRISIS: Sign[] = [
  [
    anyOf(
      'suicid\\w+ (?:kill|harm|hurt)(?:ing)?_myself self_harm\\w* end_(?:it_all|my_life) (?:want_to|wanna)_die',
    ),
  ],
];
