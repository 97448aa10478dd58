import { gap, near, shortGap, without, type Sign } from '../patterns';
import { anyOf } from '../text';
import { BODY, PLACE, PRODUCT, RASH } from './vocabulary';

const ONWARDS = anyOf(
  'down up across over onto to into towards? along around out(?:wards?)? past beyond further everywhere from south north',
);
const MOVES =
  anyOf(`mov(?:es?|ed|ing) travel\\w* climb\\w* march\\w* progress(?:es|ed|ing) inching jumped sneaking snaking
  trailing walk(?:s|ing|ed)? wander\\w+`);
const GOES = anyOf('go(?:es|ing|ne) went got run(?:s|ning) heading');
const BIGGER = anyOf('bigger larger wider');

/** It is the rash that must move, and not the writer or a product. */
const NOT_BY_ME = `(?<!\\b(?:i|im|we|were|am|ive|(?<!seems? to )be|a|when|before|about|of|${PRODUCT})(?: (?:is|are|been|just|was))? )`;

const SPREADS =
  NOT_BY_ME +
  anyOf(`(?<!(?:dark|sun|brown)_spots_)spread spread(?:s|ing|ed) creep(?:s|ing|ed)? crept crawl(?:s|ing|ed) migrat\\w+
    expand(?:s|ing|ed)? extend(?:s|ing|ed) multipl(?:y|ying|ied|ies) widen(?:s|ing|ed) enlarg(?:ing|es) advanc(?:ing|es)
    spill(?:s|ing|ed)_(?:over|onto|into) getting_further fanning radiating merging joining_(?:up|together) on_the_(?:move|march) territory (?:new|more)_ground gaining_ground invad\\w+ coloni[sz]\\w+ engulf\\w+ as_far_as twice_what
    (?:not|isnt|wont)_stay(?:ing)?_(?:put|in|on|where)
    ${MOVES}(?:_\\w+)?_${ONWARDS}(?!_(?:to_)?\\d)
    ${GOES}_(?:all_the_way_)?(?:down|up|across|onto|to|over|towards?)_(?:to_|onto_|all_)?(?:my|the|both|her|his|their)_${PLACE}
    ${GOES}_(?:past|beyond|south|north|everywhere|further) (?:work|mak|made)\\w*_(?:its|their)_way made_it_(?:to|onto|down|up)_(?:to_)?my t(?:aking|aken|akes|ook)_over
    (?:reach(?:ed|es|ing)|now_covers?|covering|climbing)_(?:my|both|half|most|more|the) no_longer_(?:just|only|con\\w+|limited|where) not_(?:just|only)(?:_\\w+){1,3}_any_?more
    (?:get|got|grow|grew|becom|look)\\w*_(?:\\w+_){0,2}${BIGGER} (?:way|much|even|noticeably|lot)_${BIGGER}
    ${BIGGER}_(?:every|each|by|than|today|now|and) grow(?:ing|n|s)(?!_(?:a|my|out_my|up|to_l\\w+|collagen|hair|beard)\\b) grew
    doubled tripled (?:twice|double|times)_(?:the_size|as_big|as_large|as_wide) increas\\w+_in_size
    (?:more|new|other)_(?:places|areas|parts) more_(?:and_more_)?of_my_${PLACE}`);

/** A rash and its near names, without the words for ordinary spots. */
const FLARE = anyOf(`rash(?:es)? redness blotches blotchiness reaction red_and_itchy itchy_and_red
  (?:red|itchy|angry)_(?:\\w+_)?(?:patch(?:es)?|bumps|spots|dots|marks|area|lumps|points)`);
const PRESENT_RASH = '(?<!(?:had|got|get|gave me|give me|cause) a (?:\\w+ )?)rash(?:es)?';
const RASH_NOW = `(?:my|this|the|have an?|has an?|ive got an?|s got an?|theres an?|out in an?|with an?)(?: \\w+){0,2} rash(?:es)?|rash (?:is|has|on|keeps|getting|going|wont)|^rash`;
/** The `x` is what a denial, such as "not spreading", leaves behind. */
const SLIGHT = anyOf(
  'x slight mild tiny small little faint heat razor shaving nappy fading faded cleared healed i_had long_gone gone_(?:now|away) went_away better ago last_year sometimes',
);
const LATELY = anyOf('now today then overnight this_morning suddenly');
const AS_WELL = anyOf('too also as_well same');
const OF_APPLYING = 'use|using|apply|applying|putting';

export const SPREADING: Sign[] = [
  ['(?<!(?:own|bee|our|from) )hives|welts|wh?eals|urticaria|nettle rash'],
  // A rash that is there now is taken to be on the move, unless the writer says that it is slight.
  [RASH_NOW, without(SLIGHT)],
  // A verb of spreading
  [`${RASH}(?: [^ ]+){0,25}? ${SPREADS}|${SPREADS}${gap(4)}${FLARE}|spread(?:s|ing)? (?:my |the )?${RASH}`],
  [
    `${anyOf('it its this they theyre thing whatever')}(?: ${anyOf('is are has have keeps? seems? to be been started now still \\w+ly')})* (?:spreading|creeping)`,
  ],
  [`${FLARE} (?:is|keeps|has been|seems to be) (?:travell?ing|moving|wandering)`],
  [
    `${FLARE}(?: (?:is|are|keeps?|has been|started))? \\w+ing (?:across|down|up|for|towards?|onto|into) (?:my|the|both) ${PLACE}`,
  ],
  [`${RASH}${gap(4)}from my ${PLACE} to my (?:\\w+ ){0,2}${BODY}|${BIGGER} (?:border|edge|outline)`],
  [
    RASH,
    `(?:past|beyond|outside|crossed|outgrown|outgrew)${shortGap(2)}(?:line|circle|outline|border|pen|marker|edges?)`,
  ],
  [RASH, '(?:drew|drawn|traced|marked|circled|outlined) (?:a )?(?:a?round|the edge|it|line|circle)'],
  [
    `(?:one|single) (?:\\w+ )?(?:bite|bump|dot|patch|blotch|ring)${gap(4)}now${shortGap(3)}(?:\\d\\d+|dozens?|loads|lots|many|ten|twenty|thirty|fifty|hundreds)`,
  ],
  ['(?:made|making|makes) it spread|spread it to my'],
  [
    `${SPREADS}${shortGap(3)}${PLACE}`,
    anyOf('spread(?:ing)? creeping crept moving moved travel\\w+ crawling'),
    without(`${PRODUCT}|lines|wrinkles|oil|shine`),
  ],
  // One place, and then another
  [FLARE, BODY, `${LATELY}|${AS_WELL}`, without(`(?:can|should) i (?:${OF_APPLYING}|put)`)],
  [
    FLARE,
    `${LATELY}${gap(8)}${PLACE}`,
    `started|began|was|were|first|yesterday|${AS_WELL}`,
    `${PLACE}(?: [^ ]+)+? ${PLACE}|whole|entire|both|half`,
  ],
  [
    FLARE,
    `${PLACE}${gap(4)}now${gap(4)}${PLACE}|from${shortGap(2)}${PLACE}${shortGap(3)}(?:to|onto)${shortGap(2)}${PLACE}`,
  ],
  [
    `${RASH}|redder`,
    `${PLACE}(?: [^ ]+)+? ${BODY}`,
    LATELY,
    `first|started|began|yesterday|${AS_WELL}`,
    without(OF_APPLYING),
  ],
  [
    `(?:started|began|was (?:only|just))${gap(4)}${PLACE}(?: [^ ]+){0,8}? ${LATELY}${gap(6)}${BODY}`,
    without(`${OF_APPLYING}|${PRODUCT}`),
  ],
  [
    `(?:it|this|they) (?:started|began) (?:on|at|by|near|a?round|behind)${shortGap(3)}${PLACE}(?: [^ ]+){0,14}? ${PLACE}`,
    without(`${OF_APPLYING}|${PRODUCT}`),
  ],
  ['red|itchy', `first${gap(4)}${PLACE}${gap(4)}then${gap(3)}${PLACE}`],
  [
    `${FLARE}|bumps|itch\\w*`,
    `(?:places|areas|where|parts)${shortGap(1)}(?:never|didnt|havent)(?: even)? (?:put|appl|us)\\w*`,
  ],
  [
    `(?:its|it is|theyre|they are) (?:now )?(?:on|at|in|over) my ${PLACE}`,
    `(?:was|were) (?:only|just) (?:on|at|a?round) my ${PLACE}`,
    without(`${OF_APPLYING}|${PRODUCT}`),
  ],
  [`(?:come|came|broken|broke|coming) out in (?:it|them|the same)`, `${LATELY}|${AS_WELL}`],
  [
    `(?:its|it has|theyve|they have) (?:started|begun) (?:showing up|appearing|popping up|coming up) on my ${BODY}`,
  ],
  [
    `was (?:just |only )?(?:a few|a couple of|one|two) (?:\\w+ )?${RASH}${gap(2)}now`,
    `(?:down|across|over) my ${PLACE}`,
  ],
  // More of it, or larger
  [`more (?:and more )?of my ${PLACE}`, RASH],
  [RASH, 'satellites?|sprout\\w+ (?:more|new|others)'],
  [`(?:started|began) (?:as|with) (?:one|a single)${gap(3)}${RASH}`, 'now|today', without('years?|months')],
  [
    `${PRESENT_RASH}|blotches`,
    anyOf(`all_over everywhere whole entire head_to_toe worse worsening more covered covers further beyond keeps made_it
      not_just appearing increas\\w+ (?:popping|showing|shown|coming|cropping)_up now_(?:\\w+_){0,4}${PLACE}`),
  ],
  [PRESENT_RASH, `${ONWARDS} (?:to )?my ${BODY}|${PLACE}(?: [^ ]+)+? ${BODY}`],
  [
    FLARE,
    anyOf(
      `(?:more|new)_(?:\\w+_)?${RASH}(?:_\\w+){0,2}_(?:keep|every|by_the_hour) in_(?:new|more|other)_spots increasing`,
    ),
  ],
  [near(FLARE, `(?:all (?:over|down|up)|down|along) (?:my|both) ${BODY}`, 6)],
  [
    RASH,
    `was${shortGap(3)}(?:size|small|tiny|little)`,
    `now${shortGap(4)}(?:size|big|huge|covers?|whole|half)`,
  ],
  [
    `${anyOf('it its this thing')}(?: (?:is|has|keeps|\\w+ly))* (?:getting|got|growing) ${BIGGER}`,
    without(`${PRODUCT}|pores?|collection|shelf|routine`),
  ],
  [
    `(?:was|from)${shortGap(3)}(?:sized?|small|tiny|little)${gap(6)}(?:now|to)${shortGap(3)}(?:palm|hand|fist|half|whole|covers)`,
  ],
  [
    `covered (?:in|with) (?:\\w+ )?(?:${FLARE}|sores)|${near(FLARE, '(?:whole|entire|all over my) body|all over me', 5)}|(?:whole|entire) (?:body|torso)${gap(5)}${RASH}`,
  ],
  [`(?:new|more|fresh) (?:\\w+ )?(?:patches|blotches|ones) keep`],
  [`(?:first|started|began|only)${shortGap(3)}${PLACE}(?: [^ ]+){0,4}? now(?: [^ ]+){0,6}? everywhere`],
  [`not (?:just|only)${shortGap(2)}${PLACE} any ?more`, RASH],
  [BIGGER, 'red|redder|angrier|hotter|by the (?:hour|minute)|every hour'],
];
