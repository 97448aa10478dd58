import { gap, near, shortGap, without, type Sign } from '../patterns';
import { anyOf } from '../text';
import { FLUID, MAKEUP, PACK, PLACE, PRODUCT, SORE } from './vocabulary';

const ON_SKIN = `${SORE}|${PLACE}`;
const WOUND = anyOf(
  'wounds? sores? cuts? scabs? spot pimple zit cyst lump bump patch lesion rash burn area piercing graze',
);
const BROKEN = anyOf('split splitting cracked cracking broken? breaking burst torn ripped');

const WATER = anyOf('fluid water liquid');
const DRESSING = anyOf(
  'pillow\\w* cotton_(?:pad|wool|bud) sheets towels? tissues? flannel (?:loo|toilet|kitchen)_(?:roll|paper) gauze bandage plasters? band_?aids? dressing',
);

export const BLEEDING: Sign[] = [
  [
    anyOf(
      'bleed\\w* bled blood bloody bloodied bloodstain\\w* ha?emorr?h?ag\\w* nosebleeds? clot(?:s|ting)? gushing (?:a|steady|slow)_trickle(?!_of_(?:sweat|water|oil)) claret(?!_(?:lip|shade|colou?r))',
    ),
  ],
  // "The tissue comes away red"
  [
    'red',
    DRESSING,
    anyOf(
      `stain\\w* soak\\w* dab\\w* (?:comes?|came)_away drops spotting smears? red_(?:\\w+_)?(?:on|all_over)_(?:my|the)_${DRESSING}`,
    ),
    without(MAKEUP),
  ],
  [
    anyOf('picked(?!_(?:up|a_new|out)) nicked cut(?!_(?:out|down|back)) scratched popped(?!_in) squeezed'),
    anyOf(
      `(?:wont|hasnt|not|doesnt|didnt)_stop\\w*(?!_\\w+ing) still_going (?:through|soaked)_(?:\\w+_){0,2}${DRESSING}`,
    ),
  ],
  ['(?:rust\\w*|crimson|scarlet) (?:\\w+ )?(?:stains?|smears?|marks?|drops?)', DRESSING, without(PRODUCT)],
  ['(?:beads?|drops?|trickle|specks?) of red|dried red|red (?:smudges|drops|droplets)|runs? red'],
  ['red beads', 'scrubbed|scratched|picked|shaved|squeezed'],
  [near('spotting', 'raw|cracked|split|scab|cut|picked|scratched|nicked', 6)],
  [
    `(?:skin|${PLACE})(?: on my \\w+)? (?:is|has|was) (?:all )?(?:open|broken(?! out| me)|torn|split)`,
    anyOf('wet damp moist raw juicy sticky'),
  ],
  [
    'plasters?|bandage|dressing|gauze|band ?aids?',
    anyOf('(?:com\\w+|soak\\w+|seep\\w+)_through wet yellow\\w* green\\w*'),
  ],
  ['(?:chang|replac)\\w+ (?:the|my) (?:plaster|bandage|dressing|gauze)'],
  ['tastes? (?:of |like )?(?:iron|metal)', BROKEN],
  [
    `${DRESSING}${shortGap(3)}(?:stuck|sticks|sticking|glued)|(?:stuck|sticks|sticking|wetting|soak\\w+)${shortGap(2)}${DRESSING}`,
    WOUND,
  ],
  [near('red(?: (?:drops|liquid|fluid|stuff))?', anyOf('dripping trickling leaking'), 1)],
  [near('red (?:drops|liquid|fluid|stuff)', anyOf('coming running'), 4)],
  [`${BROKEN} open|open cracks|keeps? (?:re ?opening|opening up)`, ON_SKIN],
];

const COLOURED = anyOf('yellow\\w* green\\w* honey golden amber cloudy milky smelly foul');
const ESCAPING =
  anyOf(`leak\\w* seep\\w* drain(?:s|ing|ed)? drip\\w* dribbl\\w+ secret(?:es|ing) (?:com(?:es?|ing)|came)_(?:out|from)
  running_out pouring releasing producing giving_off`);
const SMELLS = anyOf('smell\\w* stinks? stench odou?r');
const OF_A_PACK = `(?:of|from|on|in|round|around) (?:the|my|this) (?:${PRODUCT}|lid|pores)|(?:bottle|tube|pump|jar) (?:is|has)`;

export const INFECTION: Sign[] = [
  [
    anyOf(`infect\\w+ pus+(?:y|ing)? pusfilled pustul\\w+ purulent ooz\\w+ weep\\w* discharg\\w+ abscess\\w* fester\\w* exud\\w+
      suppurat\\w+ serous wounds? sores (?:gone|gotten)_(?:manky|nasty) septic sepsis cellulitis impetigo staph mrsa ulcer\\w* gangren\\w+ necro\\w+ carbuncles? shingles boils
      (?:a|this|my|big|painful|huge)_boil boil_on (?:open|raw|wet)_(?:sore|graze|cuts?) (?:cyst|lump)_(?:\\w+_)?(?:burst|ruptured|exploded)
      (?:bacteria|germs)_(?:\\w+_)?got(?:ten)?_in(?:to)?`),
  ],
  // What comes out of it
  [`(?:re)?fill(?:s|ing|ed)? (?:up )?with (?:\\w+ )?(?:yellow|green|${WATER})`, without(`${PRODUCT}|pores`)],
  [
    `(?:a|the|this|my) sore(?! (?:spot|pimple|zit|skin|face|${PLACE}|bit|patch))`,
    anyOf('deep\\w* smell\\w* sticky wet open bigger'),
  ],
  [`(?:whats|what is|stuff|something) (?:coming|leaking|running) out of my ${PLACE}`],
  [
    `${COLOURED} (?:marks?|stains?|patch(?:es)?) on (?:my|the) ${DRESSING}`,
    without(`${PRODUCT}|tan|vitamin`),
  ],
  [COLOURED, 'crust', 'sore|painful|hurts', without(`${OF_A_PACK}|${PACK}`)],
  ['crusty|gunky', `hot|painful|throb\\w*|${SMELLS}`, without(OF_A_PACK)],
  [near('crusty|scabby', 'wet|sticky|runny', 2), without(`${OF_A_PACK}|${PACK}`)],
  ['crust(?:ing|ed)', without(OF_A_PACK)],
  [
    `${COLOURED}${shortGap(3)}${FLUID}|${FLUID}${shortGap(3)}${COLOURED}`,
    `${ON_SKIN}|crust\\w*|it|out`,
    without(`${OF_A_PACK}|${PRODUCT} is an?`),
  ],
  [
    `(?:${FLUID}|${COLOURED})${gap(4)}${ESCAPING}|${ESCAPING}${gap(3)}(?:${FLUID}|${COLOURED})`,
    without(OF_A_PACK),
  ],
  [
    `${COLOURED} water|(?:water|wet) (?:is |keeps )?(?:com(?:es|ing)|leaking) (?:out|from)`,
    SORE,
    without('tap|shower'),
  ],
  [`${PLACE}${gap(6)}(?:is|are|keeps?|started|been) (?:leaking|seeping)`, without(OF_A_PACK)],
  [
    `${SORE}${gap(6)}(?:leak\\w*|seep\\w*|drain(?:s|ing)|secreting|wept)|${PLACE}${shortGap(2)}(?:leak|seep)\\w*`,
  ],
  ['(?:clear|sticky|watery|white|thick) (?:fluid|liquid|goo|gunk)', ON_SKIN, without(`${PRODUCT}|pores`)],
  [near('(?:clear|sticky|watery) (?:fluid|liquid|goo|gunk)', WOUND, 4)],
  [
    `(?:com(?:es|ing)|came|leaking) (?:out of|from) (?:the|my|this|a) ${WOUND}`,
    without(`${PRODUCT}|hairs?|pores`),
  ],
  [`(?:leaking|seeping) (?:on|from|down) my ${PLACE}`, without(`${PRODUCT}|oil\\w*|sweat`)],
  [near('raw', 'sticks|sticking|stuck', 3)],
  [
    `${PLACE}|${WOUND}`,
    '(?:is|stays|feels) (?:always|constantly|still) wet|wet all the time|(?:never|wont) (?:dry|dries) (?:up|out)',
    without(`sweat\\w*|${PRODUCT}`),
  ],
  // How it looks and smells
  [
    `${WOUND}${shortGap(6)}${anyOf('wet moist runny gooey goopy mushy gunky crusty')}(?! (?:skin|face))`,
    without(`apply|put|${MAKEUP}`),
  ],
  [
    `${WOUND}${gap(10)}(?:gone|going|turned|turning|went) (?:all )?(?:green|yellow|black|purple|wet|soggy)`,
    without(`${PRODUCT} (?:has |is )?(?:gone|going|turned|turning|went)`),
  ],
  [near('raw', anyOf('wet sticky moist glisten\\w+ wont_dry'), 6)],
  [
    `${COLOURED} (?:cent(?:er|re)|core|middle|head|top|film|inside)|${COLOURED} (?:in|inside) it`,
    `${WOUND}|hurts|painful`,
  ],
  [`(?:${WOUND}|gunk|goo)(?: (?!${PRODUCT}|treatment)[^ .]+){0,6}? ${SMELLS}`],
  ['red (?:streaks?|lines?)|streaks? of red', anyOf('from out up down away towards? running going coming')],
  [SMELLS, 'press|squeeze|touch', 'sore|painful|hurts|tender'],
  [
    WOUND,
    anyOf('pulse heartbeat heart_beat golf_ball marble grape walnut'),
    without('oil|seed|scrub|extract|shell'),
  ],
  // How it feels
  [
    '(?:hot|warm) (?:to|when i) (?:the )?touch|(?:radiating|giving off) heat',
    without(`${PRODUCT} (?:is|was|feels?) (?:hot|warm)`),
  ],
  [
    `${anyOf('hot warm heat')}(?! (?:cloth|compress|flannel|towel))`,
    anyOf('swollen swelling throb\\w* tender painful puls\\w+ angry hard lump aches aching'),
    `${ON_SKIN}|its|it is`,
    without('shower|bath|weather|water|sauna'),
  ],
  [`skin (?:a?round|near|surrounding)${shortGap(2)}${WOUND}`, anyOf('hard swollen hot painful purple tight')],
  [near('(?:painful|tender|sore)', 'lump (?:under|in|behind) my (?:jaw|neck|ear|armpit)', 3)],
  ['(?:a|the|my|shaving) (?:cut|graze|scratch|nick)', anyOf('puffy angry hot swollen')],
  ['throb\\w*|pulsing', anyOf('swollen swelling red lump hard huge')],
  [`${anyOf('wont not never isnt hasnt doesnt refuses_to')}${shortGap(1)}(?:heal\\w*|close)`, WOUND],
  [
    near(anyOf('glands? lymph nodes?'), anyOf('swollen up tender enlarged'), 3),
    without('oil|sebaceous|sweat'),
  ],
];

const BUBBLES = anyOf('bubbles? sacs? pockets? blebs? domes? balloons? pouch');
const OF_FOAM = 'foam\\w*|cleanser|mask|lather';

export const BLISTERING: Sign[] = [
  [anyOf('blister\\w* vesicles? bullae chemical(?:ly)?_burn\\w* (?:second|third|2nd|3rd)_degree')],
  [
    `${WATER} filled|(?:filled with|full of)${shortGap(1)}${WATER}|${WATER} (?:in|inside) (?:them|it)`,
    `${SORE}|${BUBBLES}|raised|things|bits`,
  ],
  [
    `(?:skin|burn|sunburn|${PLACE})(?: ${anyOf('is has have are started to all just now \\w+ly')})* bubbl(?:ing|ed|e)`,
  ],
  [
    `(?:watery|water|fluid|liquid|clear) (?:little |tiny |small )?(?:${BUBBLES}|bumps?)|(?:${BUBBLES}|bumps) (?:with|of) (?:clear )?${WATER}`,
  ],
  [
    `skin${shortGap(2)}(?:came|come|coming|ripped|tore|torn) (?:off|away)`,
    anyOf('wet raw burn\\w* underneath layer'),
  ],
  [
    `${BUBBLES}${shortGap(4)}(?:on|under|around|along) (?:my|the) (?:skin|${PLACE})|${PLACE} (?:has|have)${shortGap(2)}${BUBBLES}`,
    without(OF_FOAM),
  ],
  [
    BUBBLES,
    anyOf(
      'burn burnt burned sunburn formed appeared popped burst raw lifted came_up come_up wrap squishy peel',
    ),
    without(OF_FOAM),
  ],
  ['(?:watery|(?:fluid|water|liquid) filled) (?:spots|pimples|lumps)'],
  [`bumps?${shortGap(3)}like (?:dew|water|rain) ?drop\\w*`],
  [
    `(?:clear|watery|see through) (?:\\w+ )?(?:pearls|beads|drops|spots|dots|things)`,
    'burst\\w*|pop|leak\\w*',
    without('pop (?:it|them)|to pop|i pop|in the'),
  ],
  [`${WATER} (?:trapped |\\w+ing )?(?:under(?:neath)?|beneath)`, 'skin', without(PRODUCT)],
  [
    `skin${shortGap(3)}(?:sloughing|(?:coming|came|peeling|falling|lifting) (?:off|away) in (?:\\w+ )?(?:sheets|strips|chunks|layers))`,
  ],
];
