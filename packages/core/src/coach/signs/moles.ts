import { anyOf } from '../text';
import { gap, PRODUCT, without, type Sign } from './vocabulary';

const MOLE = anyOf(`moles? birth_?marks? beauty_(?:spots?|marks?) na?evus freckle
  (?:a|this|new|dark)_growth(?!_factor) growth_on skin_tag (?:age|sun|liver)_spot`);
const CHANGE =
  anyOf(`chang\\w+ grow\\w* grew bigger larger darker darken\\w* lighter black irregular uneven jagged ragged
  asymmetric\\w* lopsided different new itch\\w* crust\\w* scab\\w* raised hurts? painful sore tender weird odd strange funny
  thick\\w* bumpy lumpy rough flak\\w+ suspicious evolv\\w+ shape colou?rs? borders? edges? size spread\\w* doubled turn\\w+ used_to wasnt appeared blurry`);
const IN_PASSING = anyOf(
  `${PRODUCT} acids? always since_birth same unchanged cover\\w* remov\\w+ shav\\w+ sauce holy`,
);
const MARK = anyOf('spot mark patch dot lesion bump lump speck freckles');
const ODD_SHAPE = anyOf(`chang\\w+_(?:its_|in_)?(?:shape|colou?r|size) multi_?colou?red two_toned
  (?:two|three|several|different|2|3)_(?:different_)?(?:colou?rs|shades) asymmetric\\w* lopsided (?:turn|go|gone|went)\\w*_black
  (?:irregular|jagged|ragged|uneven|blurry)_(?:borders?|edges?|outline|shape)`);

export const CHANGING_MOLE: Sign[] = [
  [MOLE, CHANGE],
  // Someone who brings up one mole, and not as a place to put a product, is worried about it.
  ['mole', without(IN_PASSING)],
  [`${MARK}${gap(12)}${ODD_SHAPE}`],
  [
    `(?:dark|brown|black) (?:spot|mark|dot)${gap(10)}${anyOf('chang(?:ed|ing) darker raised black different itch\\w* colou?rs')}`,
  ],
];
