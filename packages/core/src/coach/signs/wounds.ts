import { anyOf } from '../text';
import { FLUID, gap, MAKEUP, near, PLACE, PRODUCT, shortGap, SORE, without, type Sign } from './vocabulary';

const ON_SKIN = `${SORE}|${PLACE}`;
const WOUND = anyOf('wounds? sores? cuts? scabs? spot pimple zit cyst lump bump patch lesion rash burn area');
const BROKEN = anyOf('split splitting cracked cracking broken? breaking burst torn ripped');

export const BLEEDING: Sign[] = [
  [
    anyOf(
      'bleed\\w* bled blood bloody bloodied bloodstain\\w* ha?emorrhag\\w* nosebleeds? clot(?:s|ting)? gushing',
    ),
  ],
  // "The tissue comes away red"
  [
    'red',
    anyOf('pillow\\w* sheets towel tissues? gauze bandage plaster'),
    anyOf('stain\\w* soak\\w* dab\\w* comes?_away drops'),
  ],
  [near('red(?: (?:drops|liquid|fluid|stuff))?', anyOf('dripping trickling leaking'), 1)],
  [near('red (?:drops|liquid|fluid|stuff)', anyOf('coming running'), 4)],
  [`${BROKEN} open|open cracks|keeps? (?:re ?opening|opening up)`, ON_SKIN],
];

const COLOURED = anyOf('yellow\\w* green\\w* honey golden amber cloudy milky smelly foul');
const ESCAPING =
  anyOf(`leak\\w* seep\\w* drain(?:s|ing|ed)? drip\\w* secret(?:es|ing) (?:com(?:es?|ing)|came)_(?:out|from)
  running_out pouring releasing producing giving_off`);
const SMELLS = anyOf('smell\\w* stinks? stench odou?r');
const OF_A_PACK = `(?:of|from|on|in|round|around) (?:the|my|this) (?:${PRODUCT}|lid|pores)|(?:bottle|tube|pump|jar) (?:is|has)`;

export const INFECTION: Sign[] = [
  [
    anyOf(`infect\\w+ pus+(?:y|ing)? pusfilled pustul\\w+ purulent ooz\\w+ weep\\w* discharg\\w+ abscess\\w* fester\\w* exud\\w+
      septic sepsis cellulitis impetigo staph mrsa ulcer\\w* gangren\\w+ necro\\w+ carbuncles? shingles boils
      (?:a|this|my|big|painful|huge)_boil boil_on (?:open|raw|wet)_(?:wounds?|sores?) (?:cyst|lump)_(?:\\w+_)?(?:burst|ruptured)
      (?:bacteria|germs)_(?:\\w+_)?got(?:ten)?_in(?:to)?`),
  ],
  // What comes out of it
  ['crust(?:ing|ed)', without(OF_A_PACK)],
  [
    `${COLOURED}${shortGap(3)}${FLUID}|${FLUID}${shortGap(3)}${COLOURED}`,
    `${ON_SKIN}|crust\\w*|it|out`,
    without(OF_A_PACK),
  ],
  [
    `(?:${FLUID}|${COLOURED})${gap(4)}${ESCAPING}|${ESCAPING}${gap(3)}(?:${FLUID}|${COLOURED})`,
    without(OF_A_PACK),
  ],
  [`${SORE}${gap(6)}(?:leak\\w*|seep\\w*|draining|secreting|wept)|${PLACE}${shortGap(2)}(?:leak|seep)\\w*`],
  ['(?:clear|sticky|watery|white|thick) (?:fluid|liquid|goo|gunk)', ON_SKIN, without(`${PRODUCT}|pores`)],
  [near('(?:clear|sticky|watery) (?:fluid|liquid|goo|gunk)', WOUND, 4)],
  // How it looks and smells
  [
    `${WOUND}${shortGap(6)}${anyOf('wet moist gooey goopy mushy gunky crusty')}(?! (?:skin|face))`,
    without(`apply|put|${MAKEUP}`),
  ],
  [`${WOUND}${shortGap(4)}(?:gone|going|turned|turning) (?:green|yellow|black|purple)`],
  [near('raw', anyOf('wet sticky moist'), 3)],
  [`${COLOURED} (?:cent(?:er|re)|core|middle|head|top|film|inside)`, `${WOUND}|hurts|painful`],
  [`(?:${WOUND}|gunk|goo)(?: (?!${PRODUCT}|treatment)[^ .]+){0,6}? ${SMELLS}`],
  ['red (?:streaks?|lines?)|streaks? of red', anyOf('from out up down away towards? running going')],
  // How it feels
  [
    '(?:hot|warm) (?:to|when i) (?:the )?touch|(?:radiating|giving off) heat',
    without(`${PRODUCT} (?:is|was|feels?) (?:hot|warm)`),
  ],
  [
    anyOf('hot warm heat'),
    anyOf('swollen swelling throb\\w* tender painful puls\\w+ angry hard lump'),
    `${ON_SKIN}|its|it is`,
    without('shower|bath|weather|water|sauna'),
  ],
  ['throb\\w*|pulsing', anyOf('swollen swelling red lump hard huge')],
  [`${anyOf('wont not never isnt hasnt doesnt refuses_to')}${shortGap(1)}(?:heal\\w*|close)`, WOUND],
  [
    near(anyOf('glands? lymph nodes?'), anyOf('swollen up tender enlarged'), 3),
    without('oil|sebaceous|sweat'),
  ],
];

const BUBBLES = anyOf('bubbles? sacs? pockets? blebs?');
const WATER = anyOf('fluid water liquid');
const OF_FOAM = 'foam\\w*|cleanser|mask|lather';

export const BLISTERING: Sign[] = [
  [anyOf('blister\\w* vesicles? bullae chemical(?:ly)?_burn\\w* (?:second|third|2nd|3rd)_degree')],
  [
    `${WATER} filled|(?:filled with|full of)${shortGap(1)}${WATER}|${WATER} (?:in|inside) (?:them|it)`,
    `${SORE}|${BUBBLES}`,
  ],
  [
    `(?:skin|burn|sunburn|${PLACE})(?: ${anyOf('is has have are started to all just now \\w+ly')})* bubbl(?:ing|ed|e)`,
  ],
  [`(?:watery|water|fluid|clear) (?:${BUBBLES}|bumps)`],
  [`${BUBBLES}${shortGap(4)}(?:on|under|around) (?:my|the) (?:skin|${PLACE})`, without(OF_FOAM)],
  [BUBBLES, 'burn|burnt|burned|sunburn', without(OF_FOAM)],
  [`${WATER} (?:trapped )?(?:under(?:neath)?|beneath)`, 'skin', without(PRODUCT)],
  [
    `skin${shortGap(3)}(?:sloughing|(?:coming|came|peeling|falling|lifting) (?:off|away) in (?:\\w+ )?(?:sheets|strips|chunks|layers))`,
  ],
];
