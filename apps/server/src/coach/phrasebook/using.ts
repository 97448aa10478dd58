/** Sun, technique and getting used to a product. */
export const USING = {
  'sunscreen-amount': `is the two finger rule right | am I putting on enough | is a pea or a few dots enough
    | how thick should the layer be | the correct quantity for face and neck | two fingers seems like a lot
    | how many pumps of sunscreen | how big a blob of SPF | is a thin layer of sunscreen enough | am I
    wearing enough SPF | how much sun cream for my face | a teaspoon of sunscreen, really | does using less
    sunscreen lower the protection | how much SPF for face and neck | how much sunscreen is enough | is one
    pump of sunscreen enough | how many fingers of sun cream | I only use a tiny bit of SPF, is that okay |
    do I really need that much sunscreen`,
  'sunscreen-reapply': `does one application last all day | how do I top it up over makeup | am I still
    protected in the afternoon | does it wear off | must I put more on during the day | I put sunscreen on
    at seven, is it still working in the afternoon | do I need a second coat of SPF | how many hours does
    sunscreen protect | topping up SPF at work | is once in the morning enough for sunscreen | sunscreen
    again after swimming | how to redo SPF without ruining my makeup | every two hours, seriously | how
    often do I reapply sunscreen | do I really have to top up SPF | reapplying over foundation | how long
    does SPF last on the skin | do I reapply if I am at my desk`,
  'sunscreen-indoors': `I work from home, can I skip it | is it needed when it is grey outside | do UV rays
    come through glass | it is dark by four in January | I hardly leave the house | does UV come through
    windows | sunscreen when I am home all day | SPF on a rainy day | is sunscreen needed in the dark months
    | I never go outside, do I need SPF | there is no sun where I live | sunscreen in the car | must I wear
    SPF every single day even when it is dull | I sit in an office all day, SPF or not | do I need SPF in
    winter | is sunscreen needed when it is cloudy | I sit by a window, do I need SPF | staying in today,
    can I skip sunscreen | it is overcast, is SPF pointless | is SPF needed on dark days | sunscreen on a
    gloomy day`,
  'spf-number': `what does the PA rating mean | which SPF should I buy | difference between UVA and UVB | is
    a higher factor worth it | what is the lowest SPF I can get away with | what do the numbers mean | is
    factor 50 overkill | is SPF 15 too low | what does the SPF number mean | thirty or fifty | is SPF 100
    twice as good | what are the plus signs and stars on sunscreen | what is broad spectrum | which factor
    for every day | is SPF 30 enough | is 50 much better than 30 | what factor should I wear | what does
    PA++++ mean | what is the UVA circle | what is the minimum SPF`,
  'sunscreen-filters': `how do I avoid a white cast | which type of filter is safer | it leaves me looking
    pale and chalky | are chemical filters harmful | zinc or chemical | sunscreen leaves me looking grey |
    are chemical sunscreens safe | physical versus chemical SPF | is zinc oxide better | sunscreen that does
    not look white | reef safe sunscreen | which kind of filter should I pick | do sunscreen chemicals get
    absorbed | mineral or chemical sunscreen | sunscreen makes me look like a ghost | is oxybenzone bad |
    which sunscreen type does not sting the eyes | is mineral better for sensitive skin | is titanium
    dioxide safe | what is the difference between the kinds of sunscreen`,
  'spf-in-makeup': `my foundation has SPF 15 | does a moisturiser with SPF count as sunscreen | can my
    tinted moisturiser be my sunscreen | my foundation already has SPF | is a day cream with SPF enough |
    does powder with SPF count | do SPFs add up | two in one moisturiser and sunscreen | can I skip
    sunscreen if my makeup has it | my BB cream has SPF 30, is that enough | is the SPF in my moisturiser
    enough | do I need separate sunscreen under foundation with SPF | my CC cream is SPF 50, am I covered |
    my skin tint has sunscreen in it`,
  sunburn: `I got burnt at the beach | can I use actives on a sunburn | I stayed out too long and my face is
    red and sore | how do I soothe burnt skin | I got burnt yesterday, what do I put on it | caught the sun
    and my nose is sore | my face is pink after a day outside | peeling after the beach | what soothes burnt
    skin | forgot sunscreen and now I am a lobster | is aloe good after too much sun | when can I restart
    actives after burning | got a bit burnt today, do I skip my acids | burnt my nose gardening | my face
    got fried on holiday | can I use retinol on burnt skin | too long in the sun and now I am pink | what
    helps a mild sunburn | I am peeling from the sun | fell asleep in the garden and my face is pink and
    tight | I am sunburnt, can I still do retinol tonight | sat outside all afternoon and my face is glowing`,
  tanning: `is self tanner okay | does sunscreen stop me getting vitamin D | how to get some colour without
    harm | are tanning beds dangerous | I want to be brown for summer | is fake tan bad for skin | can I tan
    with sunscreen on | does a base tan protect me | do tanning drops work with acids | does the sun clear
    spots | how do I get a bit of colour without damaging my skin | is there a safe way to get a tan | are
    sunbeds okay once in a while | I am so pale and want to look bronzed | will retinol strip my fake tan |
    is a little sunbathing okay | I want a sun kissed look | can I still get brown with SPF on | does
    sunscreen stop you tanning`,
  'deeper-skin': `does black skin need sunscreen | are acids okay for brown skin | do I need SPF if I am
    black | I am Indian, what should I watch out for | skincare for people of colour | I have a lot of
    melanin | are peels safe on dark skin | I never burn, do I need sunscreen | tips for a deep complexion |
    what is safe for darker skin tones | I have brown skin and mark easily | is retinol okay on black skin |
    melanin rich skin tips`,
  'sun-and-actives': `can I keep using retinol in summer | do I need sunscreen after acids | does glycolic
    acid make me burn more easily | can I take retinol on a sunny holiday | should I stop acids in summer |
    which ingredients react with sunlight | is retinol safe if I work outdoors | can I go in the sun after
    exfoliating | do I have to wear SPF because of retinol | does retinol make you sensitive to the sun |
    going somewhere sunny, do I stop my actives | can I use acids before a beach day | is vitamin C safe in
    the sun | can I use retinol if I am outside all day`,
  'blue-light': `does light from my phone age my skin | I live in a polluted city | do I need protection
    from my phone | I stare at a computer all day, is that bad for my skin | are blue light creams a gimmick
    | does city smog age skin | traffic fumes and my face | can screens give you pigmentation | is my screen
    ageing me | does my laptop damage my skin | do I need SPF for screen time | I am on my phone all night,
    is the light harmful | does dirty air hurt my skin`,
  order: `which goes on first | how do I layer my skincare | what is the right way to apply it | what comes
    after toner | does oil go before or after cream | the correct sequence of steps | what goes on top | I
    have a toner, a serum and a cream, what sequence | what goes on first | which is last | how do I stack
    my products | does the order matter | where does oil fit | which step follows cleansing | thin or thick
    first | correct way round to apply things | right order for a morning routine | serum or moisturiser
    first | what order do I put things on | how do I layer everything | is sunscreen the last step | where
    does eye cream go in the routine | which comes first, toner or serum | oil before or after moisturiser |
    does SPF go on before or after my cream | serum over or under moisturiser`,
  amount: `how many drops do I need | is more better | a pea or a pump | am I using too much or too little |
    am I putting on too much product | how big a blob | how many pumps should I use | does more work better
    | what is a pea sized amount | how thick a layer | how much of each thing | how much serum should I use
    | how much moisturiser is enough | is a whole dropper too much | am I wasting product by using loads |
    how much product per layer | how many drops of serum | how much cream do I put on`,
  'morning-or-night': `should my AM and PM routines differ | which actives are for daytime | is it better
    before bed or when I wake up | can I wear it during the day | do I need different things for day and
    night | which actives are for the evening | what belongs in the morning | does time of day matter | can
    I use the same routine twice a day | AM versus PM | which things are for morning and which for night |
    do I need a separate night cream | is it better to use actives at night | does it matter when in the day
    I apply it`,
  'how-often': `is it okay to use every day | how many times a week | can I use it two nights running | how
    regularly | is daily too much | is using actives daily too much | how many times a week for treatments |
    can I use actives on consecutive days | how frequently should I use strong products | do I have to do
    skincare twice a day`,
  results: `when will it start to work | it has been weeks and nothing has changed | how do I know if a
    product is working | how long should I stick with it | when should I give up on it | a month in and I
    see nothing | how long before skincare works | when should I give up on a product | how can I tell it is
    doing anything | am I being impatient | how many weeks do I give it | no change so far | when will I
    notice a difference | how long until I see results | two weeks in and no difference | when does it kick
    in | how long do I give a new serum | is six weeks long enough to judge | why is nothing happening yet`,
  stinging: `does tingling mean it is working | my face feels irritated after a new product | it feels hot
    and prickly when I put it on | my face went red and itchy | should I push through or stop | it burns
    when I put it on | is a tingle a good sign | my new cream makes my face hot | my face itches after a
    product | a product made me go red | should skincare hurt | I had a bad reaction, what now | is a little
    stinging normal | my skin is irritated | is it normal for a serum to tingle | it stings for a minute
    after I apply it | my face feels warm after my toner | is burning a sign it works | new moisturiser
    makes me itch | my toner makes my face tingle | my moisturiser stings | if it burns a little does that
    mean it is working`,
  strength: `what strength do I need for it to work | is more concentrated more effective | is stronger
    better | does a bigger percentage work faster | should I buy the highest concentration | do low doses do
    anything | what percent should I look for | do stronger serums work faster | is a higher percentage
    always better | is twenty percent better than ten | should I go for the strongest one | does
    concentration matter | is a weak formula worth using`,
  waiting: `how long do I leave between steps | does each product need to dry first | can I apply everything
    straight away | should I leave a gap between products | can I slap it all on at once or must I wait |
    how many minutes between products | do I let the serum dry first | is waiting twenty minutes necessary |
    how long after washing do I apply | do layers need time to sink in | do I have to wait between layers |
    how long after serum do I moisturise | can I go straight on to the next step | I have no time to wait
    for each layer`,
  'damp-skin': `do I dry my face before applying | should my face be wet when I apply things | do I towel
    off first | apply straight out of the shower or once dry | is moist skin better for serum | does skin
    need to be bone dry | should I dry my face fully before retinol | does serum go on wet or dry skin | is
    it better on a damp face | should I pat dry first | does hyaluronic acid need wet skin | can I put
    products on right after a shower | my face is still wet when I apply it`,
  pilling: `my sunscreen rolls into little bits under makeup | little rubbery bits come off when I rub it in
    | it flakes off like eraser shavings | everything balls up on my face | little bits roll off when I rub
    | my cream turns into crumbs | products will not sit under makeup and come off in rolls | it peels off
    like glue | gummy flakes after layering | my moisturiser goes all bitty when I rub it in | why does my
    serum ball up | my sunscreen comes off in little worms | products go grainy and roll off | white bits
    form when I layer | it clumps on my face`,
  mixing: `what combinations should I avoid | which actives do not go together | what does not play well
    together | which combos are bad | what should never be layered | what are the worst combinations | which
    actives hate each other | what should never go on together | what do I keep away from retinol | is there
    anything I cannot use with vitamin C | ingredient pairs to avoid | what goes well with what | can
    actives cancel each other | which ingredients do not mix | what should I never use together | any
    actives that clash | rules for combining actives | what can I not pair with acids`,
  'patch-test': `how can I check that I will not react to something | where do I try it first, and for how
    long | behind the ear or on the wrist | where should I test a new cream | how to try a product safely |
    how long does a test patch take | how to check I will not react before using it all over | do I really
    need to test first | trying a bit on my arm | how do I patch test | should I try it on a small area
    first | how many days do I test for | how do I know if I will be allergic before I use it`,
  'new-products': `can I start several things at once | how long between adding new products | I bought a
    whole new routine, can I start it all tonight | how slowly should I add things | I bought five new
    things, can I start them together | how long before adding another product | how to bring a new serum
    into my routine | changing my whole routine at once | how to swap to a new brand | one at a time or all
    together | how to ease in a new active | how do I introduce a new product | can I start two serums in
    the same week | got a haul, where do I begin | how long do I leave between new things | can I change
    cleanser and serum at once | switching my moisturiser and toner together`,
  purging: `how long does a purge last | I have more spots since starting | my skin got worse before it got
    better | is this adjustment period normal | is it bringing everything to the surface | is it meant to
    get worse first | more pimples since I began a new active | is this a purge | how long does the bad
    phase last | my skin got worse after starting | should I push through the breakouts | can a moisturiser
    make you purge | new product is bringing spots out | is it purging or a breakout | more spots since I
    started retinol, is that normal | how do I tell a purge from a reaction | do acids make you break out at
    first | when does purging stop | week two of retinol and I am breaking out more | retinol is giving me
    spots | acids brought me out in pimples | how long do purges go on`,
  'retinoid-start': `I have never used a retinoid | tips for a beginner | which one is good for someone new
    to it | I am nervous about my first one | how do I avoid irritation at the beginning | I want to try
    retinol, where do I begin | first time with a retinoid | easing into retinol | just bought my first
    retinol | retinol for a total beginner | how to get on retinol without wrecking my face | which retinol
    should I start with | I am scared to start retinol | how do I start retinol | never tried retinol, any
    tips | how should a beginner use retinol | what do I need to know before my first retinoid`,
  'retinoid-irritation': `my skin is dry and flaking from my retinoid | it is too harsh and my face is angry
    | how do I make it gentler | skin is shedding around my mouth | retinol has made my chin flake | my face
    is sore from retinol | peeling since I began the retinoid | used retinol too many nights and now I am
    flaking | retinol burns around my nose | how to cope with retinol dryness | my skin is red and tight
    after retinol | the retinol is too much for me | retinol is making me peel | flaky round the mouth from
    retinol | how do I get through the retinol uglies | retinol stings and dries me out | retinol turned my
    chin into a snowstorm | my face is falling off from retinol | retinol dandruff on my face`,
  sandwich: `does putting moisturiser on first weaken it | should I buffer | cream then retinol then cream |
    does moisturiser underneath stop retinol working | putting retinol between two layers of moisturiser |
    can I mix retinol into my cream to make it gentler | what is the sandwich method | can I moisturise
    before retinol | what is buffering | moisturiser on both sides of retinol`,
  'eyes-and-neck': `is retinol safe under the eyes | should skincare go down to the chest | do I take
    products down my neck | can retinol go on my eyelids | how close to my eyes can I put acids | is my face
    cream fine around the eyes | what about my neck and chest | lines on my neck | can I use my serum under
    my eyes | should I put retinol on my neck | do I bring my skincare down to my chest | what helps tech
    neck | my eyelids are dry | the skin on my throat looks crepey`,
  'in-the-eye': `some serum went into my eye by accident | serum ran into my eye | I got cleanser in my eye
    and it stings | toner splashed in my eye | rubbed retinol into my eye by mistake | what to do if acid
    gets in an eye`,
  'missed-days': `I forgot my routine last night | what happens if I stop | I fell asleep without doing it |
    I have been slacking for weeks | will I lose my progress | I skipped a few nights | I have not done my
    routine for ages | where do I pick up after a break | does one missed night matter | if I stop will it
    all come back | too tired and went to bed without washing | do I make up for the night I forgot |
    getting back into it after being ill | I missed a week, do I start over | forgot my retinol last night,
    do I double up | is it bad to skip a night | been away and did nothing for a fortnight | I keep
    forgetting my routine | I did no skincare for a week, do I start from scratch`,
  tolerance: `do I need to rotate things so they keep working | does retinol thin the skin | it used to work
    and no longer does | can my skin adapt so that it has no effect | my serum does not work like it used to
    | should I switch things up so my skin does not adapt | can skin get bored of a product | results have
    stalled | will I become reliant on it | does it stop being effective over time | is it bad to use the
    same thing for years | does skin get used to products | does retinol make your skin thinner over time |
    do products stop working after a while | do I have to keep switching | will my skin depend on
    moisturiser | my serum stopped doing anything | my cream does nothing any more | it worked at first and
    then quit | do I need to take breaks so products keep working`,
  scrubs: `physical or chemical exfoliation | should I use a cleansing brush | are gritty face washes
    harmful | are spinning brushes good | is a flannel too rough | exfoliating gloves on the face | is a
    sugar scrub fine | how often can I scrub | scrub or acid | are face scrubs bad | is apricot scrub okay |
    should I use a silicone face brush | is scrubbing with a washcloth fine`,
  peels: `how often can I do a peel at home | thinking of a peel at home | is the red peeling solution safe
    | how long to leave a peel on | are thirty percent acid masks too strong | can I buy a professional peel
    online`,
  'double-cleansing': `is micellar water enough | best way to take off makeup | do I need an oil cleanser
    first | how do I get stubborn sunscreen and mascara off | do I have to wash twice at night | are wipes
    enough | how to remove waterproof makeup | do I rinse micellar water | is a cleansing balm needed | does
    one wash get sunscreen off | oil first then foam | do I need to double cleanse | how do I get SPF off
    properly | are makeup wipes bad | is one cleanse enough if I wear makeup | is washing twice overkill |
    two cleansers at night, necessary`,
  water: `are hot showers bad for my face | does icing do anything | what temperature should the water be |
    does steam open pores | is it fine to wash my face in the shower | is a hot shower bad for my face |
    does cold water close pores | dunking my face in ice | is hard water ruining my skin | should I steam my
    face | best temperature for washing | is tap water bad for skin | hot or cold water for washing my face
    | is lukewarm water best | does splashing cold water help | we have hard water here`,
  slugging: `can I put Vaseline on my face overnight | petroleum jelly at night | is Vaseline going to clog
    me | sealing everything in with ointment | is slugging fine for spot prone skin | can I slug over
    retinol | a thick greasy layer before bed | what is slugging | can I slug if I get spots | is Aquaphor
    on the face okay overnight`,
};
