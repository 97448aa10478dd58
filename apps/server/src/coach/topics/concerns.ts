import type { Topic } from './types';

/** What people want to change about their skin. */
export const CONCERNS: Topic[] = [
  {
    id: 'breakouts',
    title: 'What helps with breakouts?',
    cues: `breakout clear_skin clear_up whitehead maskne cyst breakout+stop|prevent|help|keep|best|treat
      breakout+new|always|constant|constantly|still|adult|chin|jaw|jawline|forehead|cheeks|everywhere
      pizza_face clearer_skin`,
    broad: true,
    goal: 'breakouts',
    leadsTo: 'salicylic-acid',
    answer:
      'For breakouts, salicylic acid, benzoyl peroxide and azelaic acid all have controlled trials behind them. Pick one, use it over the whole area, keep the rest of your routine gentle, and give it 8 to 12 weeks. Deep, painful or scarring spots are for a dermatologist.',
    skin: { sensitive: 'With sensitive skin, start every third day, over moisturiser.' },
  },
  {
    id: 'one-spot',
    title: 'Should I pop a pimple?',
    cues: `pop squeeze pick_at|skin|face|breakout stop_picking hydrocolloid breakout_patch|sticker
      spot_treatment breakout+overnight|tomorrow|fast|quick|huge|big|giant|shrink extract+breakout|blackhead
      pick+breakout|scab popping ice+breakout under_skin_breakout blind_breakout dry_out+breakout stickers
      breakout+massive|enormous|monster|angry|ripe|date|single picker fiddling|touching+breakout one_breakout
      no_head`,
    answer:
      'Try not to pop or pick: squeezing makes a spot last longer and mark more. A hydrocolloid patch protects it and keeps fingers off, and a dab of benzoyl peroxide or a cold compress can take it down a little. Nothing clears one overnight.',
  },
  {
    id: 'cycle-breakouts',
    title: 'Why do I break out before my period?',
    cues: `period|menstrual|pms|hormone|hormonal|ovulation+breakout|skin menopause perimenopause time_month
      period monthly|menstrual_cycle breakout+every|each_month cycle+breakout|skin|oily luteal premenstrual
      due+breakout`,
    leadsTo: 'salicylic-acid',
    answer:
      'Skin often gets oilier and breaks out in the week before a period, and drier around menopause. Keep a steady routine through the month rather than react to each change, and your check-ins will show the pattern. For anything to do with hormones, see a doctor.',
  },
  {
    id: 'blackheads',
    title: 'How do I get rid of blackheads?',
    cues: `blackhead clog congest comedone filament unclog black_dots nose_strips pore_strips blocked_pores
      tiny|little|small_bumps bumps+forehead dots+nose gunk+pore|nose plugs milia clogged|blocked+pore|nose
      strawberry_nose black|dark|grey|gray+specks|dots|bits+nose|chin|pore flesh|skin_coloured|colored_bumps
      stuff|dirt|junk+pore`,
    goal: 'breakouts',
    leadsTo: 'salicylic-acid',
    answer:
      'Blackheads and clogged pores are plugs of oil and dead cells, not dirt. Salicylic acid a few times a week loosens them, and a retinoid on other nights helps keep them away. Strips and squeezing last only days, and the even grey dots on a nose are normal and always refill.',
  },
  {
    id: 'pores',
    title: 'Can I shrink my pores?',
    cues: `pore large|big|huge|open|visible|enlarged|shrink|minimise|minimize|smaller|tighten+pore
      pore+craters|massive|giant|enormous|obvious|gaping|size|close|refine holes+nose|cheeks orange_peel`,
    broad: true,
    leadsTo: 'niacinamide',
    answer:
      'Pore size is mostly inherited, and pores do not open or close. They look smaller when they are clear and less oily: salicylic acid helps with the first, and niacinamide lowered oil in two trials. Sunscreen keeps the skin around them firm.',
  },
  {
    id: 'dark-spots',
    title: 'How do I fade dark spots?',
    cues: `dark|brown|sun|age|liver_spots|patches|marks hyperpigmentation pigmentation pigment discoloration
      discolouration uneven|even+tone|complexion sun_damage freckles fade lighten spots+fade|fading|sun
      blotches mottled patchy+tone|color|colour|skin even_out darker+patches|area|around whiten brownish
      brown|darker+patches stains|staining+face|skin|sun tan|dark_moustache|mustache two_tone splotchy
      dark|brown_patch+upper_lip`,
    broad: true,
    goal: 'tone',
    leadsTo: 'niacinamide',
    answer:
      'To fade dark spots and uneven pigment, start with daily sunscreen, without which little else works. Then add one of niacinamide, vitamin C, Thiamidol or a retinoid, and allow two to six months. Show a dermatologist any single spot that is new or changing.',
  },
  {
    id: 'marks',
    title: 'How do I fade the marks that spots leave?',
    cues: `scar scarring pih breakout+mark post_breakout|inflammatory left_behind marks+left|old|leave pitted
      indented pockmark breakout+leave|left|healed|gone|afterwards red|purple|pink_marks blemish_marks
      dents|pits|craters+cheeks|breakout|face breakout+stain|shadow|trace|ghost|aftermath ice_pick boxcar`,
    goal: 'tone',
    leadsTo: 'niacinamide',
    answer:
      'Flat red or brown marks left by spots fade by themselves over months, and faster with daily sunscreen and no picking. Niacinamide or a retinoid can help the brown ones. Dented or raised scars are beyond skincare, and a dermatologist has treatments for them.',
  },
  {
    id: 'lines',
    title: 'What works for fine lines and wrinkles?',
    cues: `wrinkle fine|forehead|smile|frown|laugh_lines lines aging antiaging younger youthful crepey
      collagen elevens 11s creases look_old|older wrinkly furrow nasolabial marionette age_well|gracefully
      look+ancient boost|build|make_collagen frown frowning`,
    broad: true,
    goal: 'lines',
    leadsTo: 'retinol',
    answer:
      'For fine lines and wrinkles, two things have the best evidence: sunscreen every morning to prevent them, and a retinoid at night to soften them over three to six months. Peptides and bakuchiol are gentler and less proven. No cream removes a deep fold.',
  },
  {
    id: 'firmness',
    title: 'Can skincare firm sagging skin?',
    cues: `sag saggy jowls firm firmer firmness elasticity loose|tighten|lift+skin|face|jaw droop
      jawline+south|soft|losing|definition bounce bouncy turkey_neck double_chin gravity hollow+cheeks`,
    goal: 'lines',
    leadsTo: 'retinol',
    answer:
      'Only a little. Retinol improved measured firmness in a controlled trial, and sunscreen slows further loss, but sagging comes from layers that no cream reaches. For a real lift, a dermatologist can explain the options.',
  },
  {
    id: 'dullness',
    title: 'How do I get my dull skin to glow?',
    cues: `dull glow glowy radiance radiant brighten brighter lacklustre lackluster sallow lifeless
      tired+look grey|gray_skin luminous washed_out drab blah zombie tired_skin|face corpse no_life
      look+dead|flat|sickly|exhausted|pasty pasty vibrant sparkle fresh+look|face lustre luster`,
    broad: true,
    goal: 'tone',
    leadsTo: 'vitamin-c',
    answer:
      'Dull skin is usually short of water or carrying dead cells. Moisturise well, use an AHA once or twice a week, and add vitamin C under sunscreen in the morning. More exfoliation than that takes the glow away again.',
  },
  {
    id: 'texture',
    title: 'How do I smooth rough texture?',
    cues: `texture rough bumpy smooth smoother sandpaper bumps uneven+surface|feel grainy gritty braille
      lumpy coarse pebbly soft+skin|face softer silky not_smooth`,
    broad: true,
    goal: 'texture',
    leadsTo: 'lactic-acid',
    answer:
      'Glycolic acid, lactic acid and retinal each smoothed rough texture in controlled trials. Choose one, start twice a week, and moisturise, since dryness feels rough too. Some texture is simply what skin looks like.',
  },
  {
    id: 'redness',
    title: 'How do I calm redness?',
    cues: `redness red flush blotchy ruddy rosy capillaries pink+cheeks|face|nose calm|soothe+skin|face
      soothing tomato beetroot blush blushing inflamed red+cheeks|nose|face|always thread|spider_veins
      flushed`,
    broad: true,
    goal: 'calm',
    leadsTo: 'panthenol',
    answer:
      'To calm redness, first take away what provokes it: hot water, scrubs, fragrance and too many actives. Then try panthenol, colloidal oatmeal or azelaic acid, with daily sunscreen. Redness that stays for weeks or keeps returning is for a dermatologist to look at.',
  },
  {
    id: 'dark-circles',
    title: 'What helps dark circles and puffy eyes?',
    cues: `circles eye_bags bags+eye puffy puffiness depuff undereye under_eye+dark|tired|shadow|hollow panda
      under_eyes+blue|purple|bags|darkness darkness+eyes eyes+dark|tired raccoon
      under_eyes+tired|shadows|rings|black|grey|sunken rings|shadows+eyes tear_trough eyebags`,
    leadsTo: 'caffeine',
    answer:
      'Dark circles and bags under the eyes are mostly inherited, or down to sleep, so creams do little. Something cool eases morning puffiness, caffeine has one very small study behind it, and sunscreen helps where the circles are brown.',
  },
  {
    id: 'dry-skin',
    title: 'What should I do for dry skin?',
    cues: `dry dryness flake parched ashy dry_patches scaly cracked tight+skin|face desert flaky_patches|skin
      sahara lizard snake|crocodile_skin papery chalky+skin|face crispy`,
    isSkinType: true,
    broad: true,
    goal: 'hydration',
    leadsTo: 'moisturiser',
    answer:
      'For dry or flaky skin, wash with a cream cleanser and lukewarm water, and put a thick moisturiser on while your face is damp. Urea has the best evidence, with ceramides and panthenol close behind. Go easy on acids and retinoids until it is comfortable.',
  },
  {
    id: 'dehydration',
    title: 'Is my skin dry or dehydrated?',
    cues: `dehydrated dehydration hydrate hydration tight+oily|shiny dry+dehydrated moisture plump thirsty
      lack+water tight+greasy|oil dry+underneath oily+flaky lacks|needs+water oily|greasy+parched|thirsty`,
    goal: 'hydration',
    leadsTo: 'hyaluronic-acid',
    answer:
      'Dry skin is short of oil and tends to stay so. Dehydrated skin is short of water, which can happen to any type, and feels tight even when shiny. To hydrate it, wash more gently, put glycerin or hyaluronic acid on damp skin, and seal it with moisturiser.',
  },
  {
    id: 'oily-skin',
    title: 'How do I manage oily skin?',
    cues: `oily greasy grease shiny shine sebum oiliness mattify matte
      oil+control|excess|reduce|less|produce|slick oil+face|forehead|midday|noon|afternoon blotting fry_egg
      chip_pan frying_pan disco_ball oil+nose|lunch|much|skin+produce|makes|gets glistening`,
    isSkinType: true,
    broad: true,
    leadsTo: 'niacinamide',
    answer:
      'For oily skin, wash gently twice a day and keep to a light gel moisturiser and a fluid sunscreen. Niacinamide lowered oil in two controlled trials, and salicylic acid keeps pores clear. Scrubbing and harsh toners irritate without stopping the shine.',
  },
  {
    id: 'combination-skin',
    title: 'How do I care for combination skin?',
    cues: `combination_skin combo_skin t_zone tzone oily+dry+cheeks|forehead|nose
      combination+oily|dry|face|routine combo_oily|dry greasy|shiny+dry|flaky+cheeks|forehead|nose`,
    isSkinType: true,
    broad: true,
    answer:
      'Treat combination skin by zone. Use a gentle cleanser and a light moisturiser all over, with more cream on dry cheeks, and keep salicylic acid or niacinamide for the oily T-zone.',
  },
  {
    id: 'sensitive-skin',
    title: 'What suits sensitive skin?',
    cues: `sensitive reactive react_everything everything+sting|irritate|react easily_irritated delicate
      react+easily|lot|most fussy gentle+products|routine|ingredients freaks not_tolerate
      every_product+react|irritate|sting hypersensitive temperamental picky+skin
      everything|whatever+red|burn|flare|upset reactive+start`,
    isSkinType: true,
    broad: true,
    goal: 'calm',
    answer:
      'Sensitive skin does best on few products: a cream cleanser, a fragrance-free moisturiser and a mineral sunscreen. Patch test anything new, and add one thing at a time. Niacinamide, panthenol and PHAs are gentler ways in than retinol or glycolic acid.',
  },
  {
    id: 'barrier',
    title: 'How do I repair my skin barrier?',
    cues: `barrier overexfoliated over_exfoliant overdid overdone overdoing exfoliant+too_much went_overboard
      stripped raw too_many_actives everything+sting|burn exfoliant+overused|overuse
      even+water|moisturiser+sting|burn repair+skin compromised wrecked|destroyed|damaged|fried_skin|face
      think+ruined+skin went_too_hard|far overuse too_much_exfoliant|retinoid plasticky
      nuked|torched|trashed+exfoliant|actives`,
    goal: 'calm',
    leadsTo: 'ceramides',
    namesHarsh: true,
    answer:
      'Tightness, shine and stinging from plain products suggest an overworked barrier, often from over-exfoliating. Stop acids, retinoids and scrubs, and use only a gentle cleanser, a moisturiser with ceramides or panthenol, and sunscreen. Most skin settles in two to four weeks. If yours does not, see a dermatologist.',
  },
  {
    id: 'lips',
    title: 'What helps chapped lips?',
    cues: 'lip chapped chapstick lip+dry|peel|crack|balm',
    answer:
      'For dry or chapped lips, use a plain balm with petrolatum, often and at bedtime, and one with SPF by day. Skip mint, scrubs and licking, and keep retinoids and acids away from them. Cracks that last for weeks are for a doctor.',
  },
  {
    id: 'body',
    title: 'Can I use face actives on my body?',
    cues: `body bacne back+breakout+shoulders|chest back_breakout arms legs elbows knees feet heels hands
      underarms armpits stretch_marks cellulite butt bum thighs shoulders back+bumps|rough chest+breakout
      breakout_back strawberry|chicken_skin shins knuckles stomach tummy bikini
      back+spotty|breakout+shoulder|gym|upper breakout_back|shoulders|chest+what|helps`,
    answer:
      'Body skin is thicker and takes the same actives well. Urea or lactic acid smooths rough arms, legs and heels, and a benzoyl peroxide or salicylic acid wash suits a back that breaks out. Creams do little for stretch marks or dimpling, and body products can be too strong for a face.',
  },
  {
    id: 'shaving',
    title: 'How does shaving fit with my routine?',
    cues: `shave razor ingrown aftershave beard stubble wax dermaplaning dermaplane threading hair_removal
      epilator epilate tweezing peach_fuzz facial_hair razor+bumpy|bumps|neck`,
    namesHarsh: true,
    answer:
      'Shaving exfoliates, so shave with the grain on wet, lathered skin, moisturise, and leave acids and retinoids until the next night. Salicylic acid on other days helps with ingrown hairs. Pause retinoids for about a week before waxing, which can lift the skin.',
  },
];
