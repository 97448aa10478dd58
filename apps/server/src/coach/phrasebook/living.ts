/** Routines, and the life around them. */
export const LIVING = {
  basics: `I am new to skincare, where do I start | what products do I really need | I have only ever used
    water | what should I buy first | the minimum that everybody needs | I have no idea what I am doing | I
    have never done skincare, help | what does everyone need | simplest possible routine | I only use soap
    and water | what should a beginner buy | give me a routine to start with | I have two minutes a day |
    skincare for a man who hates fuss | what are the must have steps | I know nothing about any of this |
    build me a routine | total beginner, what do I need | what is a basic routine | what are the three
    essentials | I want something simple and quick | where do I even begin with skincare | my husband wants
    an easy routine | I own zero skincare, what do I get | starting from scratch | I want to start looking
    after my skin | easiest routine ever please | lazy routine | bare minimum skincare`,
  'too-many': `is a ten step routine necessary | how many serums can I layer | is my routine too complicated
    | is it bad to use five serums | can I do less | I use a dozen products, is that bad | is my routine too
    long | do I need all these steps | how many actives is too many | can you have too much skincare | I
    want to cut my routine down | is less more | three serums at once, too much | am I using too many
    products | is eight steps overkill | can too many serums be bad | how do I simplify | how many products
    do I really need to layer | can you overdo skincare`,
  'skin-cycling': `how do I schedule my actives across the week | how do I alternate a retinoid and acids
    through the week | which nights do I use what | what is the four night method | rotating acids, retinol
    and rest | how to spread actives over a week | is cycling worth it | a weekly timetable for my actives |
    exfoliate, retinoid, recover, recover | what is skin cycling | how does skin cycling work | in skin
    cycling what goes on which night | should I rotate my actives through the week`,
  'recovery-nights': `does my skin need a rest from actives | what should I put on between retinoid nights |
    what is a rest night for | what do I do on nights off | are rest days necessary | what to use when I am
    not using actives | should I give my skin a break | is it good to use nothing some nights | what goes on
    the in between nights | what do I use on rest nights | why do I need recovery nights | can I skip the
    rest nights | what counts as a recovery night`,
  'glass-skin': `what is the glass skin protocol | how to get that Korean glossy look | I want see through
    dewy skin | the glazed doughnut look | skin like a K-pop idol | wet look glow`,
  'skin-type': `am I oily, dry, normal or combination | how can I tell what kind of skin I have | is there a
    test | how do I work out what skin I have | I cannot tell if I am oily or dry | what is my skin type |
    is there a quiz for skin type | what counts as normal skin | can skin type change | how do I find out my
    skin type | not sure if I am dry or combination | how do I know if my skin is oily | how do I know if I
    am sensitive or dry`,
  age: `when should I start anti-ageing products | routine for older skin | am I too young for this | is it
    too late to start | what matters most after forty | what should I use in my forties | I am 58 years old,
    what matters now | is 22 too early for anti ageing | have I left it too late | skincare after fifty | I
    am 45 years old, what should I be using | when do people start retinol | routine for mature skin | just
    turned thirty, what changes | what age should I start retinol | I am 62 years old, is it worth starting
    | what should I use in my twenties | best routine at fifty | when should I start worrying about ageing`,
  teenagers: `can my daughter use retinol | my kid is twelve and wants serums | a first routine for a boy
    with spots | my twelve year old wants a routine | I am 15 years old, what should I use | are actives
    safe for kids | skincare for my teenage son | is retinol fine at sixteen | first products for a young
    girl | what should a thirteen year old use | my niece wants fancy serums | is skincare okay for a tween
    | my son has started getting spots`,
  winter: `my skin suffers when it gets cold | the cold makes my face flake | central heating dries me out |
    should I change products with the seasons | my skin falls apart every December | the heating dries my
    face | cold wind leaves me chapped | what to change when it turns cold | routine for freezing weather |
    my skin is worse in the colder months | going skiing | my face hates cold weather | skin gets so dry in
    winter | do I need a thicker cream when it is cold | wind makes my cheeks raw | do I change my routine
    in autumn | my skin is always worse in January | the air con dries me out`,
  summer: `everything feels heavy when it is hot and sticky | my routine feels too heavy now that it is hot
    | products melt off in the heat | do I need moisturiser when it is boiling outside | my cream slides off
    in the heat | routine for a humid country | what to change for warm weather | sweaty sticky days |
    moving somewhere tropical | what do I swap when it is hot and humid | summer routine tips | my skin gets
    greasy in a heatwave | lighter products for hot weather | it is too hot for my cream | this heat is too
    much for moisturiser`,
  travel: `skincare for a long-haul flight | going away for two weeks, what do I take | what to do on a
    plane | my skin goes wrong on trips | which products to pack | only hand luggage | a different climate
    on holiday | night flight skincare | flying dries my skin out | what skincare do I take on holiday | how
    do I keep my routine when travelling | can I decant into minis for a trip`,
  exercise: `do I wash my face after working out | does sweat cause breakouts | I swim most mornings |
    skincare around the gym | I run every morning, when do I do my skincare | wash before or after training
    | I break out from the gym | chlorine dries my face | can I work out with products on | sweat and my
    skin | I shower twice a day because of sport | should I cleanse after the gym | spots from sweating |
    what do I put on before a run | the pool wrecks my skin | do I wear SPF for an outdoor run | which
    sunscreen stays on when I sweat`,
  makeup: `how do I prep my skin for makeup | does foundation cause spots | does wearing makeup daily ruin
    skin | my foundation looks patchy and separates | how long before makeup | my foundation goes patchy |
    does daily makeup harm skin | how to get a smooth base | I slept in my makeup | does concealer cause
    spots | do I need primer | how often to wash my brushes | can I wear makeup over my skincare | my
    foundation looks cakey | is it bad to wear foundation every day | does makeup clog pores | foundation
    clings to dry bits | concealer creases, is it my skincare | how long after skincare can I do makeup`,
  diet: `will drinking more water clear my skin | does dairy cause spots | which foods are good or bad for
    skin | should I cut out sugar | do supplements help | will giving up sugar help | does milk give you
    spots | what should I eat for good skin | do I need to drink more water | is coffee bad for my face | do
    skin vitamins and gummies work | does booze show on your skin | would cutting out dairy clear me up | is
    greasy food to blame | does chocolate cause acne | does what I eat matter for my skin | do collagen
    drinks work | is alcohol bad for skin | does protein powder cause spots`,
  lifestyle: `I break out when I am stressed | how often should I change my pillowcase | does lack of sleep
    show on my face | is a silk pillowcase worth it | does smoking matter | is vaping bad for skin | I
    hardly sleep, does it show | work stress is all over my face | do dirty pillowcases matter | is beauty
    sleep real | night shifts and my skin | does sleeping on my side cause lines | worry makes my skin worse
    | does going to bed late show on your skin | can stress cause breakouts | I only get five hours a night,
    does it matter | does smoking age your face | exams are ruining my skin | do late nights age you | can
    anxiety mess up your skin | new baby, no sleep, awful skin`,
  'big-day': `I want good skin for a special occasion next month | I get married in two months | prom is
    this week | how to look my best for a party | photos coming up, what should I do | what to avoid just
    before an event | countdown plan for a wedding | I have a date on Saturday and want good skin | wedding
    in six weeks, what should I do | how do I get good skin for an interview on Friday | what should I do
    the night before a big event`,
  procedures: `do LED masks work | what do I use after a treatment | should I get a facial | is
    microneedling at home safe | do face tools do anything | is microneedling worth it | do red light masks
    work | should I get laser | are salon facials any good | does a jade roller do anything | thinking about
    botox | are gadgets a waste | what about face massage | is a hydrafacial worth it | does gua sha work |
    should I buy a dermaroller | do microcurrent devices work | when do I restart retinol after laser | are
    those light up masks legit | is an LED mask worth the money | is botox better than retinol | are fillers
    worth it`,
  'home-remedies': `can I put lemon juice on dark spots | toothpaste on a pimple | can I make my own mask |
    natural hacks from TikTok with things from the cupboard | is lemon good for the face | my gran swears by
    olive oil and sugar | toothpaste on spots | vinegar as a toner | a mask from things in the fridge | do
    kitchen remedies work | I saw a hack online with baking soda | rice water for skin | is honey good for
    spots | can I use apple cider vinegar on my face | does turmeric brighten skin | are DIY masks safe | is
    coconut oil from the kitchen okay | does ice or toothpaste work on spots`,
  dermatologist: `do I need to see someone about my skin | should I book an appointment | when is it beyond
    skincare | is it worth paying for a derm | when do I need a professional | should I go to the doctor
    about my skin | nothing has helped, who do I see | is it time for expert help | facialist or
    dermatologist | nothing has worked in six months, should I see a professional | when should I see a
    dermatologist | at what point do I get proper help | should I see my GP about my spots | is it worth
    seeing a specialist`,
};
