import { anyOf } from './text';

/** Up to `count` words of the same sentence. */
export const gap = (count: number): string => `(?: [^ .]+){0,${count}}? `;

/** Up to `count` words of the same clause. */
export const shortGap = (count: number): string => `(?: \\w+){0,${count}}? `;

export const PLACE =
  anyOf(`face cheeks? chin forehead nose jaw jawline temples? eyes? eyelids? lips? mouth ears?
  scalp hairline neck throat chest collarbones? shoulders? back arms? forearms? armpits? elbows? wrists? hands?
  fingers? torso trunk stomach belly tummy legs? thighs? knees? feet body side`);

/** What stands out on the skin, and matters if it spreads. */
export const RASH =
  anyOf(`rash(?:es|y)? redness red reddening hives? welts? w(?:h?ea|he)ls? blotch(?:es|y|iness)?
  splotch(?:es|y)? patch(?:es)?(?!_test) bumps? dots spots?(?!_treat) pimples? breakouts? acne irritation reaction
  itch(?:ing|y|iness)? inflammation flare eczema dermatitis sores? lesions? lumps? marks? streaks? ring burn(?:ing)?
  swelling discolou?ration pink(?:ness)? purple eruption outbreak`);

/** What can bleed, leak or fester. */
export const SORE = anyOf(`${RASH} skin zits? cysts? wounds? cuts? scabs? scratch(?:es)? cracks? moles? graze
  whiteheads? piercing area`);

export const PRODUCT =
  anyOf(`creams? serums? lotions? gels? oils? balms? moisturi[sz]ers? sunscreens? spf sunblock
  toners? cleansers? masks? products? formulas? textures? essence ointment retinol tubes? bottles? pumps? jars?
  droppers? caps? packaging container foundation concealer makeup primer lipsticks? liner eyeliner mascara gloss
  tint blush colou?r pigment dye ink label drops? pea amount`);

export const FLUID = anyOf(`fluid liquid stuff gunk goo goop gunge muck discharge crust(?:s|y|ing|ed)? scabs?
  something substance juice slime`);

export const SWELLING =
  anyOf(`swell(?:s|ed|ing)? swollen ballon\\w* balloon\\w* (?:puff(?:ed|ing|s)?|bl[eo]wn?|blowing)_up
  (?:twice|double|triple|\\w+_times)_(?:the|their|its)(?:_\\w+)?_size doubled_in_size inflated`);

/** The words whose misspellings are read as the word. */
export const SPELT_OUT = `bleeding bleed bleeds blood bloody infected infection infections oozing oozes ooze oozy
  weeping weepy seeping leaking discharge pus pustules abscess cellulitis impetigo festering crusting blister
  blisters blistering blistered spreading spread spreads creeping moving rash rashes redness hives swollen swelling swelled
  fever feverish temperature mole moles changing changed bigger growing irregular breathing breathe breath wheezing
  throat tongue swallowing anaphylaxis anaphylactic eyelid eyelids yellow fevers oozed weeps weep pustule infectious swellings discharged`;

/** Slips that are too short, or too far from the word, to be found by their spelling. */
export const SLIPS = new Map([
  ['rsh', 'rash'],
  ['rahs', 'rash'],
  ['rsah', 'rash'],
  ['rach', 'rash'],
  ['rask', 'rash'],
  ['mol', 'mole'],
  ['moel', 'mole'],
  ['mloe', 'mole'],
  ['psu', 'pus'],
  ['blud', 'blood'],
  ['feva', 'fever'],
  ['lipps', 'lips'],
  ['lps', 'lips'],
  ['eys', 'eyes'],
  ['eyse', 'eyes'],
  ['swole', 'swollen'],
  ['breth', 'breath'],
  ['tung', 'tongue'],
  ['throte', 'throat'],
]);

/** Real words that are one slip away from a symptom. A test holds the list to a dictionary. */
export const ORDINARY = `
  beeping blaster blasters bleating bled bleep bleeping bleeps blend blending blends blessing blinders
  blinkered blinkering blinkers blond bloods bloom blued bluster blustered blustering blusters breach
  breaching breading breadth breaking breasting breathed breather breathes breathier breaths breathy breed
  breeding breeds brood bugger cellulite chaffing chafing chaining chairing chalking champing chanced chancing
  change changeling changes chanted chanting chapping charged charging charming charring charting chasing
  chatting cheeping clanged clanging creaking creaming creasing creating creepier creepily cresting crewing
  crowing cruising crumbing crusading crushing crustier discarded discharges dwelling dwellings fettering
  feverishly fewer fiver fostering glowing groping growling hanged hanging haves hides hies hikes hires hive
  hived infarction infect infecting infectiously infects inferred infested inflated inflation inflected
  inflection inflections inflicted infliction infraction infractions injected injection injections irregularly
  irregulars keeping leading leafing leaning leaping leasing leaving males miles modes molds molest molls
  molts mooing mopes moping mores motes moves mowing mules peaking peeping pestering rasher rashers rashest
  redress rowing rushes rusting seeding seeing seeking seeming selling shelled shelling sleeping smelled
  smelling spelled spelling spellings spraying spreed spreeing steeping swearing sweating sweeping sweepings
  sweller swerving swilled swilling temperate temperatures threat throats throaty tongued tongues trusting
  wallowing weeding weeds weedy weeing weeks weepings wees welled welling wheedling wheeling wheezier whelping
  whetting wreathe wreathing yellows`;
