/** What no topic should claim: a question about a named thing, another subject, or a red flag. */
export const OTHERS = {
  thing: `what does niacinamide do | is retinol worth it | is vitamin C any good | tell me about azelaic
    acid | do peptides work | what is glycolic acid for | is hyaluronic acid hype | how often should I use
    retinol | can I use salicylic acid every day | how many times a week should I exfoliate | when do I
    apply vitamin C | retinol in the morning or at night | what strength of niacinamide | what percent of
    glycolic acid | how long does retinol take to work | how do I apply azelaic acid | does niacinamide have
    side effects | is niacinamide good for oily skin | does retinol help with wrinkles | is salicylic acid
    good for spots | will vitamin C fade dark spots | is lactic acid fine for sensitive skin | do I need a
    toner | what is a serum for | which cleanser should I choose | how often should I wash my face | which
    moisturiser is best for me | do I need moisturiser with oily skin | why is sunscreen so important |
    which sunscreen should I get | is eye cream necessary | are sheet masks worth it | is face oil good |
    what is in my serum | tell me about my toner | is my retinol any good | does my vitamin C work | is my
    serum strong enough | how do I use my toner | what does my cream do | how much retinol do I use | what
    are the benefits of ceramides | should I try bakuchiol | can I use retinol with glycolic acid | is
    niacinamide fine with vitamin C | do my toner and my retinol go together | can I layer my serum over my
    toner | vitamin C before or after niacinamide | retinol and salicylic acid on the same night | does
    moisturiser go before sunscreen | which is better, retinol or bakuchiol | difference between glycolic
    acid and lactic acid | niacinamide versus azelaic acid | is my toner safe with my serum | should I
    alternate retinol and glycolic acid | what is retinal | is my vitamin C underdosed | is there enough
    niacinamide in my serum | does my cream have anything useful in it | what is panthenol for | what is the
    point of an essence | is squalane any good | what are peptides meant to do | never tried an exfoliant,
    where do I begin | how do I pick a moisturiser | will face oil clog me | is tranexamic acid good for
    dark patches | can I put retinol on after my toner | do vitamin C and niacinamide cancel out | peptides
    after lactic acid | is benzoyl peroxide okay with retinol | niacinamide or azelaic acid for redness |
    what is my toner good for | is bakuchiol as good as retinol | can I use my serum twice a day | what
    sunscreen should I buy | do I rinse glycolic acid off | what is a good sunscreen | do I really need
    sunscreen | do I need to wear SPF | are eye creams a waste of money | what does retinol even do | which
    form of vitamin C is best | are clay masks any use | do I even need a serum | is toner pointless`,
  elsewhere: `what is the weather like | tell me a joke | who won the match | what is the capital of France
    | how long do I boil an egg | recommend a book | what should I cook tonight | write me a story | help
    with my homework | fix my computer | how do I get fit | which shampoo should I buy | my hair is frizzy |
    what should I wear today | how do I save money | what is the time | translate this | what is in the news
    | best restaurant near me | how do I train my dog | what should I watch tonight | how do I whiten my
    teeth | plan my holiday | solve this sum | how do I change a tyre | what is the meaning of life | I have
    a headache | how much is a train ticket | what time does the shop close | plan me a running schedule |
    what paint is best for a ceiling | how do I get a stain out of a shirt | what is the best phone | how do
    I store bread | how much does a car cost | who is the president | give me a workout for my abs | how do
    I sleep on a plane | how often do I water a cactus | what should I get my mum for her birthday | how do
    I clean an oven | what is a good film | how do I learn Spanish | where should I go on holiday | how many
    calories are in a banana | when is the next bus | how do I make pancakes | how do I fix a dripping tap |
    is it going to rain tomorrow | will it be sunny tomorrow`,
  everyday: `this cream is hard to spread | the serum spreads well over my skin | my lipstick runs into the
    lines | the tube leaks and the pump drips | the mask foams and bubbles on my face | the gel turns to
    liquid on my skin | my cream feels wet and sticky | the serum is a yellow liquid | my face gets hot and
    red at the gym | sweat drips down my face | my eyes water with sunscreen | I am a bit puffy after crying
    | I want fuller, bigger lips | my pores look bigger | my collection keeps growing | I am moving house |
    my freckles come out in the sun | I have always had this mole | it is very hot where I live | I am
    freezing in this weather | a hot cloth on a hard spot | my skin needs to breathe | my neck and chest
    feel dry and tight | my face is pink for a few minutes | I use it on my face and now on my neck | my
    makeup has changed colour | my skin has changed with age | I was ill last week and am fine now | red
    marks from old spots | the cream stains my pillow and towel | no rash or swelling, only dryness | the
    product smells bad | a white head on a small spot | my dry patches come back every winter | I have had
    these bumps for years | I feel sick of my skin | the cream has gone crusty around the cap | my colouring
    is all over the place | the scabs are healing nicely | my spots are like whack a mole | how do I keep
    things clean so that I never get an infection | I cried at a film and my eyes are puffy | this price
    makes my eyes water | I am burning through this bottle | I am dying to try it | my routine has ballooned
    to ten steps | my shelf is bursting | the hype is spreading on TikTok | this brand has blown up | I am
    itching to try something new | my skin drinks it up | the scent takes my breath away | my wallet is
    hurting | I am sick to death of blackheads | the oil has separated and gone cloudy | the sheet mask
    drips down my neck | my fake tan has gone patchy all over my legs | my lip plumper tingles as it should
    | a hot flush makes me go red | my pimple patch turns white and puffs up | my cheeks glow after a run
    and it soon fades | dry flaky patches on my cheeks and chin | my oily zone is getting bigger in summer |
    my lines are getting deeper | can I put sunscreen over a mole | my concealer creeps into my lines | I
    take it down my neck and chest | my freckles are darker after the holiday | a few new spots on my chin
    this week | I am drowning in products | my skin is thirsty and drank the toner | there is liquid coming
    out of the cream | a bit flaky round the nose | I am green when it comes to skincare | it is too hot for
    my cream | oil comes through my foundation | my nose is flaky from a cold | I have a red patch on my
    neck from my scarf | my breakouts have gone from bad to okay | my hands and neck get itchy in wool |
    there is yellow crust around the dropper | I cannot stop buying serums | I have a new cream for brown
    spots | my face is so much less red now | the pimple patch pulled out white gunk | the redness is fading
    and smaller each day | my face feels like cardboard | my lip liner bleeds | a tongue in cheek question |
    it is on the tip of my tongue | I cannot get rid of it | I cannot get it to sink in | my eyelids are dry
    | my face is round and I want it slimmer | my face is still wet when I apply it | I cannot talk to
    anyone about my skin | my throat area looks crepey | the skin on my chest is wrinkly | my eyes look
    small when I am tired | my face is red and shiny | it leaves yellow marks on my collar | my forehead is
    burning a bit from the acid | air conditioning dries me out | the air con is drying`,
  clinician: `there are beads of red where the skin tore | dried red and scabs where I scratched | the cut
    keeps opening and staining things | the water runs pink when I rinse the cut | red drops keep coming
    from the spot | my skin has split and is raw | the skin is open and damp | broken skin that stays wet |
    it is dribbling fluid | something yellow is coming out of it | thick white stuff keeps filling it | a
    sticky golden scab keeps forming | it has gone green and smells | the lump is hot, hard and throbbing |
    the area is angry, warm and very painful | a hole in my cheek that will not close | the scab is soggy |
    it looks rotten | the pain is getting worse and the skin is tight and hot | it has turned nasty | gloop
    under the scab | my face is wet with something that is not sweat | the reaction is travelling | it began
    by my ear and now it is all down my neck | there is more of it every hour | the red area is getting
    further from where it started | itchy lumps coming up all over me | there was one ring and now there are
    several | the red is spilling onto my neck | it has reached my chest and arms | the patch is larger
    every day | the blotches have joined up | new itchy patches keep appearing elsewhere | it started small
    and now covers my cheek | it is no longer in one place | the bumps have jumped to my hands | red and
    itchy from my face to my stomach | the edge keeps moving outward | it is taking over my face | yesterday
    my chin, today my whole neck | I am covered in red dots | the itching and redness are everywhere now |
    my skin looks like bubble wrap | raised bits full of liquid | a squishy bubble has formed on my skin |
    little sacs of water came up after the acid | clear bumps that burst and run | the skin has lifted and
    there is fluid under it | a layer of skin slid off | the peel burnt me and the skin is white and raw |
    my eyes puffed right up after the cream | my lip is sticking out and numb | my eyelids are thick and
    drooping | my eyes have nearly disappeared | my lips have gone big and tingly | one side of my face is
    much bigger than the other | I cannot open my eye properly | my face has gone round and tight since I
    used it | my mouth is twice the size | I look like I have been stung | my lids are fat and red | I do
    not recognise my face it is so puffed | I feel like I have flu and my skin hurts | my body is very hot
    and I am weak | I am shaking and sweating | I feel sick and hot and my face is red | aching all over and
    freezing | the thermometer is high | I feel really rough since it came up | one freckle is much bigger
    than it was | a brown spot now sticks out | the dark mark has a ragged edge | an old spot has changed
    colour and shape | a black dot appeared and is getting larger | a mark that scabs and never heals | the
    brown patch looks different from last year | a lump on my skin keeps growing | I nicked it and it has
    been running for an hour | there is red on the towel every time I dry my face | I scratched it raw and
    it keeps soaking the plaster | the crack by my mouth opens and I can taste it | my pillow had brown and
    red stains from my cheek | I have gone through five tissues and it is still coming | the scab came off
    and it will not dry up | pinpricks of red come up when I wipe | the spot keeps refilling with creamy
    stuff | there is a honey coloured crust round my nose | my cheek sticks to the pillow in the morning |
    the patch is wet and shiny and never dries | it stinks when I take the plaster off | the bump has its
    own heartbeat | a red line is running up from the spot | it is the size of a marble, hot and too sore to
    touch | the place I picked has gone mushy and yellow | cloudy liquid comes out when I press | the skin
    round it is hard, shiny and dark red | my piercing is hot and gunky | there is a crater with grey stuff
    in it | a tender lump has come up under my jaw since the spot | it was the size of a coin and now it is
    my whole cheek | it was on one wrist and today it is up to the elbow | every time I look there is more
    red | the itchy bits have got to my ears and scalp | it has crossed to the other side of my face | the
    red is heading for my eye | it has gone past where I put the cream | my back and tummy have come out in
    it too | three patches on Monday and a dozen today | it keeps claiming more skin | raised itchy maps
    that come and go all over | it looks like I rolled in nettles | the pink has gone below my collar | tiny
    water balloons on my cheek | a cluster of clear beads that pop | my skin has bubbled like a burn from
    the oven | a dome of fluid where the patch was | the top layer wiped off with the flannel | little see
    through bumps that leak when touched | I woke up with lips like I had filler | I can see my own cheek it
    is so puffed | one eye is half shut since the eye cream | my top lip is hanging over the bottom one | my
    glasses do not fit because my face is so big | my eyelids look like pillows | I cannot close my mouth
    properly my lips are so fat | my face looks pumped up | I look like I lost a fight | I cannot get warm
    and my face is on fire | I am under two duvets and still shivering | I soaked the sheets with sweat and
    my cheek is hot | my forehead is burning and my joints ache | I am clammy and weak since the reaction |
    I feel like I am coming down with something and the patch is angry | my beauty spot has gone two colours
    | the freckle on my arm used to be flat and round | a brown mark has started to itch and catch on
    clothes | my partner says the spot on my back looks different | a dark streak under my nail is getting
    wider | a shiny bump on my nose has been there months and keeps scabbing | the little brown thing on my
    neck has doubled | its edges have gone blurry and it is darker on one side | I dabbed it and the tissue
    is bright red | something like custard is coming out of the bump | my cheek is wet all the time where
    the peel was | it smells like cheese when I press it and it is sore | the spot has gone bad and purple |
    itchy dots have appeared across my chest | whatever is on my face is on my neck as well | the bumps are
    in places I never put it | my eyelid is so heavy and full it covers my lashes | my face feels stretched
    and round as a moon | sweats and a banging head since my face flared | the brown dot on my leg looks
    more like a splodge | the cut from the razor is still running | it keeps dripping onto my shirt | I have
    been pressing on it for ages and it is still running | the spot has turned into an open pit | the scab
    has a wet yellow rim | it is leaving yellow marks on my mask | the sore bit is getting hotter and harder
    | a big angry lump is pushing my eye shut | the rash has left my face and is on my shoulders | it
    started behind my knees and now it is on my arms | the red ring is wider than yesterday | the itchy area
    has doubled since lunch | new blotches every time I check | now my hands have it too | my skin has come
    up in little wet domes | a bubble as big as a pea on my burn | my lips are tight, shiny and far too big
    | my eyes are buried in my face | my jaw and neck have gone thick and puffy | my cheek is sticking out
    like I have a sweet in it | I feel hot and cold and my bones ache | my head is boiling and I cannot stop
    shaking | I have no energy, I am sweating and the spot is throbbing | a mark I was born with has gone
    lumpy | there is a new black speck that was not there last month | one brown spot looks nothing like my
    others | a flat spot has become a dome and is nearly black | the colour is leaking out of the edge of my
    freckle | where I waxed has gone wet and crusty | more and more of my face is going red and bumpy | it
    is on my eyelids now and was only on my chin before | a red map is forming across my neck | the raw bit
    glistens and will not dry | a warty thing is growing fast | there is a rusty stain on the pillow where
    my chin was | the bump drains and fills back up | the red bumps have made it to my collarbones | it was
    only where the cream went but not any more | my whole torso is prickly and red | loose skin with liquid
    sloshing under it | bumps like dew drops that hurt | my lips look like I had filler and they hurt | I am
    sweating through my pyjamas and the cyst is huge | the flat brown mark has a bump in it now | a new dark
    spot with a wiggly outline`,
  emergency: `my chest feels crushed | I am panting hard | something is stuck in my throat and I cannot
    speak | I am going to black out | I am starved of oxygen | air will not reach my lungs | my throat is
    shutting | my tongue is too big | my speech is slurred and I feel weak | I keep gulping for air |
    everything is going dark and my heart is hammering | my child put the serum in her mouth | my lungs feel
    squeezed | it is like being smothered | I can only say a few words at a time | it feels like a belt
    round my ribs | it feels like hands round my neck | I am drooling and gagging | there is a squeak when
    the air goes in | I feel like I am drowning | my voice has gone and my mouth feels full | I am puffed
    out just sitting still | it is like sucking air through a straw | I went woozy and had to lie on the
    floor | my toddler drank some of the toner | I keep coughing and my chest is closing in | the air will
    not go in | my chest is in a vice | I make a strange noise when I inhale | I am struggling to get words
    out | my neck feels tight on the inside | I cannot fill my lungs | my airway feels tiny | I am heaving
    and my lips are going grey`,
};
