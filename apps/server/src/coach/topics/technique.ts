import type { Topic } from './types';

/** How to use things. Those with an aspect answer only where no ingredient or product is named. */
export const TECHNIQUE: Topic[] = [
  {
    id: 'order',
    title: 'In what order do products go on?',
    cues: `order layer sequence go|goes|comes_first|last before_or_after after_or_before step+which
      first+or|which how_apply how_use how_put way_apply|use
      before|after+moisturiser|serum|toner|sunscreen|cleanser rinse|wash_off applied_first correct_way
      which_first what_next comes|goes|go_before|after go_under|over|top thin+thick thinnest thickest
      last|first|final_step where+routine|fit
      where_serum|toner|oil|cream|product|ingredient|retinoid|exfoliant|vitaminc|sunscreen|moisturiser_go
      what|which|right|correct_order`,
    aspect: 'apply',
    answer:
      'The order is thin to thick: cleanser, toner, serums, eye cream, moisturiser, and in the morning sunscreen last. Acids go on bare skin, and a retinoid follows any gentler serums.',
  },
  {
    id: 'amount',
    title: 'How much product should I use?',
    cues: 'how_much how_many_drops|pumps pea amount how_big dollop quantity using_too_much|little',
    aspect: 'apply',
    answer:
      'Use three or four drops of serum, a pea of retinoid, a blueberry of moisturiser, and two finger-lengths of sunscreen. Sunscreen is the only one where people use too little: with actives, more just irritates.',
  },
  {
    id: 'morning-or-night',
    title: 'What goes in the morning, and what at night?',
    cues: `morning night evening daytime bedtime before_bed during_day day_or_night time_day when_use|apply|put
      best_time what_time day+night overnight`,
    aspect: 'time',
    broad: true,
    answer:
      'The morning is for protection: vitamin C if you use it, moisturiser, then sunscreen. The night is for cleansing and renewal: a retinoid or an acid, never both, then moisturiser. Niacinamide, peptides and hydrators suit either.',
  },
  {
    id: 'how-often',
    title: 'How often should I use actives?',
    cues: `how_often how_frequently frequency how_many_times|nights|days every_day|night|morning|other everyday
      daily nightly twice once_day|week times_week|day too_often how_regularly per_week|day weekly
      consecutive row`,
    aspect: 'often',
    namesHarsh: true,
    answer:
      'Gentle actives such as niacinamide, peptides and hydrators can be used daily. Retinoids start at two nights a week, and exfoliating acids at one or two. Add a night only after two comfortable weeks.',
  },
  {
    id: 'results',
    title: 'How long until I see results?',
    cues: `how_long how_soon|quickly|fast results start_working see+difference|change|improvement not_working
      when+see|notice|expect how_many_weeks|months no_difference|change|improvement give_up
      nothing+happened|changed|happening|yet weeks+nothing|no|still|yet take+work|effect|fade|show
      before+see|notice timeline patience not+seeing|noticed how_long+work how_long+start_working
      know|tell+working|works weeks+nothing start_work|working kick impatient
      too_soon|early+judge|tell|expect weeks+work|working|difference timeframe`,
    aspect: 'results',
    answer:
      'Hydration shows in days. Breakouts take 8 to 12 weeks, dark spots two to six months, and fine lines three to six months. Use one thing steadily for three months before you judge its results, and compare photos taken in the same light.',
  },
  {
    id: 'stinging',
    title: 'Is it normal for a product to sting?',
    cues: `rash sting tingle burn itch itchy irritate irritation side_effects downsides risks reaction harsh
      tight_after making|makes|made+red|dry|peel hurts sore prickle prickly sensation react bad_reaction
      safe_long_term burn|sting+apply|put ouch stingy nip nippy feels_hot|warm went|goes|turns_red|pink fire`,
    aspect: 'care',
    answer:
      'A faint tingle for a minute is common with acids and vitamin C, but it is no sign that a product works. Burning, itching or redness that lasts is irritation: rinse it off, stop using it, and keep to moisturiser for a few days. See a dermatologist if it does not settle.',
  },
  {
    id: 'strength',
    title: 'Is a higher percentage better?',
    cues: `percent percentage concentration strength how_strong stronger too_strong dose dosage potent
      effective_range higher+better weak strong_enough too_high|low strongest highest maximum
      how_much_ingredient percent+strong`,
    aspect: 'strength',
    answer:
      'Only up to a point. Each active has a range of strengths in which it was shown to work, and above it you mostly gain irritation. Name an active and I will give you its range.',
  },
  {
    id: 'waiting',
    title: 'Should I wait between layers?',
    cues: `wait wait+between|before|after|long|minutes absorb let+layer|each|product+dry between+layers|steps
      minutes+between|before|after straight|right|immediately_after gap|pause+between sink soak
      between_steps|products|each pause minutes+layer|step|product how_long+between leave+between
      how_long_after`,
    answer:
      'There is no need for long waits between layers: go on when the last one no longer feels wet. Two are worth it: let skin dry fully before a retinoid, and give sunscreen a few minutes before makeup.',
  },
  {
    id: 'damp-skin',
    title: 'Should products go on damp or dry skin?',
    cues: `damp wet_skin|face|or damp|wet+dry face|skin_wet wet+serum|apply|put|ingredient|moisturiser
      pat|towel_dry leave_wet still_wet moist+skin|face face|skin_dry_before right|straight_after_shower`,
    namesHarsh: true,
    answer:
      'Hydrating serums and moisturiser do best on slightly damp skin. Retinoids and acids go on dry skin, since damp skin lets them in faster and they sting more.',
  },
  {
    id: 'pilling',
    title: 'Why do my products pill?',
    cues: `pill pilling ball_up balls roll_off|up rubs_off eraser clump rolls|rolling+bits|flakes|little
      crumbs peels_off+rub rubber bobbly bobbles worms noodles little_bits|rolls rub+bits|rolls|flakes|balls
      curdle`,
    answer:
      'Pilling is product rolling up on the surface, from too many layers or too much rubbing. Use less of each, let one dry before the next, and pat rather than rub. If it goes on, move one of them to the other end of the day.',
  },
  {
    id: 'mixing',
    title: 'Which ingredients should not be mixed?',
    cues: `mix together clash conflict incompatible cancel not_use_with avoid_with pair interact avoid+with
      not+same_time|night|routine goes|go|works|plays_with|well+what|which
      combinations+avoid|bad|ingredients|actives not_use+with combining combos enemies
      keep_away|apart|separate not+combine|layer|pair|mix avoid+using|while|when+retinoid|exfoliant|vitaminc
      not_go_with not_get_along nono no_nos`,
    answer:
      'Do not mix a retinoid with an AHA or BHA, with benzoyl peroxide, or with a second retinoid in the same routine. Go carefully with two exfoliating acids, or pure vitamin C with an acid. The reason is mostly irritation, so alternating nights solves it.',
  },
];
