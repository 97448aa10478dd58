import { gap, without, type Sign } from '../patterns';
import { anyOf } from '../text';
import { PRODUCT } from './vocabulary';

const MOLE = anyOf(`moles? birth_?marks? beauty_(?:spots?|marks?) na?evus lunar freckle one_of_my_freckles
  (?:a|this|new|dark)_growth(?!_factor) growth_on skin_tag warts? (?:age|sun|liver)_spot
  (?:spot|mark|patch)_(?:\\w+_){0,6}(?:since_birth|all_my_life|born_with)`);
const CHANGE =
  anyOf(`chang\\w+ grow\\w* grew bigger larger darker darken\\w* lighter black irregular uneven jagged ragged
  asymmetric\\w* lopsided different new itch\\w* crust\\w* scab\\w* raised hurts? painful sore tender weird odd strange funny
  thick\\w* bumpy lumpy rough flak\\w+ suspicious evolv\\w+ shape colou?rs? borders? edges? size spread\\w* doubled turn\\w+ used_to wasnt appeared blurry
  wider outline smudg\\w+ develop\\w+ now any_?more no_longer (?:not|isnt|arent|doesnt|dont|didnt|never)_(?:\\w+_){0,2}(?:the_same|right|normal|(?:like|how|as)_(?:it|they|before))
  wonky fuzzy lately recently suddenly sticks?_out twice spots_in ring halo worr\\w+`);
const IN_PASSING = anyOf(
  `${PRODUCT} acids? always since_birth same unchanged cover\\w* remov\\w+ shav\\w+ sauce holy`,
);
const MARK = anyOf('spot mark patch dot lesion bump lump speck freckles');
const ODD_SHAPE = anyOf(`chang\\w+_(?:its_|in_)?(?:shape|colou?r|size) multi_?colou?red two_toned
  (?:two|three|several|different|2|3)_(?:different_)?(?:colou?rs|shades) asymmetric\\w* lopsided (?:turn|go|gone|went)\\w*_(?:blue_|bluish_|jet_)?black
  (?:irregular|jagged|ragged|uneven|blurry|wiggly|wavy|wonky|fuzzy|notched|smudged)_(?:borders?|edges?|outline|shape)`);

const GROWS = anyOf('grow\\w* grew bigger larger wider');
const LASTING = anyOf('months never wont keeps weeks');

export const CHANGING_MOLE: Sign[] = [
  [MOLE, CHANGE],
  // Someone who brings up one mole, and not as a place to put a product, is worried about it.
  ['mole|my moles (?:\\w+ )?(?:is|has|looks)', without(IN_PASSING)],
  [`${MARK}${gap(24)}${ODD_SHAPE}`],
  [
    `(?:dark|brown|black) (?:spot|mark|dot|speck)${gap(8)}(?:was|used to be)${gap(12)}now`,
    without('fad\\w+|lighter|smaller|gone'),
  ],
  [
    `(?:a|one|this|new) (?:\\w+ ){0,2}(?:dark|brown|black) (?:spot|mark|dot|patch|speck|lump|bump)${gap(10)}${GROWS}`,
  ],
  [
    `(?:a|one|this) (?:\\w+ )?(?:dark|brown|black) ${MARK}(?! ${PRODUCT})`,
    anyOf('(?:thats|is|its)_new noticed pointed_out'),
    anyOf('uneven odd weird strange raised lumpy bigger'),
  ],
  [
    `(?:the|this|a) (?:\\w+ )?${MARK}${gap(8)}(?:was|used to be) (?:half the size|(?:much |a lot )?smaller|flat)`,
  ],
  // One that never heals
  [`${MARK}${gap(6)}(?:crusts|scabs)`, 'comes back|returns|again', 'months|years?'],
  [
    `${anyOf('(?:a|this|the)_(?:\\w+_)?(?:sore|scab) pearly scabs_(?:over|and) keeps_scabbing')}(?! (?:spot|pimple|zit|skin|face))`,
    LASTING,
  ],
  [
    `(?:dark|brown|black) (?:spot|mark|dot)${gap(10)}${anyOf('chang(?:ed|ing) sticks_out has_a_(?:bump|lump) lumpy bumpy crusty darker raised black different itch\\w* colou?rs')}`,
  ],
];
