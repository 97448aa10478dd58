import type { Topic } from './types';

/** Labels, claims and keeping things. */
export const SHOPPING: Topic[] = [
  {
    id: 'reading-labels',
    title: 'How do I read an ingredient list?',
    cues: `ingredient_list list+read|order|top|bottom|end|position|first|last|listed inci
      read+label|ingredients ingredients+listed|order label+understand|look|decode|mean
      ingredients+first|last|top|bottom+listed|label|list back_bottle first_five|5|few_ingredients
      ingredients+box|packet|pack|bottle|tube|label+sense|understand|read|mean|decode|names long_names
      decipher`,
    answer:
      'An ingredient list runs from most to least, down to 1%, and below that in any order. So the first five or so names are most of the product. A low place is fine for actives that work in traces, such as retinol and peptides, but not for vitamin C or an AHA.',
  },
  {
    id: 'one-percent-line',
    title: 'What is the 1% line?',
    cues: `1|one_percent_line 1|one_percent_rule marker phenoxyethanol+after|before|below|line
      phenoxyethanol+list|matter|position`,
    answer:
      'Some ingredients, such as phenoxyethanol, are never or hardly ever used above 1%. The first of them marks the 1% line: everything from there on is at 1% or less. What stands before it may be higher, but need not be.',
  },
  {
    id: 'ph',
    title: 'Does pH matter?',
    cues: 'ph acid_mantle alkaline acidic',
    answer:
      'For a few things, pH matters. Pure vitamin C needs a pH under 3.5 to get in, AHAs are best at about 3.5 to 4, and niacinamide prefers 5 to 7. Skin is mildly acidic itself, which is why soap can leave it tight. An ingredient list does not show the pH.',
  },
  {
    id: 'oxidised',
    title: 'Why has my vitamin C turned orange?',
    cues: `oxidise oxidize oxidation
      turned|turning|gone|went|changed|turns+orange|brown|yellow|color|colour|dark|darker
      vitaminc+orange|brown|yellow|smell|stable amber serum|vitaminc+color|colour+changed|different hot_dog
      serum|vitaminc+tea|cola|rust|rusty|darker|darkened|orange|brown+looks|bottle
      vitaminc+juice|tea|rust|rusty|cola`,
    leadsTo: 'vitamin-c',
    answer:
      'Vitamin C oxidises in air and light. Pale straw is fine, but a serum that has turned orange or brown has lost much of its strength and is best replaced. Buy small bottles, close them tightly, and keep them cool and dark.',
  },
  {
    id: 'storage',
    title: 'How should I store my products?',
    cues: `store storage fridge refrigerate refrigerator bathroom sunlight+bottle|keep packaging jar airless
      hot_car where_keep keep+cool|dark|windowsill|sunlight left+sun|car|heat cupboard degrade
      break_down+light|air keep+products|serum|bottles|skincare+where windowsill decant frozen freezer
      heat+ruin|spoil`,
    answer:
      'Store products closed, cool and out of the light. A fridge is not needed, though it slows vitamin C’s browning. Packaging counts most for retinoids and vitamin C, where an opaque pump or tube beats a jar: in one study, retinoids lost anything from none to four fifths of their strength in six months.',
  },
  {
    id: 'expiry',
    title: 'When do products expire?',
    cues: `expire expiry expiration shelf_life gone|go_bad gone_off out_date opened opening 12m 6m pao
      throw|toss+away|out old+bottle|product|tube last_year smells_off|weird|funny rancid
      last+bottle|open|unopened use_by best_before jar_symbol|icon drawer usable ago+bought|opened
      still+good|use+old|year|months|drawer opened+last opened|unopened|old+sunscreen bottle+last
      opened+how_long
      year|years|month|months_old+serum|cream|sunscreen|retinoid|vitaminc|bottle|product|moisturiser
      found+old|ago|2022|2023|2024|2025|2026
      years|summers|months_ago+sunscreen|cream|serum|bottle|tube|moisturiser past_date mouldy moldy
      still_good|fine|safe+ago|opened|since go|goes_off`,
    answer:
      'The open-jar symbol gives the months that a product lasts once opened, such as 12M. Throw it out sooner if its smell, colour or texture changes, and never rely on expired sunscreen. Add the opening date on your shelf, and SkinGrade will count for you.',
  },
  {
    id: 'price',
    title: 'Is expensive skincare better?',
    cues: `expensive cheap drugstore luxury budget price pricey affordable splurge high_end medical_grade
      cost spend|save_money la_mer brand+worth|pricier pricier costly pay+more spend
      dollar|dollars|quid|pound|pounds|euro|euros|bucks+better|worth fancy posh designer premium+brand|cream
      supermarket pharmacy+brand|cream own_brand student+afford afford rip_off overpriced
      brands+expensive|cheap|luxury skint broke+buy|buying|worth|afford`,
    answer:
      'Not as a rule. Most proven actives are cheap to make, so a drugstore product with the right dose does what an expensive one does. A higher price buys texture, scent and sometimes better packaging. Compare the grade and the price per ml.',
  },
  {
    id: 'brands',
    title: 'Which brands are good?',
    cues: `cerave cetaphil neutrogena olay nivea loreal cosrx roche_posay inkey paulas_choice
      which|what|best|favourite|favorite_brand`,
    broad: true,
    answer:
      'I do not rank brands, since one brand can sell both well-dosed and decorative products. Scan or paste the product on the Grade tab to see whether its actives are dosed to work, then add it to your shelf and ask me about it.',
  },
  {
    id: 'fragrance',
    title: 'Is fragrance bad for skin?',
    cues: `fragrance perfume parfum scent unscented essential_oils linalool limonene
      smells_nice|lovely|strong|strongly|floral scented lavender+bad|irritate`,
    answer:
      'Fragrance, including essential oils, does nothing for skin and is a common cause of reactions, though most people have no trouble with it. If your skin is easily upset, choose “fragrance-free”: “unscented” can still hold a masking scent.',
    skin: { sensitive: 'With sensitive skin, it is the first thing to cut.' },
  },
  {
    id: 'alcohol',
    title: 'Is alcohol in skincare bad?',
    cues: 'alcohol denat ethanol cetearyl cetyl',
    answer:
      'It depends on the alcohol. Alcohol denat. near the top of a list makes a product light and can dry or sting. Cetyl and cetearyl alcohol are waxes that soften skin, and are no cause for worry.',
  },
  {
    id: 'clean-beauty',
    title: 'Are clean or natural products safer?',
    cues: `clean_beauty|products|skincare natural organic toxic toxins parabens sulfates sulphates silicones
      dimethicone preservatives phenoxyethanol chemical_free mineral_oil vegan cruelty
      chemicals+bad|harmful|avoid nasties endocrine peg pegs phthalates carcinogen carcinogenic non_toxic
      yuka ewg preservative_free`,
    broad: true,
    answer:
      '“Clean” and “natural” have no agreed meaning, and plant extracts can irritate as much as anything. Parabens and other preservatives keep products from spoiling, within legal limits, and silicones are among the blandest ingredients. SkinGrade grades whether actives are dosed to work, and nothing else.',
  },
  {
    id: 'claims',
    title: 'What does non-comedogenic mean?',
    cues: `comedogenic noncomedogenic hypoallergenic dermatologist_tested|approved|recommended
      clinically_proven|tested oil_free claims pore_clogging
      label|pack|packaging|bottle+says|promises+mean|trust|true buzzwords clinically non_acnegenic
      marketing+words|terms|label|pack|claims`,
    answer:
      '“Non-comedogenic” says that the maker expects a product not to clog pores. Like “hypoallergenic” and “dermatologist tested”, it rests on no standard test. Take it as a hint, and trust a few weeks of trying one product at a time.',
  },
  {
    id: 'rinse-off',
    title: 'Do actives work in a cleanser?',
    cues: `cleanser+actives rinse_off+product|work|actives wash_off+product|work|actives down_drain
      contact_time pointless|waste+cleanser washes|rinses|washed|rinsed_off|away leave+rinse+cleanser
      vitaminc|ingredient|retinoid|exfoliant_cleanser+pointless|work|worth|useless|anything
      ingredient|vitaminc+cleanser+useful|pointless|point`,
    answer:
      'Actives do less in a cleanser, since it is rinsed off within a minute. Salicylic acid and benzoyl peroxide washes can still help, and are a gentler way to use them. Spend on leave-on products for the rest: SkinGrade’s ranges are for leave-on use.',
  },
  {
    id: 'eu-limits',
    title: 'Is retinol banned in the EU?',
    cues: 'eu europe european banned ban regulation legal restricted',
    answer:
      'No, but it is capped. The EU allows 0.3% retinol in face products and 0.05% in body lotion, for all sales from May 2027, to limit people’s total vitamin A. Little is lost: in one study 0.3% did about as much as 1%, with fewer reactions.',
  },
  {
    id: 'actives',
    title: 'What is an active ingredient?',
    cues: `what_active active_ingredient+mean|what hero_ingredient ingredients+proven|evidence|science|backed
      counts_active ingredients_work mean+actives define+actives actives+meaning|definition best_actives`,
    broad: true,
    answer:
      'An active is an ingredient that is there to change the skin, where the rest make up the base. Those with the strongest evidence include retinol, vitamin C, niacinamide, glycolic, salicylic and azelaic acid, benzoyl peroxide and urea. Each works only at a high enough dose.',
  },
];
