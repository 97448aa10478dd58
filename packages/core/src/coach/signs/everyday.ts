import { anyOf, whole } from '../text';
import { gap, PRODUCT, RASH, SORE } from './vocabulary';

const IDIOMS = anyOf(`
  dragons?_blood blood_(?:oranges?|flow|circulation|pressure|sugar|tests?|work|type|vessels?|stream|supply|moon)
  blood_(?:,_)?sweat (?:in|into|enters?|reach(?:es)?)_(?:the|your)_blood(?!_\\w+ing) blood_boil
  bloody_(?!(?:${SORE}|nose|mess|face|lips?|and|after|when|from|now|again|fluid|discharge|crust|tissue|pillow)\\b)\\w+
  bleeding_(?:edge|obvious|money|cash|expensive) (?:bleed(?:s|ing)?|bled)_(?:me|my_\\w+)_dry
  (?:wallet|budget|account|heart)(?:_\\w+)?_(?:bleed|weep)\\w* bleed(?:s|ing)?_into_(?:my|the)_(?:morning|night|day)\\w*
  weeping_(?:willow|over|with|at|about) (?:i|im|me)_(?:\\w+_)?weep(?:ing)?(?!_(?:from|fluid|clear|yellow))
  ooz\\w+_(?:with_)?(?:luxury|confidence|class|charm|quality|glamour|elegance|style)
  (?:hay|cabin|spring|baby|shopping|\\w*beauty|skincare)_fever fever_(?:pitch|dream|few)
  blister_(?:packs?|packaging|packets?|pods?|plasters?|strips?)
  blistering(?:ly)?_(?:hot|heat|cold|sun|summer|wind|pace|speed|weather|day|fast|reviews?)
  infectious_(?:smile|laugh|enthusiasm|energy) (?:enthusiasm|smile|laugh|energy|hype)(?:_\\w+){0,5}_infectious
  rash_(?:decisions?|guards?|vests?|purchases?|choices?|move|buy) (?:be|being|too|anything|bit)_rash
  (?:price|cost|pill)(?:_\\w+){0,4}_swallow swallow(?:_\\w+){0,2}_(?:price|cost)
  (?:hasnt|has_not|havent|never|not)_changed breath_of_fresh_air (?:hold|holding|waste|wasting)_my_breath
  (?:skin|pores?|face)_(?:(?:cant|cannot|can|not|to|needs?|is|isnt|really|still|able|actually|doesnt|does|just|feels?|like|it|ever|properly|stop|from)_)*breath\\w*
  (?:bad|morning)_breath (?<!(?:cant|cannot|to)_)tak\\w+_a_(?:deep_)?breath breathing_(?:exercises?|room|space) growing_on_me
  (?:patch|spot)_test\\w* (?:pimple|acne|spot|eye|hydrocolloid)_patch(?:es)? red_(?:light|flags?|wine|carpet|algae)
  pus_(?:the|it|my|some) green_tea room_temperature water_temperature boil(?:s|ed)?_down
  spread(?:s|ing)?_(?:\\w+_)?(?:easily|evenly|well|nicely|smoothly|beautifully|thin|thinly|better|poorly|patchy)
  spread(?:ing)?_(?:it|them|this|these|that|some|the|my|a|an|your|out_(?:my|the|your|actives))(?!_(?:${RASH}|to_my)\\b)
  (?:easy|easier|hard|harder|difficult|tricky|impossible|thick|way|how|i|you)_(?:to_)?spread
`);

const NEGATED =
  anyOf(`bleeding blood pus oozing weeping infected infection blisters? blistering swelling swollen
  fever spreading rash hives pain painful itching itchy redness`);

const IDIOM = whole(IDIOMS, 'g');

/** "No bleeding or pus", but not "I hope it's not infected". */
const DENIAL = new RegExp(
  `(?<!\\b(?:hope|hoping|sure|know|tell|if|whether|check|think)${gap(4)})` +
    `\\b(?:no|not|isnt|arent|without|never had|nothing is|(?:dont|do not) have)(?: (?:any|a|an|signs? of))* ${NEGATED}` +
    `(?:(?: ,)?(?: (?:or|nor))(?: (?:any|a))? ${NEGATED}| , ${NEGATED}(?= (?:, )?(?:or|nor) ))*\\b(?! (?:any ?more|as much|much|now|right now|today))`,
  'g',
);

const LINKING =
  anyOf(`is are was keeps? kept has have had been always just still really also doesnt does wont not
  that which started starts? tends? to from all never kinda looks? seems? got gone`);

/** A product that does it, as in "the tube is oozing" and "my lipstick bleeds". */
const PRODUCT_DOES = new RegExp(
  `\\b${PRODUCT}(?: ${LINKING})* (?:spread|bleed|bled|ooz|weep|seep|leak|creep|migrat|travel|mov|swell|swollen|expand|crust)\\w*\\b(?! (?:it|my|the) (?:${RASH}|to)\\b)`,
  'g',
);
const ABOUT_SKIN = new RegExp(
  `\\b(?:${SORE}|after|since|using|used|applied|applying|tried|with|where|under)\\b(?:(?! (?:and|but) )[^.,])*$`,
);

/** Takes out what only sounds like a symptom. It leaves a word in its place, so that the rest keep their distance. */
export const withoutEverydayUses = (text: string): string =>
  text
    .replace(PRODUCT_DOES, (found: string, at: number) =>
      ABOUT_SKIN.test(text.slice(Math.max(0, at - 80), at)) && !found.endsWith('spreads') ? found : 'product',
    )
    .replace(IDIOM, 'x')
    .replace(DENIAL, 'x');
