/** The words whose misspellings are read as the word. */
export const SPELT_OUT = `bleeding bleed bleeds blood bloody infected infection infections oozing oozes ooze oozy
  weeping weepy seeping leaking discharge pus pustules abscess cellulitis impetigo festering crusting blister
  blisters blistering blistered spreading spread spreads creeping moving rash rashes redness hives swollen swelling swelled
  fever feverish temperature mole moles changing changed bigger growing irregular breathing breathe breath wheezing
  throat tongue swallowing anaphylaxis anaphylactic difficulty trouble struggling eyelid eyelids yellow fevers oozed weeps weep pustule infectious swellings discharged`;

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
  ['swoled', 'swollen'],
  ['swolled', 'swollen'],
  ['sangre', 'blood'],
  ['swoll', 'swollen'],
  ['breth', 'breath'],
  ['throats', 'throat'],
  ['wezzing', 'wheezing'],
  ['weezing', 'wheezing'],
  ['tounge', 'tongue'],
  ['toung', 'tongue'],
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
  crowing cruising crumbing crusading crushing crustier difficult discarded discharges dwelling dwellings
  fettering feverishly fewer fiver fostering glowing groping growling hanged hanging haves hides hies hikes
  hires hive hived infarction infect infecting infectiously infects inferred infested inflated inflation
  inflected inflection inflections inflicted infliction infraction infractions injected injection injections
  irregularly irregulars keeping leading leafing leaning leaping leasing leaving males miles modes molds
  molest molls molts mooing mopes moping mores motes moves mowing mules peaking peeping pestering rasher
  rashers rashest redress rouble rowing rushes rusting seeding seeing seeking seeming selling shelled shelling
  sleeping smelled smelling spelled spelling spellings spraying spreed spreeing steeping straggling strangling
  swearing sweating sweeping sweepings sweller swerving swilled swilling temperate temperatures threat throats
  throaty tongued tongues troubled troubles trusting wallowing weeding weeds weedy weeing weeks weepings wees
  welled welling wheedling wheeling wheezier whelping whetting wreathe wreathing yellows`;
