import { gap } from '../patterns';
import { anyOf, whole } from '../text';
import { MAKEUP, PACK, PRODUCT, RASH, SORE } from './vocabulary';

const SWEARING =
  anyOf(`${PRODUCT} \\w+ive \\w+ful \\w+able \\w+ous good great brilliant hell awesome amazing annoying hard
  useless pricey difficult confusing ages minded love hate thing`);
const BREATHES = anyOf(
  'cant cannot can not to needs? is isnt really still able actually doesnt does just feels? like it ever stop from',
);
const WELL = anyOf('easily evenly well nicely smoothly beautifully thin thinly better poorly patchy');

const IDIOMS = anyOf(`
  dragons?_blood blood_(?:oranges?|flow|circulation|pressure|sugar|tests?|work|type|vessels?|stream|supply|moon|boil|bank|donor|donation|facials?|red|cells?|platelets?|thinners?)
  (?:give|gave|giving|donat\\w+)_blood vampire_facials?(?:_\\w+){0,3}_blood
  blood_(?:,_)?sweat (?:in|into|enters?|reach(?:es)?)_(?:the|your)_blood(?!_\\w+ing) bloody_${SWEARING}
  bleeding_(?:edge|obvious|money|cash|expensive) (?:bleed(?:s|ing)?|bled)_(?:(?:me|my_\\w+)_dry|my_(?:bank|wallet|budget))
  (?:wallet|budget|account|heart)(?:_\\w+)?_(?:bleed|weep)\\w* bleed(?:s|ing)?_into_(?:my|the)_(?:morning|night|day)\\w*

  weeping_willow (?:i|im|me)_(?:(?:want_to|could|nearly|almost|just|am|\\w+ly)_)?weep(?:ing)?(?!_(?:from|fluid|clear|yellow)) pus_(?:the|it|my|some)
  ooz\\w+_(?:with_)?(?:luxury|confidence|class|charm|quality|glamour|elegance|style|oil|grease|sweat) green_tea boil(?:s|ed)?_down
  infectious_(?:smile|laugh|enthusiasm|energy) (?:enthusiasm|smile|laugh|energy|hype|excitement|obsession)(?:_[\\w,]+){0,5}_infectious
  tongue_in_cheek whack_a_mole (?:was|been)_weeping_(?:at|over|about) (?:fainted|choked|collapsed|passed_out)_(?:at|when_i_saw)_the_(?:price|cost|bill|total|grade)
  (?:prevent|preventing|avoid|avoiding|never_get)_(?:an_|any_)?infections?
  all_over_the_place sick_(?:of|and_tired) wound_(?:up|down|healing|care|creams?|dressings?) cold_sores (?:is|are)_spread_(?:out|evenly) leak\\w*_oil
  discharged_(?:from|by|me) hot_(?:mess|take|topic|tip)

  (?:hay|cabin|spring|baby|shopping|\\w*beauty|skincare|olympic|football|cup|festival|wedding|holiday)_fever fever_(?:pitch|dream|few)
  (?:room|water)_temperature temperature_controlled (?:hasnt|has_not|havent|never|not)_changed no_changes?
  blister_(?:packs?|packaging|packets?|pods?|plasters?|strips?)
  blistering(?:ly)?_(?:hot|heat|cold|sun|summer|wind|pace|speed|weather|day|fast|reviews?)(?!_${SORE})

  (?<!(?:on|to|over)_my_)(?:skin|pores?|face)_(?:${BREATHES}_)*breath\\w* let(?:ting)?_(?:it|them)_breathe
  (?:bad|morning)_breath (?<!(?:cant|cannot|to)_)tak\\w+_a_(?:deep_)?breath breathing_(?:exercises?|room|space) (?:can|to|if)_(?:i_)?breathe_(?:it_)?in_(?:the_)?(?:spray|mist|powder)
  (?:took|takes?|taken)_my_breath_away breathe_(?:a_sigh|easy|easier) breath_of_fresh_air (?:hold|holding|held|waste|wasting)_my_breath hard_to_swallow_(?:that|the_(?:idea|fact))
  (?:price|cost|pill)(?:_\\w+){0,7}_swallow swallow(?:_\\w+){0,2}_(?:price|cost)

  rash_(?:decisions?|guards?|vests?|purchases?|choices?|move|buy) (?:be|being|too|anything|bit)_rash growing_on_me
  (?:patch|spot)_test\\w* (?:pimple|acne|spot|eye|hydrocolloid)_patch(?:es)? red_(?:light|flags?|wine|carpet|algae)
  (?<!${RASH}_(?:(?!and_)\\w+_)?)spread(?:s|ing)?_(?:\\w+_)?${WELL}
  (?<!${RASH}_)spread(?:ing)?_(?:it|them|this|these|that|some|the|my|a|an|your|out_(?:my|the|your|actives))(?!_(?:${RASH}|to_my)\\b)
  ^(?:does|will|can)(?:_\\w+){1,4}_spread_(?:acne|spots|pimples|breakouts|bacteria)
  (?:easy|easier|hard|harder|difficult|tricky|impossible|thick|way|how|i|you)_(?:to_)?spread
`);

const NEGATED =
  anyOf(`bleeding blood pus oozing weeping infected infection blisters? blistering swelling swollen
  fever spreading rash hives pain painful itching itchy redness`);

const IDIOM = whole(IDIOMS, 'g');

/** "No bleeding or pus", but not "I hope it's not infected". */
const DENIAL = new RegExp(
  `(?<!\\b(?:hope|hoping|sure|know|tell|if|whether|check|think)${gap(4)})` +
    `\\b(?:no|not|isnt|arent|without|never had(?! [^.,]*\\b(?:like|this|so|such|until|till|before))|nothing is|(?:dont|do not) have)(?: (?:any|a|an|signs? of))* ${NEGATED}` +
    `(?:(?: ,)?(?: (?:or|nor))(?: (?:any|a))? ${NEGATED}| , ${NEGATED}(?= (?:, )?(?:or|nor) ))*\\b(?! (?:any ?more|as much|much|now|right now|today))`,
  'g',
);

const LINKING =
  anyOf(`is are was keeps? kept has have had been always just still really also doesnt does wont not
  that which started starts? tends? to from all never kinda looks? seems? got gone`);

const does = (subject: string, verbs: string) => `${subject}(?: ${LINKING})* (?:${verbs})\\w*`;

/** A product that does it, as in "the tube is oozing" and "my lipstick bleeds", and not to anyone. */
const PRODUCT_DOES = whole(
  `(?:${[
    does(PRODUCT, 'spread|ooze|(?<= (?:is|was|keeps) )ooz|seep|leak|creep|migrat|travel|mov|crust'),
    does(`(?:${MAKEUP}|spf|sunscreen|tan)`, 'bleed|bled'),
    does(PACK, 'ooz|weep|swell|swollen|expand'),
  ].join('|')})\\b(?! (?:(?:it|my|the) )?${RASH}| it to)`,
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
