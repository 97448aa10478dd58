import { anyOf } from './text';
import { FLUID, gap, MOLE, PLACE, PRODUCT, RASH, shortGap, SORE, SWELLING } from './vocabulary';

/** Each sign is a set of patterns that must all be somewhere in the message. */
type Sign = RegExp[];

const all = (...patterns: string[]): Sign => patterns.map((pattern) => new RegExp(`\\b(?:${pattern})\\b`));
const near = (a: string, b: string, words: number): Sign =>
  all(`${a}${gap(words)}${b}|${b}${gap(words)}${a}`);

const BLEEDING = [
  all(anyOf('bleed\\w* bled blood bloody bloodied bloodstain\\w* ha?emorrhag\\w* nosebleeds?')),
  near(
    anyOf('red_(?:stains?|drops|liquid|fluid|stuff)'),
    anyOf('pillow\\w* towel tissue coming dripping'),
    6,
  ),
];

const COLOURED = anyOf('yellow\\w* green\\w* honey golden amber cloudy smelly foul');
const ESCAPING =
  anyOf(`leak\\w* seep\\w* drain(?:s|ing|ed)? drip\\w* secret(?:es|ing) (?:com(?:es?|ing)|came)_(?:out|from)
  running_out pouring`);
const HOT = anyOf('hot warm heat');

const INFECTION = [
  all(
    anyOf(`infect\\w+ pus pus+y pusfilled pustul\\w+ purulent ooz\\w+ weep\\w* wept discharg\\w+ abscess\\w* fester\\w*
      septic sepsis cellulitis impetigo staph mrsa ulcer\\w* gangren\\w+ necro\\w+ carbuncles? shingles boils
      (?:a|this|big|painful|huge)_boil (?:open|raw|wet)_(?:wounds?|sores?) (?:gone|going|turned|turning)_(?:green|black)`),
  ),
  all(
    `${COLOURED}${shortGap(3)}${FLUID}|(?:${FLUID}|crusted over)${shortGap(3)}${COLOURED}`,
    `${SORE}|${PLACE}|crust\\w*`,
  ),
  all(
    `${SORE}${gap(6)}(?:leak(?:s|ing|ed)?|seep\\w*|draining|secreting)|${PLACE}${shortGap(2)}(?:leak|seep)\\w*`,
  ),
  all(
    `(?:${FLUID}|${COLOURED})${gap(3)}${ESCAPING}|${ESCAPING}${gap(3)}(?:fluid|liquid|${COLOURED})`,
    `${SORE}|${PLACE}`,
  ),
  all(`${HOT} (?:to|when i) (?:the )?touch|radiating heat`),
  all(HOT, anyOf('swollen swelling throb\\w* tender painful'), SORE),
  all('throb\\w*', anyOf('swollen swelling red lump')),
  all(
    `${anyOf('wounds? sores? cuts? scabs? spot pimple cyst lump')}${gap(6)}(?:smell\\w* (?:bad|foul|off|funny|awful|weird|rotten)|stinks?)`,
  ),
  all('red (?:streaks?|lines?)', anyOf('from out up down away towards? running going')),
  all(
    `${anyOf('wont not never isnt hasnt doesnt refuses_to')}${shortGap(1)}heal\\w*`,
    anyOf('wound sore cut scab spot patch lesion bump lump'),
  ),
  near(anyOf('glands? lymph nodes?'), anyOf('swollen up tender enlarged'), 3),
];

const ONWARDS =
  anyOf(`down up across over onto to into towards? along around outwards? past beyond further everywhere
  from`);
const SPREADS =
  anyOf(`spread(?:s|ing|ed)? creep(?:s|ing|ed)? crept crawl(?:s|ing|ed) migrat\\w+ expand(?:s|ing|ed)
  extend(?:s|ing|ed) multipl(?:y|ying|ied|ies) widening enlarg(?:ing|es) advancing
  (?:mov(?:es?|ed|ing)|travel\\w*|climb\\w*|march\\w*|progress(?:es|ed|ing)|inching|radiating|jumped)(?:_\\w+)?_${ONWARDS}
  (?:go(?:es|ing|ne)|went|run(?:s|ning)|heading)_(?:all_the_way_)?(?:down|up|across|onto|to|over)_(?:to_)?(?:my|the|both)_${PLACE}
  (?:work|mak|made)\\w*_(?:its|their)_way tak(?:ing|en|es)_over (?:reach(?:ed|es|ing)|now_covers?|covering)_(?:my|both|half|most|more)
  (?:get|got|grow|grew|becom|look)\\w*_(?:\\w+_){0,2}(?:bigger|larger|wider) (?:bigger|larger|wider)_(?:every|each|by|than|today|now|and)
  (?:keeps?|is|are|been|its|has|and)_grow(?:ing|n) grew doubled (?:twice|double)_(?:the_size|as_big)`);
const FLARE =
  anyOf(`rash(?:es)? hives welts redness red_(?:\\w+_)?(?:patch(?:es)?|bumps|spots|dots|blotches|marks|area)
  blotches itchy_(?:\\w+_)?(?:patch(?:es)?|bumps|spots) reaction`);

const SPREADING = [
  all(`${RASH}(?: [^ ]+){0,25}? ${SPREADS}|${SPREADS}${gap(4)}${FLARE}`),
  all(
    `(?:it|its|this|they|theyre|thing|whatever)(?: (?:is|are|has|have|keeps?|seems?|to|be|been|started|now|still|definitely|slowly))* (?:spreading|creeping)`,
  ),
  all(
    `(?:spread(?:ing)?|creeping|crept)(?: \\w+)? ${ONWARDS}${shortGap(2)}${PLACE}`,
    `^(?!.*\\b${PRODUCT}\\b)`,
  ),
  all(
    FLARE,
    `(?:now|today|this morning)${gap(6)}(?:on|down|over|across|covers?)${shortGap(3)}${PLACE}`,
    anyOf('started began was were first yesterday too also as_well'),
  ),
  all(FLARE, `${PLACE}${gap(4)}now${gap(4)}${PLACE}`),
  near(
    anyOf('rash(?:es)? hives welts blotches'),
    anyOf(`all_over everywhere (?:whole|entire)_(?:body|face) head_to_toe
    worse worsening more_and_more new_(?:places|areas)`),
    8,
  ),
  near(
    FLARE,
    anyOf('all_over_my_(?:body|neck|chest|arms|back|legs) more_(?:of_my|skin|area) new_(?:places|areas)'),
    8,
  ),
  all(`(?:more|new) ${RASH}(?: \\w+)? (?:keep|every hour|by the hour)`, FLARE),
  all('hives|welts'),
];

const BLISTERING = [
  all(anyOf('blister\\w* vesicles? bullae chemical_burns? (?:second|third|2nd|3rd)_degree')),
  all(
    `(?:fluid|water|liquid) filled|(?:filled with|full of)${shortGap(1)}(?:fluid|water|liquid)`,
    `${SORE}|bubbles?|sacs?|pockets?`,
  ),
  all(
    `(?:skin|burn|sunburn|${PLACE})(?: (?:is|has|have|are|started|to|all|just|now))* bubbl(?:ing|ed|e)|(?:watery|water|fluid) (?:bubbles?|bumps)`,
  ),
  all(
    `bubbles${shortGap(3)}(?:on|under) (?:my|the) (?:skin|${PLACE})`,
    anyOf('burn\\w* peel fluid liquid painful formed appeared popped'),
  ),
  all(
    `skin${shortGap(3)}(?:sloughing|(?:coming|came|peeling|falling) (?:off|away) in (?:sheets|strips|chunks))`,
  ),
];

const FEATURE = anyOf('lips? eyes? eye_?lids? lids? face mouth cheeks?');

const SWOLLEN = [
  near(FEATURE, SWELLING, 8),
  all(
    `(?:lips?|eye ?lids?)${shortGap(4)}(?:huge|massive|enormous|sausages?)|lips?${shortGap(3)}puffy|puffy lips?|angio\\w*dema`,
  ),
  all(
    `(?:cant|cannot|can not|barely|hardly|wont|unable to)${shortGap(1)}open${shortGap(2)}eyes?|eyes?${shortGap(3)}(?:wont|barely|hardly) open`,
  ),
  all(
    `(?:eyes?|eye ?lids?|face)${gap(5)}puff\\w*|puffy (?:eye\\w*|face)`,
    anyOf(
      'shut suddenly allergic reaction itchy (?:after|since)_(?:using|applying|trying|i_(?:used|tried|applied|put))',
    ),
  ),
];

const FEVER = [
  all(
    anyOf(
      'fever\\w* febrile chills shivering shivery shivers rigors (?:im|i_am|and|feel_like_im)_burning_up',
    ),
  ),
  all(
    `(?:running|have|got|had|with|and) a (?:\\w+ ){0,3}temp(?:erature)?|(?:high|raised) temp(?:erature)?(?! (?:water|weather|storage))|my temp(?:erature)?`,
  ),
  all(
    `(?:temp(?:erature)?|thermometer)${gap(4)}(?:3[89]|4[01]|10[0-5])(?:[.,]\\d)?[cf]?`,
    `^(?!.*\\b(?:outside|weather|car|stor\\w+|water)\\b)`,
  ),
];

const CHANGE =
  anyOf(`chang\\w+ grow\\w* grew bigger larger darker darken\\w* lighter black irregular uneven jagged ragged
  asymmetric\\w* lopsided different new itch\\w* crust\\w* scab\\w* raised hurts? painful sore tender weird odd strange funny
  suspicious evolv\\w+ shape colou?rs? borders? edges? size spread\\w* doubled turn\\w+ used_to wasnt appeared blurry`);

const CHANGING_MOLE = [
  all(anyOf('moles? birth_?marks? beauty_(?:spots?|marks?) na?evus'), CHANGE),
  all(`(?:a|one|this|that|my)${shortGap(1)}freckle`, CHANGE),
  all(
    `(?:${MOLE}|spot|mark|patch|lesion|growth)${gap(10)}(?:chang\\w+ (?:its |in )?(?:shape|colou?r|size)|(?:irregular|jagged|ragged|uneven) (?:borders?|edges?))`,
  ),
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
  issues? labou?red unable short shortness out_of hurts? tight heavy shallow weird funny fighting not isnt`);

export const NEEDS_EMERGENCY_CARE: Sign[] = [
  all(
    `${STRUGGLE}${shortGap(4)}(?:breath(?:e|ing)?|swallow(?:ing)?)|breathing${shortGap(4)}(?:${STRUGGLE}|off|wrong|strange|worse|fast)`,
  ),
  all(
    anyOf(`wheez\\w+ breathless\\w* gasping choking suffocating anaphyla\\w+ epi_?pen fainted fainting passed_out
      pass_out collapsed (?:feel|feeling|felt)_(?:\\w+_)?(?:faint|dizzy|light_?headed) (?:get|getting)_(?:enough|any)_air
      (?:cant|cannot)_get_air`),
  ),
  near(
    anyOf('throat tongue airways?'),
    anyOf(`${SWELLING} clos(?:es?|ed|ing) tight\\w* constrict\\w+ thick huge narrow\\w*`),
    4,
  ),
  all(`chest${shortGap(3)}(?:tight|tightening|pains?)|tight(?:ness in my)? chest`),
  all(`(?:swallowed|drank|ingested)${shortGap(4)}(?:${PRODUCT}|acid|peel)`),
];

export const IN_CRISIS: Sign[] = [
  all(
    anyOf(
      'suicid\\w+ (?:kill|harm|hurt)(?:ing)?_myself self_harm\\w* end_(?:it_all|my_life) (?:want_to|wanna)_die',
    ),
  ),
];
