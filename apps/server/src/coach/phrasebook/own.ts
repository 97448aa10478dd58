/** Questions about the user’s own records. */
export const OWN = {
  'my-routine': `what do I use tonight | what is planned for this evening | which steps do I do today | what
    goes on before bed today | talk me through tonight | what is on the schedule for tomorrow | run me
    through this morning | which products am I due to use now | is tonight an active night or a night off |
    what does Friday look like | what have I got on Sunday night | is there anything planned for Tuesday |
    which night is my retinol | what day does my toner come up | is my exfoliant due today | when is my next
    acid night | is my retinol scheduled this week | what is my evening routine | list my morning steps |
    what order do my products go in tonight | what comes after my cleanser this evening | heading to bed,
    what do I put on | just woke up, what now | what am I supposed to be using right now | show my calendar
    | what is the plan for the weekend | do I use anything strong tonight | quick version of tonight please
    | can I use my toner today | my steps for the night | which of my products are for the morning | what
    did you plan for me today | tonight routine | sequence for my products this morning | is it an
    exfoliation night | what is coming up this week | what am I putting on tonight | whats on for tonight
    then | remind me of tonights steps | about to wash my face, what is after that tonight | am I on retinol
    tonight or not | is today a rest night | anything special on Thursday | would Sunday be okay for my
    toner | which evening is free for my acid | tomorrow morning, what do I need | I am staying at a
    friend's tonight, which bottles do I take | what did I have down for Monday | how many nights of retinol
    have I got this week | when do I next exfoliate | when is my night off | what goes first tonight | what
    is the last step this evening | do I do my vitamin C this morning | what is the lineup before work today
    | getting ready for bed, what is due | which one do I reach for tonight | lay out the next seven days |
    what days am I using my serum | what is my morning looking like | is it my serum or my toner tonight |
    which of the two is on this evening | whats the deal for tomorrow night | what do I slap on this morning
    | which bottles do I need for the morning | anything on for Wednesday night | just got out of the
    shower, what do I use | am I allowed acids today | what am I doing before bed | is there retinol in
    tonight's plan | so just cleanser and cream tonight | what is scheduled over the weekend | what is due
    this evening | give me tonight in order | do I have anything on tomorrow morning | is it a simple night
    tonight | which serum is it today | what is my bedtime routine | how does the rest of my week go | what
    is on my calendar for Saturday | is tomorrow an acid day | what step comes next this morning`,
  'my-clashes': `does anything in my routine clash | are my products safe to use together | is anything on
    my shelf a bad combination | check my shelf for conflicts | do my things work against each other | have
    I scheduled anything that should not share a night | am I mixing anything I should not | is my routine
    safe as it is | any warnings in my week | which of mine must be kept apart | is there anything risky in
    my calendar | do my serums cancel out | any dangerous combos in what I own | is my lineup compatible |
    could any of my stuff react badly | anything I should not be layering | are there problems in my
    schedule | am I doubling up on actives | is anything in my routine fighting | are my actives too close
    together | have I put two strong things on one night | is my week spaced out properly | did I mess up my
    schedule | do all my products get along | will any of my products irritate when combined | is there a
    night where I am using too much | anything in my week that I should split up | can everything I own be
    used together | is it okay to use all my stuff at once | do any of mine cancel each other | am I
    layering anything wrong | spot any conflicts | is my calendar safe | which two of my products should not
    meet | am I over exfoliating with this schedule | anything dodgy about how I combine my products | do I
    need to separate any of mine | have I stacked too much on one night | is there a night with too many
    actives in my plan | did I put things together that I should not have | do I have products that should
    not be used the same day | check my routine for problems | anything in my week to worry about | have I
    made any mistakes in my calendar | too many strong things in my week | is everything in my routine okay
    together | could my routine be irritating me with bad combos | do my morning products conflict | are my
    night products compatible | should any of my products be on different nights | anything I own that does
    not mix | look over my week for clashes`,
  'my-grade': `why did this get a C | why is my serum graded so low | explain the grade on my vitamin C |
    how come my toner got an A | what is the reason for that score | why not a better mark | what pulled the
    score down on my serum | justify that grade | break down my product's rating | what is wrong with my
    serum | how did my retinol score | how did my cream do | what grade did my moisturiser get | why only a
    B | what would it take for my serum to get an A | I disagree with the D, why | my serum scored badly and
    I want to know why | where did my toner lose points | what is behind the letter on my retinol | why such
    a poor result for my vitamin C | is the C deserved | what is the reason for my cream's mark | why did
    you mark my serum down | why is my toner rated higher than my serum | I love my serum, why is it only a
    C | what is holding my vitamin C back | my cream got a B, what does it lack | how did you arrive at that
    score for my retinol | what earned my toner its A | why does the app hate my serum | surprised by my
    moisturiser's grade | my serum was expensive so why the low score | talk me through my toner's report |
    what let my serum down | is that rating fair on my cream | why did my serum flop | what letter did my
    retinol get | what did my cream lose marks for | why is my serum so low | what is up with my toner's
    score | I do not get why my cream is an A | how come my vitamin C did not do better | what is the matter
    with my serum | I expected my toner to rate higher | why is my cream not an A | what cost my serum the
    top grade | why such a high score for my toner | help me understand my serum's grade`,
  'my-shelf': `what is on my shelf | list everything I own | show me my products | which products have I
    added | what have I saved so far | which of my products is best | what is my worst product | rank what I
    own | which of mine are worth keeping | which one of mine should I replace | what should I throw out |
    which of my products got an A | how many things are on my shelf | give me an overview of my collection |
    are any of my products duds | which of my things actually work | my highest scoring product | sort my
    stuff by grade | remind me what I have | which of my serums is the weakest | is anything of mine a waste
    of money | what grades do my products have | what have I got at the moment | which is the best thing I
    own | which of mine scored lowest | what should I not bother rebuying | which of my products are
    underdosed | put my products in order of score | run through my stash | which of my things is pulling
    its weight | if I could keep only one, which | what is the weak link on my shelf | which ones did badly
    | have I wasted money on anything | what did I add to the app | top three of my products | any of mine
    not worth finishing | what is my top rated thing | which should I replace first | show me everything
    with its grade | which of mine is rubbish | list my products and their scores | which of my products
    should I keep | what is my lowest graded item | best and worst on my shelf | what products am I using at
    the moment | which of mine are well dosed`,
  'my-titration': `should I step up | can I increase my retinol | am I ready for another night | is it time
    to use my retinol more often | can I add a third night | is it too soon to go up | when do I move to the
    next level | should I stay at two nights | should I cut down on my retinol | do I need to slow down |
    should I drop to once a week | my skin is coping, can I do more | I am tolerating it well, can I bump it
    up | am I going too fast with my retinol | am I overdoing my retinol | how is my plan going | where am I
    in my titration | when is the next increase | keep this pace or change it | should I hold where I am |
    can I go nightly yet | is my skin ready for more retinol | should I pause my retinol plan | when will
    the plan move me up | how many nights should I be on now | can I progress | time to raise the frequency
    | should I take a step back | do I stay at twice a week | shall I stick with two nights for now | can I
    go from two nights to three | is three times a week okay for me yet | no irritation so far, can I use my
    retinol more | when can I use my retinol every other night | how long until I go up | how many more days
    at this level | should I ease off my retinol | am I okay to add a night | is my skin handling the
    retinol well enough to increase | why have I not moved up yet | what level am I on | what stage of the
    retinol plan is this | am I due an increase | step up or stay put | should I go back down a level | is
    it too early for more retinol | when does my frequency change | how far through the ramp am I | can I do
    an extra night of retinol | is it too early to go to three times | how long am I stuck on two nights |
    do I keep my retinol as it is | can I take it up a notch | should I dial it back, I am a bit flaky |
    been fine on retinol for a while, go up | time for more retinol | how is the retinol build up going |
    should I be using my retinol less | is my skin ready to move up | can I bump my retinol to four nights |
    what does my plan recommend this week | do I carry on at the same pace | when is my next step up | am I
    cleared to increase`,
  'my-trend': `is my irritation getting worse | how has my skin been lately | am I improving | what do my
    check-ins show | is there a pattern in my logs | have my breakouts gone down | am I less dry than before
    | give me a progress report | are things going in the right direction | how was my skin this past week |
    compare this week with last week | what is my average irritation | is my skin settling | any change
    since I started | what has been happening with my dryness recently | summarise my recent scores | am I
    breaking out more than I was | how are my numbers looking | is it getting better or worse | has my
    irritation been rising | update on my skin | does my data show any improvement | how have I been doing
    over the fortnight | where is my irritation heading | what is the story with my spots these days | have
    I been more irritated recently | is my routine working for me so far | is my skin calmer than last week
    | have I been getting fewer spots | am I drier than I was | how has the irritation been this fortnight |
    is my skin getting any better | what do the last two weeks look like | do my logs look okay | has
    anything improved since I began logging | is the dryness easing | are my spots going up or down | was
    this week worse than the one before | can you see a trend | how is my skin tracking | am I making any
    progress | have things settled down for me | what have I been scoring lately | is it just me or am I
    more irritated lately | read my check-ins and tell me how it is going | is my face happier than it was |
    what has my dryness been like | am I heading the right way | is my skin on the up | has my skin been
    behaving | what do my last few days say | is the retinol making my irritation go up | skin report please
    | is my dryness any better than when I started | has it been a good week for my skin | am I less spotty
    than before | how has my skin been doing this month | are my breakouts improving | is my irritation
    going down | sum up my check-ins | have I had more bad days lately | what direction is my skin going in`,
  'my-gaps': `what is my routine missing | what should I add | have I left anything out | what should I buy
    next | what would my next product be | am I covered for my goals | is my shelf enough for what I want to
    achieve | do I have what I need for wrinkles | how could I improve my routine | make my routine better |
    what do you think of my routine | is there anything I lack | what do I not have that I should | is my
    routine complete | which step have I forgotten | does my routine tackle my breakouts | anything else
    worth getting | is my routine up to the job | suggest one addition | what would round out my shelf |
    will my products get me to my goals | which of my products targets lines | do I own anything for spots |
    any advice on my routine | where does my routine fall short | what do you recommend for me | is my
    routine right for my skin | is there a hole in my routine | do I need anything else | what one thing
    should I get | what is worth adding to what I have | have I got the basics covered | is what I own
    enough for my spots | I have some money to spend, what does my shelf need | am I missing a step | does
    anything I have help with my goals | what would you change about my routine | what is not covered by my
    products | any ingredient I should bring in | going shopping, what do I still need | will my routine do
    anything for lines | rate my routine | have I got everything for my skin goals | am I doing enough for
    my lines | do I have everything I need for wrinkles | do I have everything I need for my spots | do I
    need to add anything for dark spots | what am I forgetting | what is lacking | do I have all the
    essentials | if I bought one more thing, what should it be | is anything missing for my goals | what
    else should be in my routine | is my routine lacking anything for dark spots | what would complete my
    routine | do I have a good routine | where are the gaps in what I use`,
};
