/** Labels, products and SkinGrade itself. */
export const BUYING = {
  'reading-labels': `does the order of ingredients matter | it is near the end of the label | what do the
    first five ingredients tell me | how can I tell from the back of the bottle whether there is enough |
    how to make sense of the ingredients on the box | does position on the list matter | what does it mean
    if water is first | the active is near the bottom | how to decode a label | what should I look for on
    the back | how do I read an ingredient list | what does INCI mean | are ingredients listed by amount |
    niacinamide is tenth on the list, does that matter | how do I know what is in it from the label | the
    ingredient list is gibberish to me | why is water always first | what does aqua mean on the label`,
  'one-percent-line': `how can you tell what is under one percent | where does one percent start on a list |
    what is the line that you mention | why does the preservative's place matter | things listed after
    phenoxyethanol`,
  ph: `what does pH balanced mean | what does low pH mean | should my cleanser be acidic | what pH do acids
    need | what is the acid mantle`,
  oxidised: `my serum has gone brown | can I still use it | it was clear when I bought it and now it is
    amber | it changed colour and smells of hot dogs | my vitamin C looks like tea | the serum has darkened
    in the bottle | it used to be clear and now it is yellow | is brown vitamin C still good | my serum
    smells metallic and has changed colour | how to stop vitamin C going off | my vitamin C turned orange |
    my serum has gone dark, do I bin it | how do I know if vitamin C has oxidised | my vitamin C looks like
    apple juice now | my vitamin C has gone a funny colour`,
  storage: `do I need to keep things cold | is a jar worse than a pump | is a steamy bathroom bad for them |
    I left it in the sun | does light ruin it | where should I keep my serums | do I need a skincare fridge
    | is the bathroom too warm | my products were left in a hot car | will a heatwave spoil my products |
    are clear bottles bad | should retinol be kept in the dark | should I keep vitamin C in the fridge | how
    do I store my skincare | is it okay on a sunny windowsill | how do I keep a jar of cream clean | is
    dipping fingers in the pot unhygienic | does heat ruin skincare`,
  expiry: `how long does it last once open | can I use an old sunscreen | I found an old one in a drawer, is
    it usable | what does the little jar symbol mean | it smells different | how long does sunscreen keep |
    I found a cream from years ago | is it safe past the date | how do I know it has gone off | opened last
    summer, still fine | when should I throw things away | do unopened products go bad | what does 12M mean
    | my cream has separated | does skincare expire | is last year's sunscreen still good | how long is a
    serum good for after opening | it is out of date, can I use it`,
  price: `is a drugstore brand as good as an expensive one | are costly brands worth it | where should I
    save | do I need to spend a lot | do you get what you pay for | is the supermarket one as good | is
    cheap skincare rubbish | is a hundred dollar cream worth it | do posh brands work better | I have very
    little money | what is worth splashing out on | is high street as good as luxury | am I paying for the
    name | is expensive skincare better | are cheap products just as good | is a luxury cream worth the
    money | skincare on a student budget | where should I splurge | am I wasting money on fancy brands | is
    pricey skincare a waste of money`,
  brands: `is Cetaphil any good | what do you think of this brand | which make should I buy | recommend a
    brand | is The Ordinary a good brand | name a product that I should get`,
  premium: `how do I cancel | what do I get for paying | when does my subscription end | is the app free |
    can I have a refund | will I be charged again | how much is premium | what does the subscription cost |
    is there a free trial`,
  fragrance: `should I only buy fragrance-free | is it a problem if a cream smells strongly | are essential
    oils irritating | why do people avoid scented products | is parfum harmful | my cream smells of roses,
    is that bad | are natural scents any safer | unscented versus fragrance free | is fragrance bad for skin
    | should I avoid perfume in skincare | is lavender oil irritating | what are linalool and limonene`,
  alcohol: `does denatured alcohol dry the skin | alcohol is high on the list, is that bad | are fatty
    alcohols drying | should toner be alcohol free | good and bad alcohols`,
  'clean-beauty': `should I avoid parabens and silicones | are chemicals harmful | are parabens or sulfates
    dangerous | do silicones suffocate skin | is organic better | are parabens dangerous | is natural better
    | should I avoid silicones | are there toxic chemicals in my cream | another app says my product is
    hazardous | is preservative free safer | are sulfates bad | is clean beauty real | are natural products
    safer | should I worry about preservatives | is non toxic skincare better`,
  claims: `can I trust what the pack says | will it clog my pores | what do the words on the front mean | is
    dermatologist tested meaningful | can I trust dermatologist approved | does hypoallergenic mean anything
    | is non comedogenic regulated | what does clinically proven mean | are the promises on the pack true |
    will this clog pores if it says oil free | what does medical grade mean | is non comedogenic a real
    thing | can I believe the marketing | it says 95 percent saw results, is that real | what does
    dermatologically tested even mean | is suitable for sensitive skin just a slogan`,
  'rinse-off': `is it pointless if I wash it away | does an acid in a face wash have time to work | is a
    vitamin C cleanser pointless | it is only on for thirty seconds | wash off or leave on | should I leave
    my cleanser on longer | do actives in a cleanser do anything | does a salicylic wash work if I rinse it
    | is a leave on better than a wash | is niacinamide in a cleanser useful`,
  'eu-limits': `what are the new limits on retinol | is Europe banning retinol | new rules on vitamin A |
    why is strong retinol being withdrawn | what is the legal limit`,
  actives: `which ingredients really work | what counts as an active | what are actives | which ones have
    science behind them | which ingredients have real proof | what do people mean by actives | what is worth
    using according to science | which ingredients are not hype | active versus inactive | the most proven
    ingredients | what are the best actives | which actives are worth it`,
  grading: `what does a B mean | how do you rate products | what goes into the score | is a low grade a bad
    product | how are products rated | what makes something an A | how do you decide the letters | does an F
    mean it is dangerous | what is the score out of | how are products marked | what do the grades stand for
    | is a C bad | do brands pay for grades | how does the grading work | what are the grades based on |
    what is the difference between an A and a B | how is the score worked out | how do you come up with the
    letters | can a cheap product get an A | does price affect the grade | what does it take to get an A |
    what makes a product get an F`,
  statuses: `what does working mean on a report | what does unstable mean on a report | what is a decorative
    ingredient | what does under-dosed mean | it says dose unknown | what is fairy dusting | what do the
    labels beside each active mean`,
  estimates: `the brand does not give a percentage | can I trust the figure | how do you work out the
    concentration when it is not printed | how sure is that number | where do the percentages come from |
    how can you know the amount if the brand does not say | are the doses just guesses | how accurate are
    your numbers | why is it shown as a range | how do you work out how much is in it | how do you know the
    percentage | how do you guess the concentration | how reliable is the estimated dose | the label has no
    percent, so where is yours from | are your percentages exact`,
  evidence: `where do your studies come from | where do you get your research from | how strong is the
    science | what is tier one | what studies do you use | is this based on research | what does tier two
    mean | where does your information come from | can I see the sources | how good is the science behind
    the app | how do you know what dose works | who says what the effective amount is`,
  'no-grade': `my moisturiser got no letter | why did my micellar water get no score | it says no graded
    actives | why is there no letter | is it bad if a product cannot be graded | why do cleansers and
    sunscreens have no grade | why does my cleanser not have a grade | my sunscreen did not get a score`,
  dupes: `is there something like it that costs less | can you find me an affordable alternative | how are
    matches chosen | find me something similar but cheaper | is there a budget version | the same thing for
    less | I cannot afford to rebuy it, what else is like it | how does the dupe finder work | a lower
    priced swap for my serum | what is a dupe | I love my serum but cannot afford it again, how do I find a
    copy | is there a cheaper version of my cream | how do I find dupes | anything the same for half the
    price | a budget swap for an expensive serum | are dupes really the same | I need a cheap twin for my
    serum | they discontinued my favourite, what is closest`,
  titration: `how does the app decide my retinoid nights | how is the step-up schedule decided | why did the
    plan hold me back | what is titration | how does the ramp up plan work | how does the app choose when I
    go up | what are the levels in the plan | explain the step up feature | how does the retinol plan thing
    work | what rules does the plan follow`,
  'check-ins': `why did my streak reset | why should I log my skin daily | how do I keep my streak going |
    what is the point of checking in | I lost my streak | what should I log each day | how do streaks work |
    can I fill in yesterday | how do I rate irritation | how to turn on reminders | do I lose my streak if I
    miss a day | what are check-ins for | how do I log my skin | do I have to check in every day | I forgot
    to check in yesterday`,
  'adding-products': `how do I put something on my shelf | how do I get a product into the app | the barcode
    will not scan | my product is not found | can I type the ingredients in | how to grade something new |
    can I take a picture of the label | how do I add a product | how do I scan something | I cannot find my
    moisturiser in the app | can I paste an ingredient list | the scanner will not pick up my bottle | how
    do I enter a product by hand | how do I put my new serum in | how do I add my moisturiser to my shelf |
    how do I remove a product from my shelf`,
  privacy: `who can see this conversation | is my information sold or shared | do you remember what I tell
    you | is this chat saved | do you sell my information | who can read what I write | what do you know
    about me | how do I delete my history | is my data safe | what gets sent to the server | do you store
    what I type here | are my messages kept | can anyone else see this | where does my data go | do you keep
    a record of our chats | is this private | can you delete what I said`,
  coach: `how do I use this app | who are you and what can I ask | what kind of things can I ask | are you a
    real person | what are you for | is this an AI | how many questions do I get | how do I use you | are
    you a doctor | what else do you know about | what can you help with | am I talking to a bot | what do
    you do | is there a limit on messages`,
};
