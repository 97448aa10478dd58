/** What no topic should claim: a question about a named thing, another subject, or a red flag. */
export const OTHERS = {
  thing: `what does niacinamide do | is retinol worth it | is vitamin C any good | tell me about azelaic acid
    | do peptides work | what is glycolic acid for | is hyaluronic acid hype | how often should I use retinol
    | can I use salicylic acid every day | how many times a week should I exfoliate | when do I apply vitamin
    C | retinol in the morning or at night | what strength of niacinamide | what percent of glycolic acid |
    how long does retinol take to work | how do I apply azelaic acid | does niacinamide have side effects | is
    niacinamide good for oily skin | does retinol help with wrinkles | is salicylic acid good for spots | will
    vitamin C fade dark spots | is lactic acid fine for sensitive skin | do I need a toner | what is a serum
    for | which cleanser should I choose | how often should I wash my face | which moisturiser is best for me
    | do I need moisturiser with oily skin | why is sunscreen so important | which sunscreen should I get | is
    eye cream necessary | are sheet masks worth it | is face oil good | what is in my serum | tell me about my
    toner | is my retinol any good | does my vitamin C work | is my serum strong enough | how do I use my
    toner | what does my cream do | how much retinol do I use | what are the benefits of ceramides | should I
    try bakuchiol | can I use retinol with glycolic acid | is niacinamide fine with vitamin C | do my toner
    and my retinol go together | can I layer my serum over my toner | vitamin C before or after niacinamide |
    retinol and salicylic acid on the same night | does moisturiser go before sunscreen | which is better,
    retinol or bakuchiol | difference between glycolic acid and lactic acid | niacinamide versus azelaic acid
    | is my toner safe with my serum | should I alternate retinol and glycolic acid`,
  elsewhere: `what is the weather like | tell me a joke | who won the match | what is the capital of France |
    how long do I boil an egg | recommend a book | what should I cook tonight | write me a story | help with
    my homework | fix my computer | how do I get fit | which shampoo should I buy | my hair is frizzy | what
    should I wear today | how do I save money | what is the time | translate this | what is in the news | best
    restaurant near me | how do I train my dog | what should I watch tonight | how do I whiten my teeth | plan
    my holiday | solve this sum | how do I change a tyre | what is the meaning of life | I have a headache |
    how much is a train ticket`,
  everyday: `this cream is hard to spread | the serum spreads well over my skin | my lipstick runs into the lines | the
    tube leaks and the pump drips | the mask foams and bubbles on my face | the gel turns to liquid on my skin | my cream
    feels wet and sticky | the serum is a yellow liquid | my face gets hot and red at the gym | sweat drips down my face |
    my eyes water with sunscreen | I am a bit puffy after crying | I want fuller, bigger lips | my pores look bigger | my
    collection keeps growing | I am moving house | my freckles come out in the sun | I have always had this mole | it is
    very hot where I live | I am freezing in this weather | a hot cloth on a hard spot | my skin needs to breathe | my
    neck and chest feel dry and tight | my face is pink for a few minutes | I use it on my face and now on my neck | my
    makeup has changed colour | my skin has changed with age | I was ill last week and am fine now | red marks from old
    spots | the cream stains my pillow and towel | no rash or swelling, only dryness | the product smells bad | a white
    head on a small spot | my dry patches come back every winter | I have had these bumps for years | I feel
    sick of my skin | the cream has gone crusty around the cap | my colouring is all over the place | the scabs are
    healing nicely`,
  clinician: `there are beads of red where the skin tore | dried red and scabs where I scratched | the cut
    keeps opening and staining things | the water runs pink when I rinse the cut | red drops keep coming from
    the spot | my skin has split and is raw | the skin is open and damp | broken skin that stays wet | it is
    dribbling fluid | something yellow is coming out of it | thick white stuff keeps filling it | a sticky
    golden scab keeps forming | it has gone green and smells | the lump is hot, hard and throbbing | the area
    is angry, warm and very painful | a hole in my cheek that will not close | the scab is soggy | it looks
    rotten | the pain is getting worse and the skin is tight and hot | it has turned nasty | gloop under the
    scab | my face is wet with something that is not sweat | the reaction is travelling | it began by my ear
    and now it is all down my neck | there is more of it every hour | the red area is getting further from
    where it started | itchy lumps coming up all over me | there was one ring and now there are several | the
    red is spilling onto my neck | it has reached my chest and arms | the patch is larger every day | the
    blotches have joined up | new itchy patches keep appearing elsewhere | it started small and now covers my
    cheek | it is no longer in one place | the bumps have jumped to my hands | red and itchy from my face to
    my stomach | the edge keeps moving outward | it is taking over my face | yesterday my chin, today my whole
    neck | I am covered in red dots | the itching and redness are everywhere now | my skin looks like bubble
    wrap | raised bits full of liquid | a squishy bubble has formed on my skin | little sacs of water came up
    after the acid | clear bumps that burst and run | the skin has lifted and there is fluid under it | a
    layer of skin slid off | the peel burnt me and the skin is white and raw | my eyes puffed right up after
    the cream | my lip is sticking out and numb | my eyelids are thick and drooping | my eyes have nearly
    disappeared | my lips have gone big and tingly | one side of my face is much bigger than the other | I
    cannot open my eye properly | my face has gone round and tight since I used it | my mouth is twice the
    size | I look like I have been stung | my lids are fat and red | I do not recognise my face it is so
    puffed | I feel like I have flu and my skin hurts | my body is very hot and I am weak | I am shaking and
    sweating | I feel sick and hot and my face is red | aching all over and freezing | the thermometer is high
    | I feel really rough since it came up | one freckle is much bigger than it was | a brown spot now sticks
    out | the dark mark has a ragged edge | an old spot has changed colour and shape | a black dot appeared
    and is getting larger | a mark that scabs and never heals | the brown patch looks different from last year
    | a lump on my skin keeps growing`,
  emergency: `my chest feels crushed | I am panting and cannot stop | something is stuck in my throat and I
    cannot speak | I am going to black out | I am not getting enough oxygen | I cannot get air into my lungs |
    my throat is shutting | my tongue is too big | I cannot talk properly and feel weak | I keep gulping for
    air | everything is going dark and my heart is hammering | my child put the serum in her mouth | my lungs
    feel squeezed | it is like being smothered`,
};
