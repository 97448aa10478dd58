import type { Topic } from './types';

/** Building a routine, and the life around it. */
export const ROUTINES: Topic[] = [
  {
    id: 'basics',
    title: 'What is a good basic routine?',
    cues: `basic|simple|beginner|minimal|minimalist|starter|easy|good|build|create|essential+routine basics
      essentials bare_minimum where_start|begin new_skincare start_skincare never+routine beginner men guy
      lazy no_idea|clue+skincare|start|routine start+from_scratch must_haves husband boyfriend first_routine
      get_started only_used+water|soap products+everybody|everyone only+products+need
      three|3|two|2|few_steps|products|things steps+start|begin keep_simple bloke beginner+buy|need only_soap
      low_maintenance|effort no_routine not_routine bare_bones five_minutes look|looking_after_skin
      take|taking_care_skin routine+beginner begin|start_skincare want+begin|start+skincare something_simple
      zero_skincare easiest|simplest+routine`,
    broad: true,
    answer:
      'A good basic routine has three products: a gentle cleanser, a moisturiser, and sunscreen every morning. Keep that up for a few weeks, then add one active for the thing that you most want to change. It is the same for any gender.',
  },
  {
    id: 'too-many',
    title: 'Am I using too many products?',
    cues: `too_many how_many_products|steps|serum|actives ten|10|12_step simplify k_beauty
      multiple|several_serum products+too_much|overwhelmed|lot fewer_products less_more skinimalism
      steps+need|necessary 4|5|6|7|four|five|six|seven_serum|products|actives|steps
      routine+overkill|complicated|excessive cut_down|back+products|routine|steps
      8|9|10|11|12|15|eight|nine|ten|twelve_products|steps korean_routine|skincare|steps|method kbeauty
      eleven|twelve|ten|nine|eight|dozen|fifteen_things|products|steps overloading overload overcomplicating
      streamline pare overwhelmed overdo_skincare`,
    namesHarsh: true,
    answer:
      'Three to five products cover nearly everyone, and a ten-step routine adds more chances of irritation than benefits. Keep to one strong active in each routine. If two products share the same active, one of them can go.',
  },
  {
    id: 'skin-cycling',
    title: 'What is skin cycling?',
    cues: `cycling skin_cycle alternate+nights|days four|4_night rotation alternate+week|retinoid|actives
      cycle+nights|actives|retinoid weekly_schedule|plan`,
    namesHarsh: true,
    answer:
      'Skin cycling is a four-night loop: an exfoliant, a retinoid, then two recovery nights with only moisturiser. We found no trial of the schedule, so think of it as a sensible way to limit irritation. The Routine tab can plan it from your shelf.',
    skin: { sensitive: 'Sensitive skin can take a third recovery night.' },
  },
  {
    id: 'recovery-nights',
    title: 'What do I use on a recovery night?',
    cues: `recovery|rest|off_night|day nights_off recovery fasting breathe
      nights+between|without+retinoid|exfoliant|actives not_using+nights rest+skin break+actives
      nights+no_actives|retinoid|exfoliant other_nights non_retinoid between_nights`,
    leadsTo: 'ceramides',
    namesHarsh: true,
    answer:
      'On a recovery night, cleanse and moisturise, and leave out retinoids and acids. Ceramides, panthenol, hyaluronic acid and niacinamide all fit. Skin needs rest from strong actives, but never from moisturiser or sunscreen.',
  },
  {
    id: 'glass-skin',
    title: 'How do I get glass skin?',
    cues: `glass_skin dewy glazed korean|koreans+shiny|glow|glassy|look|glossy glassy glossy donut doughnut
      mirror+skin|finish`,
    goal: 'hydration',
    answer:
      'Glass skin is smooth, well-hydrated skin that reflects light. It comes from light layers of hydration, gentle exfoliation about once a week and daily sunscreen, over a couple of months. The glass-skin protocol, under Protocols, lays it out by day. Real skin keeps its pores.',
  },
  {
    id: 'skin-type',
    title: 'How do I find my skin type?',
    cues: `skin_type+know|find|figure|tell|determine|work|identify|which|sure what_skin_type
      what_type|kind_skin whether|if+oily+dry+know|tell type+skin+tell|know|find|which
      not_sure|know+oily|dry|combination oily_or_dry|combination dry_or_oily|combination
      normal+oily|dry+know|tell|sure|which which_type`,
    answer:
      'To find your skin type, wash your face, put nothing on, and wait an hour. Tight all over is dry, shiny all over is oily, a shiny forehead and nose alone is combination, and comfortable is normal. You can set it in Settings, and I will fit my answers to it.',
  },
  {
    id: 'age',
    title: 'What should I use at my age?',
    cues: `what_age how_old too_young|old|early|late 20s 30s 40s 50s 60s twenties thirties forties fifties
      sixties mature right_age turning|turned_25|30|40|50 age+start|begin|right older_skin over_30|40|50|60
      how_old+start|begin 70s seventies senior elderly grandma|granny+start|use
      year_old+too|late|start|routine|need|use|using|matters when+start+aging`,
    answer:
      'Go by your skin rather than your age. Sunscreen is worth it at any age, a retinoid is a fair addition from the mid-twenties on, and it is never too late: retinol softened wrinkles in a trial of elderly people. Older skin tends to be drier, so it wants a richer moisturiser.',
  },
  {
    id: 'teenagers',
    title: 'What skincare suits a teenager?',
    cues: `teen teenager teenage tween kid child children daughter son puberty 11|12|13|14|15|16_year baby
      toddler 11|12|13|14|15|16|17_year_old niece nephew high|middle_school sister+little|younger
      8|9|10_year_old granddaughter grandson preteen sephora_kids year_7|8|9 grader`,
    answer:
      'A teenager needs only a gentle cleanser, a light moisturiser and sunscreen, with salicylic acid or benzoyl peroxide if there are spots. Anti-ageing actives have nothing to offer young skin. For a child’s skin, ask a doctor or pharmacist.',
  },
  {
    id: 'winter',
    title: 'How should my routine change in winter?',
    cues: `winter cold_weather|air|outside|months heating heater humidifier wind windy skiing seasons freezing
      dry_air|climate cold+gets|weather|outside|season chilly snow autumn season+change radiator frost frosty
      cold+skin|face|cheeks+dry|chapped|flake fall+season|weather temperature_drops routine+winter|cold autumn
      january|february|december`,
    namesHarsh: true,
    answer:
      'Cold air and indoor heating dry the skin, so in winter move to a milder cleanser and a richer moisturiser, and use acids and retinoids a little less if you flake. A humidifier can help. Keep the sunscreen, above all on snow.',
  },
  {
    id: 'summer',
    title: 'How should my routine change in summer?',
    cues: `summer humid humidity hot_weather|climate|outside heat heatwave tropical sticky+weather muggy
      hot+outside|weather|humid hot+heavy|melt sweltering scorching monsoon warmer+weather|months
      routine+summer|hot|humid july august lighter_routine too_hot+moisturiser|cream`,
    answer:
      'In summer heat and humidity, go lighter: a gel moisturiser, or sunscreen alone in the morning. Reapply sunscreen outdoors and wash off sweat in the evening. Retinoids and acids can stay, at night.',
  },
  {
    id: 'travel',
    title: 'What should I do when I travel?',
    cues: `travel flight flying plane airplane trip vacation holiday packing abroad jet_lag hotel long_haul
      carry_hand|luggage luggage suitcase camping backpacking time_zone|zones cabin`,
    namesHarsh: true,
    answer:
      'When you travel, take your usual cleanser, moisturiser and sunscreen, and try nothing new. Cabin air is very dry, so moisturise before a flight and skip strong actives that night. A week without them loses nothing.',
  },
  {
    id: 'exercise',
    title: 'What should I do before and after exercise?',
    cues: `gym workout exercise sweat sweaty swim pool chlorine running sport jog yoga training working_out
      run+after|before before|after_gym|workout|exercise cleanser+gym|workout|exercise pilates spin_class
      marathon cardio lifting+weights football|soccer|tennis|rugby+after|before helmet`,
    answer:
      'Before a workout, take off heavy makeup, and put on sunscreen if you will be outside. Afterwards, rinse off sweat or chlorine soon, with a gentle cleanser, and moisturise. Save retinoids and acids for when your skin has cooled.',
  },
  {
    id: 'makeup',
    title: 'Is makeup bad for my skin?',
    cues: `makeup foundation concealer primer cakey lipstick mascara eyeliner sleep|slept+makeup
      makeup|foundation+clog|breakout|pore|bad|ruin wearing_makeup|foundation
      foundation|concealer+cakey|separates`,
    broad: true,
    answer:
      'Makeup does no harm if it comes off every night and your brushes are washed. It goes on after moisturiser and sunscreen, once they have set, and sits best on well-moisturised skin. If you break out, choose light formulas.',
  },
  {
    id: 'diet',
    title: 'Does diet affect my skin?',
    cues: `diet food eat dairy milk sugar chocolate coffee drink drinking_water supplements vitamins+take gut
      probiotics gluten nutrition alcohol+drink|drinking wine fried|junk|greasy_food caffeine+drink
      collagen+drink|powder|supplement more_water glasses_water collagen+supplement cheese soda sweets
      candy protein_shake|powder whey fruit vegetables carbs keto junk_food
      cheese|pizza|dairy|milk|sugar|chocolate|whey|coffee|food|diet|eat+breakout water+litres|liters|glasses`,
    broad: true,
    answer:
      'Diet matters less than is claimed. Some people find that very sugary food or milk goes with breakouts, and drinking extra water does not moisturise skin unless you were short of it. Ask a doctor before you cut out foods or take supplements.',
  },
  {
    id: 'lifestyle',
    title: 'Do sleep and stress affect my skin?',
    cues: `sleep stress stressed anxiety exams smoking smoke vape pillowcase pillow towel touching_face
      hangover insomnia tired+sleep late_nights phone+dirty|screen+breakout bedding
      stress|stressed|sleep|exams|smoking|vape|pillowcase+breakout|skin|wrinkle cigarettes nicotine cortisol
      all_nighter burnout bed_late`,
    broad: true,
    answer:
      'Yes. Stress and short sleep often show as breakouts, dullness and puffy eyes, and smoking ages skin. A clean pillowcase each week and hands off your face help a little. In a hard week, keep your routine simple rather than add to it.',
  },
  {
    id: 'big-day',
    title: 'How do I prepare for a big event?',
    cues: `wedding event party prom photoshoot big_day graduation interview married bride holiday_party
      reunion special_occasion bridesmaid ceremony gala photos+weeks|month|day headshots`,
    namesHarsh: true,
    answer:
      'Start any new active at least three months before a wedding or other event, and try nothing new in the last two weeks. Stop acids and retinoids about three days ahead, then just moisturise and sleep.',
  },
  {
    id: 'procedures',
    title: 'Are devices and clinic treatments worth it?',
    cues: `microneedling dermaroller laser led red_light filler facials hydrafacial microdermabrasion gua_sha
      roller microcurrent device ipl massage facial+get|salon|spa|worth|professional needling injections
      tweakments botox+get|after|before|worth nuface high_frequency wand gadget gadgets tool radiofrequency
      vampire prp face_yoga gua jade light_up|therapy_mask`,
    namesHarsh: true,
    answer:
      'SkinGrade’s evidence covers what goes on the skin, so I cannot rate devices or procedures. Rollers and massage move puffiness only briefly. Lasers, microneedling and injections are for a qualified clinician, who will also tell you when to stop and restart retinoids and acids.',
  },
  {
    id: 'home-remedies',
    title: 'Do home remedies work?',
    cues: `diy homemade home_remedy lemon toothpaste baking_soda vinegar honey turmeric kitchen tallow
      rice_water toothpaste|lemon|vinegar|honey+breakout|spots|face|skin egg egg_white yoghurt yogurt cucumber
      potato banana avocado aspirin coffee_grounds
      nan|nana|grandma|granny|grandmother+says|swears|remedy|trick hack hacks toothpaste+breakout`,
    broad: true,
    answer:
      'Leave home remedies in the kitchen. Lemon juice, vinegar, baking soda and toothpaste irritate skin, and lemon can burn it in the sun. Honey and oats are harmless, but a cheap product with a known dose will do more.',
  },
  {
    id: 'dermatologist',
    title: 'When should I see a dermatologist?',
    cues: `dermatologist+when|need|worth|time|visit|go|find|see doctor+when|see esthetician professional_help
      mole dermatologist specialist gp skin_doctor book+appointment|doctor
      need|see+professional|expert|someone|doctor professional+when|point|time referral clinic+go|visit
      tried_everything+nothing nothing_works|helps see_professional|specialist`,
    answer:
      'See a dermatologist for anything painful, scarring or quickly getting worse, for a mole or spot that is new or changing, and for any concern that three months of steady care has not helped. You need no better reason than that it bothers you.',
  },
];
