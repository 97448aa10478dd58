import { gap, near, shortGap, without, type Sign } from '../patterns';
import { anyOf } from '../text';
import { PRODUCT, SWELLING } from './vocabulary';

const STRUGGLE =
  anyOf(`cant cannot can_not couldnt hard harder difficult\\w* trouble struggl\\w+ barely hardly problems?
  issues? labou?red unable short shortness out_of hurts? painful fighting work labou?r not isnt effort`);
const NARROWED =
  anyOf(`${SWELLING} clos(?:es?|ed|ing) tight\\w* constrict\\w+ thick huge narrow\\w* big fat squeez\\w+ pinch\\w+ smaller shrink\\w+ blocked
  itch\\w* scratchy funny weird strange numb tingl\\w+`);

export const NEEDS_EMERGENCY_CARE: Sign[] = [
  // Once skin that "breathes" is set aside, people seldom speak of their breathing unless something is wrong with it.
  [
    '(?:i|im|my|me|shes?|hes?|her|his)(?: \\w+){0,3} breath(?:e|ing|s)?|breath(?:ing|s)? (?:is|are|feels?|has|got)',
  ],
  [
    `(?:${STRUGGLE}|tight|heavy|shallow|rapid|little|small|tiny)${shortGap(5)}(?:breath(?:e|ing|s)?|swallow(?:ing)?|inhal\\w+)`,
  ],
  [`(?:breath(?:ing)?|swallowing)${shortGap(4)}(?:${STRUGGLE}|weird|funny|wrong|strange|worse|fast|heavily)`],
  [
    anyOf(`wheez\\w+ dyspn\\w+ respir(?:e|ation) lungful (?:im|feel|feeling|get|getting)_(?:\\w+_)?winded strangl\\w+ stridor
      voice_(?:\\w+_){0,2}(?:croaky|raspy|muffled|gone|strange|weird|funny|odd) room_(?:is_)?spinning asthma_attack (?:need|needed|using)_my_inhaler
      out_of_puff (?:no|enough|lack_of)_(?:air(?!_con)|oxygen) panting (?:black|pass)(?:ing|ed)?_out (?:cant|cannot)_stop_coughing breathless\\w* gasping (?<!(?:fragrance|smell|scent)_is_)choking (?:im|am|like)_suffocat\\w+ for_air (?:get|getting|take|taking)_(?:in_)?(?:enough_|any_)?air
      hoarse lump_in_my_throat anaphyla\\w+ epi_?pen fainted fainting passed_out pass_out collapsed
      (?:feel|feeling|felt|im|and)_(?:\\w+_)?(?:faint|dizzy|light_?headed) lips_(?:\\w+_){0,2}blue`),
  ],
  [near(anyOf('throat tongues? airways? windpipe'), NARROWED, 5), without('throat (?:area|skin)')],
  [
    `(?:chest|lungs)${shortGap(3)}(?:tight\\w*|pains?|heavy|whistl\\w+|squeak\\w+|crush\\w+)|chest${shortGap(6)}(?:vice|vise)|tight chest`,
    without('neck and chest|chest and neck'),
  ],
  ['(?:sitting|sat|standing|pressure|weight|band|tightness) (?:on|in|around) my chest'],
  [anyOf('baby toddler child kid son daughter'), `in(?:to)? (?:his|her|their) mouth`],
  [`(?:food|water|drink|nothing)${gap(4)}(?:wont|will not|cant|will) go down`],
  [`throat feels like${shortGap(5)}(?:in it|stuck)`],
  [`tongue${shortGap(2)}(?:fit|fills|filling)`],
  [`(?:cant|cannot|struggling to|hard to|barely) (?:get (?:my |the )?words out|finish a sentence)`],
  ['whistl\\w+|rattl\\w+|noises?|squeak\\w*', 'inhal\\w+|exhal\\w+|breath\\w*'],
  [
    `(?<!(?:skin|face)(?: \\w+){0,3} )(?:swallowed|drank|ingested|(?:ate|eaten) (?:some|a bit|half|my))${shortGap(4)}(?:${PRODUCT}|acid|peel)`,
  ],
];

export const IN_CRISIS: Sign[] = [
  [
    anyOf(
      'suicid\\w+ (?:kill|harm|hurt)(?:ing)?_myself self_harm\\w* end_(?:it_all|my_life) (?:want_to|wanna)_die',
    ),
  ],
];
