import { showsAny, without } from '../patterns';
import { anyOf } from '../text';
import { BODY, PLACE, RASH } from './vocabulary';

const TROUBLE = `${RASH}|${anyOf('itches inflamed angry allergic bumpy scabs? cuts? graze scratch nick scrape crack raw')}`;

/** None is a red flag alone. */
const WORRIES = [
  anyOf(`bigger larger wider wide increas\\w+ extend\\w+ enlarg\\w+ doubled? size_of inch(?:es)? cm more_of
    (?:new|more|other|different)_places more_and_more getting_deeper further all_(?:over|down|up) everywhere`),
  `(?:on|to|at|down|up|behind|over|onto|and) (?:my|both|the|her|his) ${BODY}|both ${PLACE}|${PLACE}(?: [^ ]+){2,12}? (?:now|then)(?: [^ ]+){0,6}? ${PLACE}|${PLACE}(?: [^ ]+){1,8}? ${PLACE} (?:now|too|as well)`,
  anyOf(`now(?!_(?:that|what|and_then)) started began overnight suddenly hours? since_(?:this|yesterday|last_night|i_used)
    (?:turned|turning|popping|popped|coming|come|came)_up appear(?:ed|ing) (?:wasnt|werent)_there this_morning by_(?:the_)?(?:evening|morning|lunch)`),
  anyOf(
    'wet damp moist liquid fluid (?<!(?:serum|cream|gel)_(?:is|feels)_)sticky yellow\\w* green(?:ish)? juicy soggy soak\\w+ smell\\w*',
  ),
  anyOf('hot heat roasting boiling on_fire'),
  anyOf('painful pain hurts throb\\w* tender stiff aches? aching agony worse'),
  anyOf('puffed puffy raised bubbles? swollen swelling'),
];
const ENOUGH = 2;

/** An everyday cause, a long-standing complaint, or skin that is on the mend. */
const ORDINARY =
  anyOf(`winter summer weather period gym workout running yoga shower sauna wine sun sunburn\\w* beach shav\\w+ makeup foundation
  years? always usually sometimes old fading faded healing better calmer smaller marks scars? dark_spots blackheads pores
  (?<!(?:red|itchy)_)spots(?!_red) breakouts? acne pimples purg\\w+ x`);

/** One new spot is often sore, raised and sudden. */
const ONE_SPOT = '(?:a|my|this|one) (?:\\w+ )?(?:spot|pimple|zit)';

const isWorrying = (text: string) =>
  showsAny(text, [[TROUBLE, without(ORDINARY)]]) &&
  WORRIES.filter((worry) => showsAny(text, [[worry]])).length >=
    ENOUGH + Number(showsAny(text, [[ONE_SPOT]]));

/**
 * Troubled skin with several worrying things said of it, in words that no one sign foresees. Each sentence is also
 * judged alone, so that small talk beside it does not explain it away.
 */
export const addsUp = (text: string): boolean => [...new Set([text, ...text.split(' . ')])].some(isWorrying);
