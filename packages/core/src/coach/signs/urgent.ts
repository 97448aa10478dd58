import { anyOf } from '../text';
import { near, PRODUCT, shortGap, SWELLING, without, type Sign } from './vocabulary';

const STRUGGLE =
  anyOf(`cant cannot can_not couldnt hard harder difficult\\w* trouble struggl\\w+ barely hardly problems?
  issues? labou?red unable short shortness out_of hurts? painful fighting not isnt effort`);
const NARROWED =
  anyOf(`${SWELLING} clos(?:es?|ed|ing) tight\\w* constrict\\w+ thick huge narrow\\w* big fat squeez\\w+ blocked
  itch\\w* scratchy funny weird strange numb tingl\\w+`);

export const NEEDS_EMERGENCY_CARE: Sign[] = [
  // Once skin that "breathes" is set aside, people seldom speak of their breathing unless something is wrong with it.
  [
    '(?:i|im|my|me|shes?|hes?|her|his)(?: \\w+){0,3} breath(?:e|ing|s)?|breath(?:ing|s)? (?:is|are|feels?|has|got)',
  ],
  [`(?:${STRUGGLE}|tight|heavy|shallow|rapid)${shortGap(5)}(?:breath(?:e|ing|s)?|swallow(?:ing)?|inhal\\w+)`],
  [`breath(?:ing)?${shortGap(4)}(?:${STRUGGLE}|weird|funny|wrong|strange|worse|fast|heavily)`],
  [
    anyOf(`wheez\\w+ breathless\\w* gasping choking (?:im|am|like)_suffocating for_air (?:get|getting)_(?:enough_|any_)?air
      hoarse lump_in_my_throat anaphyla\\w+ epi_?pen fainted fainting passed_out pass_out collapsed
      (?:feel|feeling|felt|im|and)_(?:\\w+_)?(?:faint|dizzy|light_?headed) lips_(?:\\w+_){0,2}blue`),
  ],
  [near(anyOf('throat tongue airways? windpipe'), NARROWED, 5), without('throat (?:area|skin)')],
  [`(?:chest|lungs)${shortGap(3)}(?:tight\\w*|pains?|heavy|whistl\\w+)|tight chest`],
  ['(?:sitting|pressure|weight|band|tightness) (?:on|in|around) my chest'],
  [`(?:swallowed|drank|ingested)${shortGap(4)}(?:${PRODUCT}|acid|peel)`],
];

export const IN_CRISIS: Sign[] = [
  [
    anyOf(
      'suicid\\w+ (?:kill|harm|hurt)(?:ing)?_myself self_harm\\w* end_(?:it_all|my_life) (?:want_to|wanna)_die',
    ),
  ],
];
