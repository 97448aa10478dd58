// How people ask about their own records. Each sign pairs an idea with whose it is, so word order seldom matters.
import { anyOf, gap, shortGap, WEEKDAY_NAMES, without, type Sign } from '@skingrade/core';

const BELONGINGS = anyOf(`products stuff things shelf line_?up collection stash actives serums bottles`);
const OWNED = anyOf(`my_(?:\\w+_)?${BELONGINGS} i_(?:already_|currently_)?own i_already_(?:have|use) of_mine
  (?:everything|anything|products|things|stuff|ones|with_what|of_what|is_what)_(?:that_)?(?:i_have|ive_got|i_use|im_using)`);
const MINE = `${OWNED}|my (?:\\w+ )?${anyOf('routine regimen regime calendar week schedule setup')}`;

export const MORNING = 'mornings?|daytime|woke|wake|i get up|(?:the|my|in|for|tomorrow|this) am|^am(?! i)';
export const NIGHT = 'tonights?|nights?|evening|pm|bed|bedtime|nighttime';
export const A_DAY = `tonights?|todays?|tomorrows?|this (?:mornings?|evenings?|am|pm)|(?:${WEEKDAY_NAMES.join('|').toLowerCase()})s?`;
const A_SLOT = `${MORNING}|${NIGHT}`;

const CLASHING =
  anyOf(`clash\\w* conflict\\w* fight\\w* cancel\\w* react\\w*_(?:badly|with) get_(?:along|on) (?:in)?compatible
  interact\\w* (?:bad|dangerous|risky|unsafe|wrong)_(?:combo|combination|mix|match|pair)\\w* each_other one_another
  (?:safe|ok|okay|fine|work|go|play|used?)_(?:\\w+_){0,2}together (?:keep|kept)_(?:\\w+_)?(?:apart|separate)
  (?:not|shouldnt|cant|dont|never)(?:_\\w+){0,3}_(?:mix\\w*|same_(?:day|night|time)|together|combine\\w*|meet|layer\\w*)`);

export const CLASHES: Sign[] = [
  [CLASHING, `${MINE}|i (?:have|use)|this week|am i|anything (?:in there|here)|^(?:are there )?any`],
  [MINE, 'combin(?:e|ing)|mixing|layering', 'problems?|issues?|wrong|bad|safe|shouldnt|mistakes?'],
  [
    'am i (?:mixing|combining|layering|using) anything(?! (?:for|that (?:helps|works)))',
    'together|wrong|shouldnt|bad|mixing|combining|layering',
  ],
  [MINE, 'too close together|spaced|too many (?:strong|harsh) \\w+'],
  [
    '(?:have|did|am) i (?:\\w+ )?(?:put|stack|schedul|plann|doubl|cramm)\\w*',
    'anything together|too (?:much|many|close)',
    `${A_SLOT}|together|week`,
  ],
  [MINE, anyOf('overlaps? red_flags? warnings? mistakes? for_problems dangers? risks? risky')],
];

/** Of one named thing. */
export const WHAT_CLASHES: Sign[] = [
  ['(?:two|2|both|multiple|several) (?:different )?(?:retinoid|exfoliant)'],
  [`(?:with|alongside) (?:the rest of )?(?:${MINE}|what i (?:have|own|use))`],
];

export const WEAKEST =
  anyOf(`worst weakest lowest least useless pointless waste under_?dosed decorative duds? poorly badly
  replace bin ditch drop toss chuck throw_(?:out|away) get_rid_of not_(?:working|worth|pulling)`);
const STRONGEST = anyOf('best strongest highest top most_effective rank\\w* grades scores well_dosed dosed');

export const SHELF: Sign[] = [
  [
    `(?:whats|what is|what do i have|what have i got|list|show|everything|summar\\w+|see)${shortGap(3)}my (?:shelf|products)(?! (?:missing|lack\\w*|need))`,
  ],
  [
    'what (?:products )?(?:do |have )?i (?:own|got)(?= [.,]|$)|(?:what|how many) products (?:do|have|am) i (?:have|own|got|up to)',
  ],
  [
    OWNED,
    `${WEAKEST}|${STRONGEST}`,
    without('cycl\\w+|order|way|time|place|stor\\w+|keep|layer\\w*|on top|expire\\w*|when|for \\w+'),
  ],
  [
    `my ${anyOf('best worst weakest strongest lowest highest top least most')}(?: \\w+)? (?:products?|serums?|one|thing|grade|score)`,
  ],
  [`(?:which|what|whats)${shortGap(3)}my (?:best|worst|weakest|strongest|lowest|highest)`],
  [`(?:list|show|what)${shortGap(2)}(?:ive|i have) (?:added|saved|scanned|graded)`],
  ['which of my (?:products|serums)', without(`for|help\\w*|first|${A_SLOT}`)],
  [`${WEAKEST} (?:just )?one (?:product|thing)|which (?:product |one )?should i ${WEAKEST}`],
];

export const GAPS: Sign[] = [
  [
    anyOf(`(?<!(?:keep|been|after)_)missing(?!_(?:a|one|two)_(?:night|day)) (?<!a_)gaps?(?!_between) my_goals? am_i_lacking
      what_(?:product_)?should_i_(?:get|buy|try)_next next_(?:purchase|buy) (?:anything|something)_i_should_add (?:need_to|should_i)_add_(?:anything|something) what_am_i_forgetting
      what(?:_else)?_(?:should|could|can|do|would)_(?:i|you)_(?:need_to_)?(?:add|buy_next|get_next)`),
  ],
  [
    'do i (?:already )?(?:have|own) (?:anything|something) (?:for|that)|(?:have i|ive) got (?:anything|something) for',
  ],
  ['(?:anything|what|something) else(?! i use)', 'i (?:need|should|use|buy|add|get)'],
  [
    '(?:have|got) (?:everything|all) (?:that )?i need|(?:have|got) all the (?:essentials|basics)|^whats lacking|(?:am i|have i(?: got)?(?: \\w+){0,2}) covered|youd add|am i doing enough',
    without('spf'),
  ],
  [
    MINE,
    anyOf(
      'lack\\w* holes? gap cover\\w* (?:in)?complete enough sufficient balanced any_good weak_spots? up_to_scratch',
    ),
  ],
  [
    `${anyOf('review rate check improve audit assess critique judge roast upgrade think_of think_about (?:change|opinion|thoughts|feedback)_(?:about|in|on|of)')} my (?:\\w+ )?(?:routine|shelf|regimen|line ?up)`,
  ],
  [
    'my (?:current )?routine (?:look |looks |seem )?(?:ok|okay|good|alright|right|fine|need|needs)|hows my routine',
  ],
  [
    OWNED,
    `(?:helps?|good|works?|best|targets?) (?:with|for|on|against)|i (?:own|have) for`,
    without('together'),
  ],
];

const STEPPING =
  anyOf(`(?:step|move|(?<!(?:irritation|dryness|breakouts|spots)_)go|bump|ramp|level|dial|scale|speed|slow)(?:ping|ing)?_(?:it_|things_|(?:my|the)_\\w+_)?(?:up|down)
  (?:next|another)_(?:step_up|level|stage|phase) (?:more|extra|another|third|fourth|fewer|less)_(?:retinoid_)?(?:nights?|times|days) add_a_night drop_(?:a|one)_(?:retinoid_)?night
  increas\\w+ decreas\\w+ up_(?:my|the)_(?:\\w+_)?(?:frequency|nights|retinoid) (?:more|less)_(?:often|frequently)
  my_titration (?:my|the)_retinoid_(?:plan|schedule|ramp|build) stay_(?:at|on)_\\w+_nights (?:cut|scale|dial|pull|ease)_(?:it_)?back
  back_off ease_(?:off|up) (?:reduce|lower)_(?:my|the)_(?:retinoid|nights) ready_(?:for|to)_(?:\\w+_){0,3}(?:nights|more|nightly)
  up_a_(?:notch|gear) to_(?:3|5|7|three|five|seven)_(?:nights|times) retinoid_(?:more|less)(?=_[.,]|$|_now|_yet)`);

export const STEP_UP: Sign[] = [
  [
    STEPPING,
    'step\\w* (?:it )?(?:up|down)|titration|nights?|frequency|retinoid|ready|(?:move|go) up|a week|level',
  ],
];
/** These mean the plan only to someone who has one. */
export const STEP_UP_IN_PLAN: Sign[] = [
  ['my next step|my plan|next step up|(?:this|next|my) (?:level|pace)'],
  [
    'retinoid',
    '(?:3|5|7|three|five|seven) (?:nights|times)|every night|nightly',
    'yet|now|ready|already|can i start',
  ],
  ['retinoid', anyOf('hold stay stick pace too_(?:fast|slow|quickly) on_track progress as_(?:it_)?is')],
  [
    `${anyOf('stay\\w* stick\\w* stuck remain keep_it go move up')} (?:at|on|with|to) ${anyOf('(?:once|twice)_(?:a_week|weekly) [2-7]x (?:[2-7]|two|three|four|five)_(?:nights|times)')}`,
    without('exfoliant|cleanser|wash\\w*|masks?'),
  ],
];

const SCORED = anyOf('irritation irritated breakouts? spots pimples acne dryness drier redness stinging');
const TRACKED = `${SCORED}|skin|face|scores?|things|check ?ins|progress`;
const CHANGED =
  anyOf(`worse better(?!_(?:off|than|to|with|for)) improv\\w+ worsen\\w* calm\\w*_down calmer angrier settl\\w+ eas(?:ed|ing)
  (?:go|gone|going|went|creeping|coming)_(?:up|down) up_or_down increas\\w+ decreas\\w+ rising falling changed progress clearing`);
const LOGGED = anyOf(`my_(?:\\w+_){0,2}(?:check_?ins|logs?|scores|numbers|entries|stats|diary|chart|ratings)
  (?:ive|i_have|i)_(?:been_)?(?:logged|logging|recorded|tracked) the_(?:numbers|check_?ins|logs?)_(?:say|show|agree|tell|look)`);
const PAST_DAYS = '(?:last|past|these|this) (?:\\w+ )?(?:weeks?|fortnight|days)';

export const TREND: Sign[] = [
  [`(?:is|are|has|have|am) (?:my|the|i|things)${shortGap(4)}${CHANGED}`, TRACKED],
  [`(?:is|are) my (?:${TRACKED}) (?:any )?better than (?:when|before|last|it was)`],
  [
    `^(?:my )?${SCORED}(?: getting| any)? ${CHANGED}(?: or \\w+)?(?= \\.|$)|any (?:improvement|progress|change) in my`,
  ],
  [
    `(?:hows|howve|how (?:is|has|have|are|was)) (?:my|the) (?:${TRACKED})|how am i (?:doing|getting on)|am i doing (?:ok|okay|well|alright)|my progress`,
    without('worked out|calculated|decided'),
  ],
  ['trend\\w*|(?:than|compared (?:to|with)) last week', TRACKED, without('tiktok|viral|a trend|this trend')],
  ['(?:been|am i|is my skin) (?:getting )?(?:more|less) (?:irritated|dry|breakouts|spotty|red)'],
  [`(?:whats|what has|what have) my (?:${TRACKED}) been (?:like|doing)`],
  [
    `my ${PAST_DAYS} (?:say|show|look)|making my (?:${SCORED}) (?:go up|worse|rise)`,
    without('can|could|would|will'),
  ],
  [LOGGED, without('streak|delete|private|who|edit')],
  [`(?:summar\\w+|recap|sum up|review|how (?:was|were|did))${gap(4)}${PAST_DAYS}`],
];

const DOING =
  anyOf(`what(?:s)?(?:_\\w+){0,5}_(?:use|using|apply|applying|put|wear|do|doing|on|planned|scheduled|up|next|first)
  routine steps order schedule plan line_?up menu agenda list which_(?:products?|ones?|night) what_night
  whats_(?:for_)?(?:tonight|tomorrow|today) anything_(?:on|planned|due)_for (?:walk|talk|run|take)_me_through remind_me
  (?:rest|recovery|off|active|exfoliation)_(?:night|day) night_off`);

export const STEPS: Sign[] = [
  [A_DAY, `${DOING}|products`, without('rain|weather|pimple|zit|spot|wedding|party|date|flight|sunburn\\w*')],
  [
    `(?:whats|what is|show|tell|list|give|remind|through|order)${shortGap(5)}my (?:morning|night|evening|am|pm|nighttime) (?:routine|steps|products|order|line ?up)`,
  ],
  [
    `^(?:and |so |ok |what about |how about |on |for )*(?:${A_DAY})(?: (?:${A_SLOT}))?(?: pls| please)?(?= \\.$|$)`,
  ],
];
const OWN_STEPS =
  'my (?:routine|steps|products|stuff)|which (?:products|bottles)|what goes on|what am i (?:doing|using)|what (?:do|should) i (?:use|apply|put on)(?! (?:for|if|to|on my|on (?:a|the|recovery|rest|off)))';
/** These mean the calendar only to someone who has filled it. */
export const STEPS_IN_CALENDAR: Sign[] = [
  [OWN_STEPS, `${A_SLOT}|order|layer|whats my routine|what is my routine`],
  [
    `^(?:my )?(?:${A_SLOT}) (?:routine|steps|order)|remind me what(?! products)|(?:meant|supposed) to (?:use|put|apply|do)|whats (?:first|next)`,
  ],
];
export const WEEK_AHEAD: Sign[] = [
  [
    `(?:next|which|when\\w*)${shortGap(3)}my(?: next)? (?:nights? off|(?:rest|recovery|off) nights?)|my next (?:night off|(?:rest|recovery) night)|(?:get|have|got) a (?:night off|rest night) (?:soon|coming|this week)`,
  ],
  [
    '(?:my|this|the|whole|coming) week(?:s|ly)?|my (?:schedule|calendar)|(?:the|this) weekend',
    'look\\w*|plan\\w*|schedule\\w*|show|whats on|ahead|routine|calendar',
  ],
];

/** Of one named thing. */
export const FITS_A_DAY: Sign[] = [
  [
    A_DAY,
    '(?:can|could|should|do|may|am) i|(?:ok|okay|safe|fine) to|is (?:it|tonight|today|tomorrow)|go on|due|scheduled|is there|(?:work|ok|okay|fine|good|free|alright) for',
  ],
  [`^\\w+(?: \\w+)? (?:${A_DAY})(?: \\w+){0,3}(?= \\.|$)`],
  ['is (?:it|this) (?:a|an|my) \\w+ (?:night|day)'],
];
export const WHICH_DAYS: Sign[] = [
  [
    `(?:when|which|what|whens)${shortGap(2)}(?:next|nights?|days?)|how many \\w+ nights|how many (?:nights|times)${gap(6)}(?:my|this) week|(?:night|day) coming up|(?:schedule|calendar) this week|next \\w+ night|when${shortGap(4)}(?:due|scheduled|again)`,
  ],
];
