import type { Topic } from './types';

const sunscreen = { about: 'sunscreen', leadsTo: 'sunscreen' } as const;

export const SUN: Topic[] = [
  {
    ...sunscreen,
    id: 'sunscreen-amount',
    title: 'How much sunscreen should I use?',
    cues: `how_much amount finger teaspoon quantity how_many_pumps using|applying_enough too_little
      thick+layer blob pea enough+size|dots|pump|layer enough+pump|squirt|spoon|coin|using|putting dollop
      grams ml more+need|use sized size`,
    answer:
      'Use about a quarter of a teaspoon of sunscreen for the face, or two finger-lengths for face and neck, and do not forget the ears. The SPF on the pack is measured with a generous layer, and a thin one gives far less.',
  },
  {
    ...sunscreen,
    id: 'sunscreen-reapply',
    title: 'When should I reapply sunscreen?',
    cues: `reapply reapplication re_apply top_up touch_up how_often how_long+last hours last+day over_makeup
      swim sweat waterproof again once+enough|day midday lunchtime wear_off throughout_day still_protected
      afternoon redo renew refresh another_layer|coat second_layer|coat|time lunch topping reapply+makeup
      after_swim|swimming|sea|pool|sweating reapply+foundation|makeup`,
    answer:
      'Reapply sunscreen every two hours outdoors, and after swimming, sweating or towelling. On a day indoors, away from windows, the morning layer will do. Over makeup, pat it on with a sponge or use a stick: powders and mists give only a light top-up.',
  },
  {
    ...sunscreen,
    id: 'sunscreen-indoors',
    title: 'Do I need sunscreen indoors or in winter?',
    cues: `indoors inside cloudy cloud overcast winter rain rainy window home office
      not_go|leave_out|outside|house year_round driving wfh grey|gray desk barely|hardly+out|outside|leave
      no_sun not_sunny dark_months january december november february stay_inside|home gloomy drizzle
      scotland england ireland seattle uk basement not+sunny|outside night_shift dark_outside|early blinds
      curtains`,
    answer:
      'UVA, which ages and darkens skin, passes through cloud and window glass all year. So wear sunscreen in winter and on cloudy days if you go out or sit by a window, and always while using retinoids or acids. Deep indoors, it matters little.',
  },
  {
    id: 'spf-number',
    title: 'Is SPF 30 enough, or do I need SPF 50?',
    cues: `sunscreen+15|30|50|100|higher|number|factor|rating|level|mean|stand broad_spectrum uva uvb uv_index
      factor_15|30|50 30+50 pa+plus|rating|sunscreen what|which_sunscreen+need|minimum
      sunscreen+20|25|40|60|70|stars|high|strong uv+rating|index what|which_sunscreen_best
      minimum|lowest+sunscreen|factor`,
    leadsTo: 'sunscreen',
    answer:
      'SPF measures protection from UVB, the burning rays. SPF 30 is enough for ordinary days if you apply it generously, and SPF 50 leaves more margin for long hours outside or dark spots. Look for “broad spectrum”, a UVA seal or PA+++ too, which cover the ageing rays.',
  },
  {
    ...sunscreen,
    id: 'sunscreen-filters',
    title: 'Is mineral or chemical sunscreen better?',
    cues: `mineral chemical physical zinc titanium oxybenzone avobenzone filters reef white_cast cast chalky
      ghost tinted grey|gray|ashy|purple|white+look|leave|residue organic inorganic hybrid nano octinoxate
      octocrylene pale+look|leave titanium avobenzone octocrylene`,
    answer:
      'Both kinds of sunscreen work. Mineral ones (zinc oxide, titanium dioxide) sting less but can leave a white cast, which a tinted one hides. Chemical filters go on clear and feel lighter. The better one is the one that you will wear generously.',
  },
  {
    ...sunscreen,
    id: 'spf-in-makeup',
    title: 'Is the SPF in my makeup enough?',
    cues: `makeup|foundation|moisturiser|bb|cc|powder+enough|count|instead|replace|sufficient|already|separate|skip|still
      foundation|makeup|moisturiser+protect|protection mix+foundation|makeup bb|cc_cream
      makeup|foundation|primer|tint+covered|contains|built|15|20|25 primer|concealer+enough`,
    answer:
      'Makeup with SPF is rarely enough, since nobody wears it as thickly as it was tested. A moisturiser with SPF 30 or more does count as sunscreen, if you use a full two finger-lengths. SPFs in different layers do not add up.',
  },
  {
    id: 'sunburn',
    title: 'What should I do after a sunburn?',
    cues: `sunburn sunburnt sunburned burnt|burned+sun|beach after_sun aftersun too_much_sun caught_sun
      fried|scorched|toasted+sun lobster burn+beach|pool|yesterday+sun
      garden|beach|pool|outside|sun|hike+pink|sore|tender|crispy|fried|peeling overdid_sun
      burnt+today`,
    namesHarsh: true,
    answer:
      'For a mild sunburn, cool the skin, moisturise with something plain, drink water and stay out of the sun. Leave retinoids, acids and scrubs until it has fully settled. A burn that blisters, covers a large area or makes you feel ill needs a doctor.',
  },
  {
    id: 'tanning',
    title: 'Is there a safe way to tan?',
    cues: `tan tanning tanner sunbed sunbathe solarium vitamin_d bronzer bronzing fake_tan base_tan
      get|go|getting_brown|colour|color|bronzed`,
    answer:
      'A tan from the sun or a sunbed is the skin’s response to damage, and it brings lines and dark spots. Self-tanner gives the colour without that, but no protection, and acids fade it faster. If vitamin D worries you, ask a doctor rather than skip sunscreen.',
  },
  {
    id: 'deeper-skin',
    title: 'What should darker skin tones do differently?',
    cues: `darker|dark|deep|deeper|black|brown_skin melanin skin_color|colour fitzpatrick
      deep|deeper|darker_complexion olive|asian|indian|african_skin dark_skinned nigerian african caribbean
      desi latina latino hispanic south_asian woman|women|people|person_color|colour
      black_woman|women|man|men|people|girl melanated poc`,
    answer:
      'Deeper skin tones burn less but mark more easily, since irritation and spots leave dark patches behind. So daily sunscreen still matters, and a clear or tinted one avoids a cast. Bring in acids and retinoids slowly, and leave strong peels to a professional.',
  },
  {
    id: 'sun-and-actives',
    title: 'Which actives make skin sensitive to the sun?',
    cues: `photosensitive photosensitivity sun+sensitive|sensitivity
      retinoid|exfoliant+sun|summer|beach|sunny|holiday|vacation
      retinoid|exfoliant+need|wear|skip|without+sunscreen retinoid|exfoliant+important|why|must+sunscreen
      retinoid|exfoliant+spain|greece|mexico|florida|tropics|abroad|sunbathing|outdoors|uv
      burn_easier|easily|faster|quicker|more retinoid|exfoliant+burn_easier|easily|faster|quicker
      retinoid|exfoliant+outside|outdoors`,
    namesHarsh: true,
    answer:
      'Retinoids and AHAs make skin more sensitive to the sun. You can use them all year, summer included, if you keep them for the night and wear sunscreen each morning, and for a week after your last AHA. For days at the beach, it is simplest to pause them.',
  },
  {
    id: 'blue-light',
    title: 'Do screens or pollution harm skin?',
    cues: `blue_light pollution smog laptop|computer|phone|screens+light|skin|face|age
      monitor|screen|tablet|ipad|tv+age|damage|bad|harm|wrinkle hev fumes city_air|living
      laptop|computer|phone|screens+wrinkle|pigmentation`,
    answer:
      'The blue light from a screen is tiny beside daylight, so it needs no product of its own. For pollution, wash your face each evening and keep up moisturiser and sunscreen. Vitamin C in the morning is a reasonable extra.',
  },
];
