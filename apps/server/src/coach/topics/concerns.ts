import type { Topic } from './types';

/** What people want to change about their skin. */
export const CONCERNS: Topic[] = [
  {
    id: 'breakouts',
    title: 'What helps with breakouts?',
    cues: 'breakout clear_skin clear_up whitehead maskne cyst breakout+stop|prevent|help|keep|best|treat',
    asks: `How do I get rid of pimples? Best ingredient to stop spots coming back. I keep breaking out on my
      chin and jaw. Adult acne will not go away. What treats or prevents zits on my cheeks and
      forehead? Acne-prone skin, blemishes everywhere.`,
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
    cues: `pop squeeze pick_at|skin|face|breakout stop_picking hydrocolloid breakout_patch|sticker spot_treatment
      breakout+overnight|tomorrow|fast|quick|huge|big|giant|shrink extract+breakout|blackhead
      pick+breakout|scab popping ice+breakout under_skin_breakout blind_breakout dry_out+breakout
      stickers`,
    asks: `Do pimple patches work? How do I shrink a zit overnight? I cannot stop picking at my face. A massive
      painful pimple just appeared. Emergency fix for one zit. Should I leave a whitehead alone?`,
    answer:
      'Try not to pop or pick: squeezing makes a spot last longer and mark more. A hydrocolloid patch protects it and keeps fingers off, and a dab of benzoyl peroxide or a cold compress can take it down a little. Nothing clears one overnight.',
  },
  {
    id: 'cycle-breakouts',
    title: 'Why do I break out before my period?',
    cues: `period|menstrual|pms|hormone|hormonal|ovulation+breakout|skin menopause perimenopause time_month period
      monthly|menstrual_cycle`,
    asks: 'My skin changes with my monthly cycle. Chin spots every month.',
    leadsTo: 'salicylic-acid',
    answer:
      'Skin often gets oilier and breaks out in the week before a period, and drier around menopause. Keep a steady routine through the month rather than react to each change, and your check-ins will show the pattern. For anything to do with hormones, see a doctor.',
  },
  {
    id: 'blackheads',
    title: 'How do I get rid of blackheads?',
    cues: `blackhead clog congest comedone filament unclog black_dots nose_strips pore_strips blocked_pores
      tiny|little|small_bumps bumps+forehead dots+nose gunk+pore|nose plugs milia
      clogged|blocked+pore|nose`,
    asks: `My nose is full of little dark dots. Clogged pores and closed comedones. Small bumps under the skin.
      Sebaceous filaments keep refilling. How do I deep clean congested pores? Skin-coloured bumps
      that never come to a head.`,
    goal: 'breakouts',
    leadsTo: 'salicylic-acid',
    answer:
      'Blackheads and clogged pores are plugs of oil and dead cells, not dirt. Salicylic acid a few times a week loosens them, and a retinoid on other nights helps keep them away. Strips and squeezing last only days, and the even grey dots on a nose are normal and always refill.',
  },
  {
    id: 'pores',
    title: 'Can I shrink my pores?',
    cues: 'pore large|big|huge|open|visible|enlarged|shrink|minimise|minimize|smaller|tighten+pore',
    asks: `How do I make my pores look smaller? Do pores open and close? Visible holes on my nose and cheeks.
      Can anything tighten or refine them? Orange peel skin.`,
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
      brown|darker+patches`,
    asks: `What evens out skin tone? Best ingredient for sunspots and patchy colour. Brownish patches on my
      cheekbones and upper lip from years in the sun. Blotchy, darker areas. What lightens them?`,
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
      indented pockmark breakout+leave|left|healed|gone|afterwards red|purple|pink_marks blemish_marks`,
    asks: `Red and brown marks after pimples. Can skincare fix old scars? The pimple healed but left a stain.
      Post-acne discolouration takes forever to go. Dents and pits in my cheeks.`,
    goal: 'tone',
    leadsTo: 'niacinamide',
    answer:
      'Flat red or brown marks left by spots fade by themselves over months, and faster with daily sunscreen and no picking. Niacinamide or a retinoid can help the brown ones. Dented or raised scars are beyond skincare, and a dermatologist has treatments for them.',
  },
  {
    id: 'lines',
    title: 'What works for fine lines and wrinkles?',
    cues: `wrinkle fine|forehead|smile|frown|laugh_lines lines aging antiaging younger youthful crepey collagen
      elevens 11s creases look_old|older wrinkly`,
    asks: `Best anti-ageing ingredient. How do I prevent signs of age and keep skin looking young? Creases
      between my brows and around my mouth. I am starting to look older. What slows or reverses
      ageing?`,
    broad: true,
    goal: 'lines',
    leadsTo: 'retinol',
    answer:
      'For fine lines and wrinkles, two things have the best evidence: sunscreen every morning to prevent them, and a retinoid at night to soften them over three to six months. Peptides and bakuchiol are gentler and less proven. No cream removes a deep fold.',
  },
  {
    id: 'firmness',
    title: 'Can skincare firm sagging skin?',
    cues: 'sag saggy jowls firm firmer firmness elasticity loose|tighten|lift+skin|face|jaw droop',
    asks: `Is there a cream that lifts? Losing bounce in my cheeks. My face is losing its shape and volume.
      Slack, loose skin along the jaw.`,
    goal: 'lines',
    leadsTo: 'retinol',
    answer:
      'Only a little. Retinol improved measured firmness in a controlled trial, and sunscreen slows further loss, but sagging comes from layers that no cream reaches. For a real lift, a dermatologist can explain the options.',
  },
  {
    id: 'dullness',
    title: 'How do I get my dull skin to glow?',
    cues: `dull glow glowy radiance radiant brighten brighter lacklustre lackluster sallow lifeless tired+look
      grey|gray_skin luminous washed_out drab blah zombie tired_skin|face`,
    asks: `My face looks flat and tired. How do I get a healthy bright complexion? My complexion has no life in
      it. I want to look fresh, awake and lit from within. Lost my glow.`,
    broad: true,
    goal: 'tone',
    leadsTo: 'vitamin-c',
    answer:
      'Dull skin is usually short of water or carrying dead cells. Moisturise well, use an AHA once or twice a week, and add vitamin C under sunscreen in the morning. More exfoliation than that takes the glow away again.',
  },
  {
    id: 'texture',
    title: 'How do I smooth rough texture?',
    cues: 'texture rough bumpy smooth smoother sandpaper bumps uneven+surface|feel grainy gritty',
    asks: `My skin feels uneven to the touch. How do I get soft, smooth skin? Uneven surface that shows under
      light. Not smooth, with little ridges.`,
    broad: true,
    goal: 'texture',
    leadsTo: 'lactic-acid',
    answer:
      'Glycolic acid, lactic acid and retinal each smoothed rough texture in controlled trials. Choose one, start twice a week, and moisturise, since dryness feels rough too. Some texture is simply what skin looks like.',
  },
  {
    id: 'redness',
    title: 'How do I calm redness?',
    cues: 'redness red flush blotchy ruddy rosy capillaries pink+cheeks|face|nose calm|soothe+skin|face soothing',
    asks: `My cheeks go pink easily. What soothes a red face? I blush and flush a lot. Red around my nose.
      Calming ingredients for angry, inflamed skin.`,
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
      under_eyes+blue|purple|bags|darkness darkness+eyes eyes+dark|tired raccoon`,
    asks: `I wake up with bags under my eyes. Shadows under the eyes. My eyes look exhausted. Blue or purple
      under my eyes. Baggy lower lids when I wake up.`,
    leadsTo: 'caffeine',
    answer:
      'Dark circles and bags under the eyes are mostly inherited, or down to sleep, so creams do little. Something cool eases morning puffiness, caffeine has one very small study behind it, and sunscreen helps where the circles are brown.',
  },
  {
    id: 'dry-skin',
    title: 'What should I do for dry skin?',
    cues: 'dry dryness flake parched ashy dry_patches scaly cracked tight+skin|face desert flaky_patches|skin',
    isSkinType: true,
    asks: `My face is so dry and tight. Routine for very dry, flaking skin. Flakes around my nose and mouth. It
      feels like paper however much cream I use. Peeling, rough, thirsty cheeks.`,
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
      lack+water`,
    asks: `Oily but tight at the same time. How do I get more moisture into my skin? My skin lacks water. Signs
      of dehydration. What is the most hydrating ingredient?`,
    goal: 'hydration',
    leadsTo: 'hyaluronic-acid',
    answer:
      'Dry skin is short of oil and tends to stay so. Dehydrated skin is short of water, which can happen to any type, and feels tight even when shiny. To hydrate it, wash more gently, put glycerin or hyaluronic acid on damp skin, and seal it with moisturiser.',
  },
  {
    id: 'oily-skin',
    title: 'How do I manage oily skin?',
    cues: `oily greasy grease shiny shine sebum oiliness mattify matte oil+control|excess|reduce|less|produce|slick
      oil+face|forehead|midday|noon|afternoon blotting`,
    isSkinType: true,
    asks: `My face is an oil slick by noon. Routine for oily skin. My forehead and nose get so greasy. Makeup
      slides off. How do I control shine and produce less oil?`,
    broad: true,
    leadsTo: 'niacinamide',
    answer:
      'For oily skin, wash gently twice a day and keep to a light gel moisturiser and a fluid sunscreen. Niacinamide lowered oil in two controlled trials, and salicylic acid keeps pores clear. Scrubbing and harsh toners irritate without stopping the shine.',
  },
  {
    id: 'combination-skin',
    title: 'How do I care for combination skin?',
    cues: `combination_skin combo_skin t_zone tzone oily+dry+cheeks|forehead|nose combination+oily|dry|face|routine
      combo_oily|dry`,
    isSkinType: true,
    asks: 'Oily forehead and nose but dry cheeks.',
    broad: true,
    answer:
      'Treat combination skin by zone. Use a gentle cleanser and a light moisturiser all over, with more cream on dry cheeks, and keep salicylic acid or niacinamide for the oily T-zone.',
  },
  {
    id: 'sensitive-skin',
    title: 'What suits sensitive skin?',
    cues: `sensitive reactive react_everything everything+sting|irritate|react easily_irritated delicate
      react+easily|lot|most fussy gentle+products|routine|ingredients freaks not_tolerate
      every_product+react|irritate|sting`,
    isSkinType: true,
    asks: `My skin reacts to everything. Gentle routine for delicate skin. My skin freaks out at every new
      product. It cannot tolerate anything. What will not upset easily irritated skin?`,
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
      even+water|moisturiser+sting|burn repair+skin compromised
      wrecked|destroyed|damaged|fried_skin|face think+ruined+skin`,
    asks: `I think I over-exfoliated. Everything stings and my face is tight and shiny. Signs of a damaged
      moisture barrier. I used too many strong things and now even water hurts. How long does the
      barrier take to heal?`,
    goal: 'calm',
    leadsTo: 'ceramides',
    answer:
      'Tightness, shine and stinging from plain products suggest an overworked barrier, often from over-exfoliating. Stop acids, retinoids and scrubs, and use only a gentle cleanser, a moisturiser with ceramides or panthenol, and sunscreen. Most skin settles in two to four weeks. If yours does not, see a dermatologist.',
  },
  {
    id: 'lips',
    title: 'What helps chapped lips?',
    cues: 'lip chapped chapstick lip+dry|peel|crack|balm',
    asks: 'My lips are always dry. Which lip balm is best?',
    answer:
      'For dry or chapped lips, use a plain balm with petrolatum, often and at bedtime, and one with SPF by day. Skip mint, scrubs and licking, and keep retinoids and acids away from them. Cracks that last for weeks are for a doctor.',
  },
  {
    id: 'body',
    title: 'Can I use face actives on my body?',
    cues: `body bacne back+breakout+shoulders|chest back_breakout arms legs elbows knees feet heels hands underarms
      armpits stretch_marks cellulite butt bum thighs shoulders back+bumps|rough chest+breakout
      breakout_back strawberry|chicken_skin`,
    asks: `Rough bumps on the backs of my arms. Spots on my back. Body lotion on my face. Bumps on my thighs
      and bum. Scaly shins, rough elbows and cracked heels. Dark underarms.`,
    answer:
      'Body skin is thicker and takes the same actives well. Urea or lactic acid smooths rough arms, legs and heels, and a benzoyl peroxide or salicylic acid wash suits a back that breaks out. Creams do little for stretch marks or dimpling, and body products can be too strong for a face.',
  },
  {
    id: 'shaving',
    title: 'How does shaving fit with my routine?',
    cues: 'shave razor ingrown aftershave beard stubble wax dermaplaning dermaplane threading hair_removal',
    asks: `Razor bumps and ingrown hairs. Can I wax while using retinol? Irritation and bumps after I shave. Do
      I shave before or after skincare?`,
    answer:
      'Shaving exfoliates, so shave with the grain on wet, lathered skin, moisturise, and leave acids and retinoids until the next night. Salicylic acid on other days helps with ingrown hairs. Pause retinoids for about a week before waxing, which can lift the skin.',
  },
];
