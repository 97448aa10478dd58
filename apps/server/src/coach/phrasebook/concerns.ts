/** What people want to change about their skin. */
export const CONCERNS = {
  breakouts: `how do I get rid of pimples | best ingredient to stop spots coming back | I keep breaking out
    on my chin and jaw | adult acne will not go away | what treats or prevents zits on my cheeks and
    forehead | acne-prone skin, blemishes everywhere | I get new spots all the time | my jaw is covered in
    pimples | what clears acne | still getting zits as an adult | my forehead keeps erupting | how to stop
    breaking out | what works on spots | I have tried everything for my acne | constant breakouts on my
    cheeks | I want clear skin | my face is full of pimples | best active for blemishes | spots keep coming
    back in the same place | why am I so spotty | small pimples all along my jaw lately | what can I get
    from the chemist for spots | I am thirty and still breaking out | my chin is never clear | whiteheads
    keep popping up | what should I use on acne prone skin | as soon as one spot goes another turns up | how
    do I prevent pimples | spots where my mask sits | what ingredient is best for zits | my skin will not
    clear up | routine for spotty skin | pimples on my cheeks will not quit | spots on my cheeks and neck
    that keep coming`,
  'one-spot': `do pimple patches work | how do I shrink a zit overnight | I cannot stop picking at my face |
    a massive painful pimple just appeared | emergency fix for one zit | should I leave a whitehead alone |
    there is a volcano on my chin | one enormous spot on my nose | how to flatten a pimple fast | I keep
    messing with my spots | can I squeeze this whitehead | I cannot leave my skin alone | a painful one is
    brewing under the skin | do the little stickers help | need this zit gone by the morning | what to dab
    on a single spot | I popped it, now what | a mountain has appeared on my forehead | how to break a
    picking habit | do pimple patches help or do I leave it alone | is it bad to pop spots | woke up with a
    big zit, help | how do I get a spot to go down quickly | should I put ice on a pimple | are hydrocolloid
    plasters any good | how do I stop myself squeezing | a blind pimple on my chin | fastest way to kill a
    spot | it has a white head, can I pop it | got a whopper on my chin | a monster of a spot came up |
    there is a third eye on my forehead | I cannot stop touching and picking | a deep sore spot with no
    head, what now | an underground spot that will not surface`,
  'cycle-breakouts': `my skin changes with my monthly cycle | chin spots every month | I flare up the week
    before I am due on | skin goes mad at my time of the month | spots arrive like clockwork each month | my
    hormones wreck my chin | skin has changed since the menopause | oilier around ovulation | should I
    change my routine during my period | premenstrual pimples | I always get spots before my period |
    hormonal chin acne | same week every month my skin flares | PMS skin | perimenopause has changed my skin
    | breaking out mid cycle`,
  blackheads: `my nose is full of little dark dots | clogged pores and closed comedones | small bumps under
    the skin | sebaceous filaments keep refilling | how do I deep clean congested pores | skin-coloured
    bumps that never come to a head | how to clear out the pores on my nose | black specks on my nose and
    chin | my pores are full of gunk | tiny bumps on my forehead that are not red | nose looks like a
    strawberry | how to empty blocked pores | little plugs that come straight back | do pore vacuums work |
    hard white seeds under the skin | my skin is so congested | what dissolves the stuff in my pores | dots
    on my nose will not shift | blackheads come back as soon as I clear them | do nose strips work | how do
    I unclog my nose | grey dots in the pores on my nose | little flesh coloured bumps on my forehead | what
    are sebaceous filaments | my chin feels gritty and clogged | best thing for closed comedones | my nose
    is covered in little black dots | nose is full of black dots | tiny black spots all over my nose | bumpy
    forehead but no actual spots | clogged bumps that are not pimples`,
  pores: `how do I make my pores look smaller | do pores open and close | visible holes on my nose and
    cheeks | can anything tighten or refine them | orange peel skin | my pores are visible from across the
    room | enormous pores on my cheeks | how to get poreless skin | can pores be closed | makeup sinks into
    my pores | what refines pores | my pores look stretched | pores getting more obvious with age | can I
    shrink my pores | big open pores next to my nose | my pores look like craters | what minimises pores |
    you can see every pore in photos | does primer shrink pores`,
  'dark-spots': `what evens out skin tone | best ingredient for sunspots and patchy colour | brownish
    patches on my cheekbones and upper lip from years in the sun | blotchy, darker areas | what lightens
    them | my skin tone is patchy and uneven | how to lighten the darker skin around my mouth | brown marks
    from the sun | stains on my face | how do I get an even colour | age spots on my temples | what is good
    for pigmentation | a shadow above my lip | my forehead is darker than the rest of my face | best
    brightening ingredient for spots of pigment | my complexion is different colours | years of sun have
    left blotches | how do I fade sun spots | what is best for hyperpigmentation | brown patches on my
    forehead after summer | my skin colour is uneven | can I fade freckles | discolouration on my cheeks |
    dark around the mouth | sun damage on my face, what reverses it | brown splodges from years of
    sunbathing | anything else for pigmentation | liver spots on my face | how can I remove the brown spots
    on my face | I want to get rid of brown spots | which cream is good for a brown spot | how do I get rid
    of the dark patch on my upper lip | a pigmentation moustache`,
  marks: `red and brown marks after pimples | can skincare fix old scars | the pimple healed but left a
    stain | post-acne discolouration takes forever to go | dents and pits in my cheeks | every pimple leaves
    a dark spot behind | red marks stay long after the spot has gone | what helps acne scars | old breakouts
    left dents | the spots have healed but I can still see where they were | purple marks where I had zits |
    how to fade what is left after acne | I picked and now there is a mark | can creams fill in pitted skin
    | spots are gone but the red marks are still there | how long do acne marks take to fade | brown marks
    where pimples used to be | what fades scars from spots | my cheeks are scarred from teenage acne |
    leftover marks from a breakout | how do I stop spots leaving a mark | I cannot get rid of these marks`,
  lines: `which ingredient boosts collagen | what builds collagen | best anti-ageing ingredient | how do I
    prevent signs of age and keep skin looking young | creases between my brows and around my mouth | I am
    starting to look older | what slows or reverses ageing | a groove between my eyebrows | lines across my
    forehead | how to avoid getting wrinkles | I want to keep looking young | creases at the corners of my
    eyes | folds from my nose to my mouth | best thing for anti ageing | my face is starting to show its age
    | how to soften lines | little lines above my lip | can I turn back the clock | botox in a bottle |
    which anti aging ingredients really work | first wrinkles showing, what do I use | what is proven for
    wrinkles | crows feet when I smile | can a cream get rid of frown lines | forehead creases are getting
    deeper | smile lines, anything help | how do I slow down skin ageing | fine lines under my eyes | I get
    creases when I raise my eyebrows | lines appear when I squint`,
  firmness: `is there a cream that lifts | losing bounce in my cheeks | my face is losing its shape and
    volume | slack, loose skin along the jaw | my skin has lost its spring | everything is heading south |
    my cheeks are dropping | how to tighten a soft jawline | skin feels loose after losing weight | do
    lifting creams work | how to get the bounce back | my face looks deflated | less elastic than it was |
    my jawline is starting to sag | what helps elasticity | getting jowls | how do I firm up my face | my
    skin is drooping | does anything tighten skin | my cheeks feel less tight than they used to | my face is
    going south | gravity is winning`,
  dullness: `my face looks flat and tired | how do I get a healthy bright complexion | my complexion has no
    life in it | I want to look fresh, awake and lit from within | lost my glow | I look washed out | my
    skin looks dead | how to look more awake and fresh | no glow at all | my face is grey and lifeless | how
    to get radiant skin | I look ill without makeup | what perks up tired skin | I want that healthy shine |
    complexion looks muddy | my skin looks so blah | how do I get my glow back | face looks sallow and tired
    | what brightens skin | I look grey in the mornings | my skin has no radiance`,
  texture: `my skin feels uneven to the touch | how do I get soft, smooth skin | uneven surface that shows
    under light | not smooth, with little ridges | my skin feels like sandpaper | how to get baby smooth
    skin | my cheeks look bumpy in the light | skin is not smooth to touch | I want an airbrushed finish |
    coarse uneven surface | what resurfaces skin | lots of texture under my foundation | my skin is rough
    and bumpy | how do I smooth my skin | my forehead feels grainy | uneven texture on my cheeks | skin
    looks lumpy in side light`,
  redness: `my cheeks go pink easily | what soothes a red face | I blush and flush a lot | red around my
    nose | calming ingredients for angry, inflamed skin | my nose is always red | my cheeks are permanently
    flushed | I look like a tomato | how to tone down pink skin | what takes the red out | I go red at the
    slightest thing | little red veins by my nose | what is calming for a ruddy face | people ask if I am
    sunburnt and I am not | how do I calm rosy cheeks | my face goes red after wine or spicy food | always
    pink round the nose and chin | best ingredient for redness | I flush really easily | what reduces a red
    complexion`,
  'dark-circles': `I wake up with bags under my eyes | shadows under the eyes | my eyes look exhausted |
    blue or purple under my eyes | baggy lower lids when I wake up | it is dark under my eyes | I always
    look tired around the eyes | my eyes are puffy in the mornings | purple shadows below my eyes | I look
    like a panda | what shrinks eye bags | black rings round the eyes | hollow under eyes | my face is puffy
    when I wake | how to depuff | dark circles even when I sleep well | what helps under eye bags | people
    keep saying I look tired | raccoon eyes | cried last night, how do I depuff | does anything work on dark
    under eyes`,
  'dry-skin': `my face is so dry and tight | routine for very dry, flaking skin | flakes around my nose and
    mouth | it feels like paper however much cream I use | peeling, rough, thirsty cheeks | my skin feels
    like it will crack | nothing moisturises me enough | my face drinks cream and is still dry | flakes on
    my cheeks and nose | tight after washing | what helps very dry skin | my skin is like a desert | scaly
    dry bits | my face is peeling with dryness | I need something richer | my cheeks are flaky and rough |
    skin feels tight all day | dry patches that makeup clings to | still dry an hour after moisturising | my
    face is parched | what should I use for dry skin | a bit flaky round the nose | flaky bits round my nose
    and brows | my face feels like cardboard | my skin feels like leather | my face feels like parchment`,
  dehydration: `oily but tight at the same time | how do I get more moisture into my skin | my skin lacks
    water | signs of dehydration | what is the most hydrating ingredient | difference between dry and
    dehydrated | shiny on top but tight underneath | how to hydrate my skin | skin looks crinkly and thirsty
    | greasy and flaky at once | how to hold water in the skin | how to plump my skin up | am I lacking oil
    or water | is my skin dry or just dehydrated | my skin feels tight but looks oily | how do I get more
    hydration | fine crinkles when I pinch my cheek | my skin looks thirsty`,
  'oily-skin': `my face is an oil slick by noon | routine for oily skin | my forehead and nose get so greasy
    | makeup slides off | how do I control shine and produce less oil | I am a grease ball by the afternoon
    | my face shines by lunch | how to stay matte | my skin makes too much oil | I blot all day | my nose is
    always slick | how to cut down sebum | I wake up greasy | you could fry something on my face | routine
    for an oily face | how do I stop getting so shiny | greasy an hour after washing | what controls oil |
    my forehead is like a mirror | what should I use for oily skin | my glasses slide down my nose with
    grease`,
  'combination-skin': `oily forehead and nose but dry cheeks | some parts are oily and some are dry | half
    of my face is greasy and the other half dry | shiny T-zone and tight cheeks | my skin is both oily and
    dry | mixed skin, what to use | different products for different areas of my face | routine for combo
    skin | oily nose and dry everywhere else | what suits combination skin | greasy down the middle and
    flaky at the sides | do I need two moisturisers for my T-zone and cheeks | forehead oily, cheeks dry,
    what moisturiser`,
  'sensitive-skin': `my skin reacts to everything | gentle routine for delicate skin | my skin freaks out at
    every new product | it cannot tolerate anything | what will not upset easily irritated skin | my skin
    hates everything | anything I try makes me red | I react to most products | what is safe for touchy skin
    | very reactive face | everything stings on me | I need the mildest routine | my skin is easily upset |
    I am scared to try things because I always react | what should I use on sensitive skin | which
    ingredients are gentle enough for reactive skin | nearly everything irritates me | my skin is really
    fussy | what should sensitive skin avoid | my skin is super reactive, where do I start`,
  barrier: `I think I over-exfoliated | everything stings and my face is tight and shiny | signs of a
    damaged moisture barrier | I used too many strong things and now even water hurts | how long does the
    barrier take to heal | I overdid the acids | I think I have damaged my skin with too many actives |
    plain moisturiser suddenly stings | my face is raw and shiny after too much exfoliating | how to rebuild
    the barrier | how to tell if my barrier is broken | I went overboard and need to reset | my skin is
    fried | how to recover from over exfoliation | have I wrecked my skin barrier | used acids every day and
    now it all burns | how do I fix a damaged barrier | my skin is shiny, tight and stingy | what are the
    signs of over exfoliating | products that were fine now sting | I nuked my skin with acids | I burned my
    face out with actives | I went too hard on the exfoliating`,
  lips: `my lips are always dry | which lip balm is best | my lips are always peeling | sore cracked lips |
    which balm works | am I addicted to lip balm | flaky lips in the cold | do lips need sunscreen | are lip
    scrubs good | how to get soft lips | chapped lips no matter what | my lips flake all winter | what is
    good for dry lips | do lip masks work`,
  body: `rough bumps on the backs of my arms | spots on my back | body lotion on my face | bumps on my
    thighs and bum | scaly shins, rough elbows and cracked heels | dark underarms | spots on my bum | buttne
    | acne on my back and chest | rough bumps on my upper arms | dry scaly legs | can I use leftover serum
    on my body | dark knees and elbows | my hands are so dry | anything for stretch marks | cracked heels |
    skincare below the neck | chicken skin on my arms | bacne, what helps | strawberry legs | can I use
    glycolic acid on my underarms | do I need body lotion | pimples on my shoulders | ashy legs | can
    retinol go on my hands | spotty back, what helps | spots on my chest and shoulders | dry itchy shins`,
  shaving: `razor bumps and ingrown hairs | can I wax while using retinol | irritation and bumps after I
    shave | do I shave before or after skincare | razor burn on my neck | what to put on after shaving |
    ingrown hairs on my jaw | skincare with a beard | is shaving my peach fuzz a good idea | getting my
    brows waxed, do I pause anything | shaving leaves me bumpy | how do I stop ingrown hairs | red bumps
    after shaving | can I dermaplane with retinol | is aftershave bad | can I use acid after I shave |
    threading and retinol | itchy skin under my beard | my neck gets bumpy after the razor | can I wax my
    lip while on retinol | is it safe to wax my upper lip`,
};
