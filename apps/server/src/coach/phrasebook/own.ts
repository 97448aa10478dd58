/** Questions about the user’s own records. */
export const OWN = {
  'my-routine': `what do I use tonight | what is planned for this evening | which steps do I do today | what
    goes on before bed today | talk me through tonight | what is on the schedule for tomorrow | run me through
    this morning | which products am I due to use now | is tonight an active night or a night off | what does
    Friday look like | what have I got on Sunday night | is there anything planned for Tuesday | which night
    is my retinol | what day does my toner come up | is my exfoliant due today | when is my next acid night |
    is my retinol scheduled this week | what is my evening routine | list my morning steps | what order do my
    products go in tonight | what comes after my cleanser this evening | heading to bed, what do I put on |
    just woke up, what now | what am I supposed to be using right now | show my calendar | what is the plan
    for the weekend | do I use anything strong tonight | quick version of tonight please | can I use my toner
    today | my steps for the night | which of my products are for the morning | what did you plan for me today
    | tonight routine | sequence for my products this morning | is it an exfoliation night | what is coming up
    this week`,
  'my-clashes': `does anything in my routine clash | are my products safe to use together | is anything on my
    shelf a bad combination | check my shelf for conflicts | do my things work against each other | have I
    scheduled anything that should not share a night | am I mixing anything I should not | is my routine safe
    as it is | any warnings in my week | which of mine must be kept apart | is there anything risky in my
    calendar | do my serums cancel out | any dangerous combos in what I own | is my lineup compatible | could
    any of my stuff react badly | anything I should not be layering | are there problems in my schedule | am I
    doubling up on actives | is anything in my routine fighting`,
  'my-grade': `why did this get a C | why is my serum graded so low | explain the grade on my vitamin C | how
    come my toner got an A | what is the reason for that score | why not a better mark | what pulled the score
    down on my serum | justify that grade | break down my product's rating | what is wrong with my serum | how
    did my retinol score | how did my cream do | what grade did my moisturiser get | why only a B | what would
    it take for my serum to get an A | I disagree with the D, why | my serum scored badly and I want to know
    why | where did my toner lose points | what is behind the letter on my retinol | why such a poor result
    for my vitamin C | is the C deserved`,
  'my-shelf': `what is on my shelf | list everything I own | show me my products | which products have I added
    | what have I saved so far | which of my products is best | what is my worst product | rank what I own |
    which of mine are worth keeping | which one of mine should I replace | what should I throw out | which of
    my products got an A | how many things are on my shelf | give me an overview of my collection | are any of
    my products duds | which of my things actually work | my highest scoring product | sort my stuff by grade
    | remind me what I have | which of my serums is the weakest | is anything of mine a waste of money | what
    grades do my products have`,
  'my-titration': `should I step up | can I increase my retinol | am I ready for another night | is it time to
    use my retinol more often | can I add a third night | is it too soon to go up | when do I move to the next
    level | should I stay at two nights | should I cut down on my retinol | do I need to slow down | should I
    drop to once a week | my skin is coping, can I do more | I am tolerating it well, can I bump it up | am I
    going too fast with my retinol | am I overdoing my retinol | how is my plan going | where am I in my
    titration | when is the next increase | keep this pace or change it | should I hold where I am | can I go
    nightly yet | is my skin ready for more retinol | should I pause my retinol plan | when will the plan move
    me up | how many nights should I be on now | can I progress | time to raise the frequency | should I take
    a step back`,
  'my-trend': `is my irritation getting worse | how has my skin been lately | am I improving | what do my
    check-ins show | is there a pattern in my logs | have my breakouts gone down | am I less dry than before |
    give me a progress report | are things going in the right direction | how was my skin this past week |
    compare this week with last week | what is my average irritation | is my skin settling | any change since
    I started | what has been happening with my dryness recently | summarise my recent scores | am I breaking
    out more than I was | how are my numbers looking | is it getting better or worse | has my irritation been
    rising | update on my skin | does my data show any improvement | how have I been doing over the fortnight
    | where is my irritation heading | what is the story with my spots these days | have I been more irritated
    recently | is my routine working for me so far`,
  'my-gaps': `what is my routine missing | what should I add | have I left anything out | what should I buy
    next | what would my next product be | am I covered for my goals | is my shelf enough for what I want to
    achieve | do I have what I need for wrinkles | how could I improve my routine | make my routine better |
    what do you think of my routine | is there anything I lack | what do I not have that I should | is my
    routine complete | which step have I forgotten | does my routine tackle my breakouts | anything else worth
    getting | is my routine up to the job | suggest one addition | what would round out my shelf | will my
    products get me to my goals | which of my products targets lines | do I own anything for spots | any
    advice on my routine | where does my routine fall short | what do you recommend for me | is my routine
    right for my skin`,
};
