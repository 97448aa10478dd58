import type { Topic } from './types';

/** Starting something new, and what can go wrong. */
export const ADJUSTING: Topic[] = [
  {
    id: 'patch-test',
    title: 'How do I patch test?',
    cues: `patch_test spot_test test+new|first|before|product|react|ear|arm
      check|know|sure+react|allergic+before|new|not try|test+small_area|patch
      try+without+risk|risking|whole_face behind_ear inner_arm|wrist test+safe|safely|suit`,
    answer:
      'To patch test, put a little on the same small spot, along the jaw or inside the elbow, each day for about a week. If it stays calm, go on to your face. If it itches or reddens, wash it off and leave that product.',
  },
  {
    id: 'new-products',
    title: 'How do I introduce a new product?',
    cues: `introduce new_product+add|start|try|many|time|between one_at_time all_at_once
      switch|change|rotate+products|routine add+routine+new bought+new|bunch|several|haul+start|all
      several|multiple|two|three_new adding+actives|products|new new_active between_introducing|adding|new
      new_things|stuff|bits+start|try|all gift|christmas|xmas|birthday+start+all phase ease+new|products
      stagger between+introducing leave_between_introducing|adding`,
    answer:
      'Introduce one new product at a time, and leave about two weeks before the next, so that you know what caused any change. Patch test first, and start a strong active twice a week. A daily check-in makes the pattern easy to see.',
  },
  {
    id: 'purging',
    title: 'Is it purging or a breakout?',
    cues: `purge purging worse_before breakout+since|after|started+retinoid|exfoliant|new
      retinoid|exfoliant+cause|causing|giving|gave|making|made+breakout more_breakout
      breakout+started|starting|began+normal worse+started|starting|since retinoid|exfoliant+breakout_more
      more_breakout+retinoid|exfoliant purge+long|last`,
    answer:
      'Nobody can tell a purge from an ordinary breakout by a description, and I will not call yours one. Many people report extra spots in the first two to six weeks of a retinoid, though a review found no trial evidence of it. See a dermatologist if they are painful, appear in new places or outlast six weeks.',
  },
  {
    id: 'retinoid-start',
    title: 'How do I start using retinol?',
    cues: `beginner first_time never_used|tried new_retinoid newbie introduce ease build_up starter get_into
      nervous scared first_retinoid first+buy|bought|which|use new+someone|good|which|tips
      completely|totally_new avoid+irritation start|begin+tips|advice start_using how_start|begin
      want|where|way|thinking_start|begin bought|started+tips|advice first+one never_touched never+before
      dip+toe getting_started where_begin|start`,
    about: 'retinoid',
    leadsTo: 'retinol',
    answer:
      'Start with a low-strength retinol two nights a week: a pea-sized amount on dry skin, then moisturiser, with sunscreen every morning. Keep acids off those nights. SkinGrade’s titration plan then steps you up slowly, to 3, 5 and 7 nights, as your check-ins allow.',
    skin: {
      sensitive: 'With sensitive skin, put moisturiser on before it as well as after.',
      dry: 'With dry skin, put moisturiser on before it as well as after.',
    },
  },
  {
    id: 'retinoid-irritation',
    title: 'Retinol is making me peel. What now?',
    cues: `peel flake flaky dry+making|makes|made|from|since|after drying dries irritate sting burn red
      redness sore itchy uglies tight raw dryness patches shedding sensitive+made|making|since angry snake
      lizard flaking cracking rough+since|from|after wrecked|wrecking|destroying|killing retinization`,
    about: 'retinoid',
    leadsTo: 'retinol',
    answer:
      'Peeling, dryness and mild stinging are common in a retinoid’s first month. Take a few nights off and moisturise, then return less often, with a pea-sized amount over moisturiser. Do not scrub the flakes. If it burns or stays sore, stop and see a dermatologist, or your prescriber if you have one.',
  },
  {
    id: 'sandwich',
    title: 'What is the retinol sandwich method?',
    cues: `sandwich buffer short_contact before_after+moisturiser+retinoid moisturiser_retinoid_moisturiser
      moisturiser+first|underneath+retinoid+weaken|dilute|block|less both_sides+retinoid`,
    leadsTo: 'retinol',
    answer:
      'The sandwich method, or buffering, is moisturiser, then your retinoid, then moisturiser again. It slows the retinoid’s way in, which many people find gentler. It may soften the effect a little, but a retinoid that you can keep using beats one that you give up.',
  },
  {
    id: 'eyes-and-neck',
    title: 'Can I use actives around my eyes or on my neck?',
    cues: `around|near|under_eyes eye_area eyelids neck decolletage retinoid|exfoliant+eyes|undereye
      chest+retinoid|skincare|sunscreen`,
    namesHarsh: true,
    answer:
      'Skin around the eyes and on the neck is thinner and reacts sooner. Moisturiser and sunscreen belong on both. Use a retinoid there half as often as on your face, over moisturiser, and no closer than the bone around the eye. Keep acids and all actives off the eyelids.',
  },
  {
    id: 'in-the-eye',
    title: 'I got a product in my eye. What do I do?',
    cues: `accidentally|splashed|dripped|squirted|went|dropped+eye rinse|flush+eye
      product|serum|cream|retinoid|exfoliant|cleanser_eye get|gets_into+eye`,
    answer:
      'Rinse the open eye with clean, lukewarm water for 15 minutes, and take out any contact lens. If it was an acid or a peel, or if pain, redness or blurred sight remains, get medical care straight away and take the pack with you.',
  },
  {
    id: 'missed-days',
    title: 'What if I miss a night or take a break?',
    cues: `miss|missed|skip|skipped|forgot|forget+night|day|week|routine|yesterday take_break stop_using quit
      forever double_up restart fell_asleep stop+happens|lose|back|reverse time_off fell_off lapsed
      not_done|used+weeks|days|month nothing+days|week+ill|sick|away|busy pick_up|back+where|routine|again
      back_track get_back_into slacked slacking neglected break+weeks|month|days resume
      slacking+fortnight|weeks|matter not+skincare|routine+week|weeks|days|month`,
    answer:
      'A missed night changes nothing, so carry on and do not double up. After a break of two weeks or more, restart a retinoid or an acid at twice a week. If you stop for good, skin slowly returns to how it was, and gets no worse than that.',
  },
  {
    id: 'tolerance',
    title: 'Does skin get used to products?',
    cues: `immune tolerance plateau stopped|stop_working get_used dependent addicted thinning thinner+retinoid
      used_same+years|long lose+effectiveness|effect no_longer+work anymore+work resistant thin+retinoid
      not+work+anymore used_work less_effective wear_off+time|months accustomed adapt+skin
      forever+keep|use|using stopped_doing|helping`,
    answer:
      'Skin does not become immune to a product or dependent on it, and retinoids do not thin it. Progress levels off because the early gains are made, and carrying on keeps them. If something really has stopped working, check whether it has gone off.',
  },
  {
    id: 'scrubs',
    title: 'Are scrubs bad for my skin?',
    cues: `scrub physical+exfoliant manual+exfoliant brush washcloth flannel loofah konjac apricot walnut
      grains beads gritty+exfoliant mitt foreo clarisonic sugar_scrub st_ives
      exfoliant_glove|gloves|cloth|sponge gommage muslin sponge scrubbing`,
    leadsTo: 'exfoliation',
    answer:
      'A fine scrub or soft cloth once a week does no harm to sturdy skin, but physical exfoliation is easy to overdo and it aggravates spots. A chemical exfoliant works more evenly. Use one or the other, and neither on a retinoid night.',
  },
  {
    id: 'peels',
    title: 'Are home peels safe?',
    cues: `chemical|acid|exfoliant|home|strong|glycolic|aha|bha_peel peeling_solution peel_pads tca
      peel+30|percent|safe|home|mask|weekly|red|blood|kit`,
    leadsTo: 'exfoliation',
    namesHarsh: true,
    answer:
      'A rinse-off peel is far stronger than a leave-on acid, and can burn. Patch test, keep strictly to the time on the pack, use it once a week at most, and skip retinoids for a few nights either side. Leave professional-strength peels to a professional.',
  },
  {
    id: 'double-cleansing',
    title: 'Do I need to double cleanse?',
    cues: `double_cleanser oil|balm_cleanser cleanser_oil|balm micellar wipes
      remove|remover|removing|take+makeup|sunscreen|mascara makeup|sunscreen_off mascara|eyeliner+off|remove
      get+makeup|sunscreen+off cleanser_twice+night|row two_cleanser first|second_cleanser
      cleanser_twice+necessary|need|evening two_step_cleanser cleanser_balm|milk+makeup
      wash|cleanse_twice+overkill|necessary|row`,
    leadsTo: 'cleanser',
    answer:
      'Double cleansing is an oil, balm or micellar water to lift makeup and water-resistant sunscreen, then your usual cleanser. It is worth it only on evenings when you wear those. Rinse micellar water off, and keep wipes for emergencies.',
  },
  {
    id: 'water',
    title: 'Should I wash with hot or cold water?',
    cues: `hot|cold|warm|lukewarm|hard|cool_water hot_or_cold shower steam sauna ice icing water_temperature
      water+hot|cold|warm|temperature splash steam+pore boiling|scalding|freezing|icy+water|shower tap_water
      limescale bath`,
    answer:
      'Lukewarm is best. Hot water and steam strip oil and bring on redness, and cold water or ice only takes down puffiness for a while: neither opens or closes pores. In a hard-water area, use a soap-free cleanser and moisturise straight after.',
  },
  {
    id: 'slugging',
    title: 'What is slugging?',
    cues: `slug slugging vaseline petrolatum petroleum aquaphor occlusive+night|seal|last slugging+breakout`,
    namesHarsh: true,
    answer:
      'Slugging is a thin film of petrolatum, such as Vaseline, as the last step at night, to seal water in. It is very good for dry, tight skin. Keep it for recovery nights, since sealing in a retinoid or an acid makes it harsher.',
    skin: { oily: 'Oily skin may find it too heavy, so try it on dry patches only.' },
  },
];
