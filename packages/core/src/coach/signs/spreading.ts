import { anyOf } from '../text';
import { gap, near, PLACE, PRODUCT, RASH, shortGap, without, type Sign } from './vocabulary';

const ONWARDS = anyOf(
  'down up across over onto to into towards? along around out(?:wards?)? past beyond further everywhere from',
);
const MOVES =
  anyOf(`mov(?:es?|ed|ing) travel\\w* climb\\w* march\\w* progress(?:es|ed|ing) inching jumped sneaking snaking
  trailing wander\\w+`);
const GOES = anyOf('go(?:es|ing|ne) went got run(?:s|ning) heading');
const BIGGER = anyOf('bigger larger wider');

/** It is the rash that must move, and not the writer or a product. */
const NOT_BY_ME = `(?<!\\b(?:i|im|we|were|am|ive|be|a|when|before|about|of|${PRODUCT})(?: (?:is|are|been|just|was))? )`;

const SPREADS =
  NOT_BY_ME +
  anyOf(`(?<!(?:dark|sun|brown)_spots_)spread spread(?:s|ing|ed) creep(?:s|ing|ed)? crept crawl(?:s|ing|ed) migrat\\w+
    expand(?:s|ing|ed)? extend(?:s|ing|ed) multipl(?:y|ying|ied|ies) widen(?:s|ing|ed) enlarg(?:ing|es) advanc(?:ing|es)
    fanning radiating merging joining_(?:up|together) on_the_move (?:not|isnt|wont)_stay(?:ing)?_(?:put|in_one)
    ${MOVES}(?:_\\w+)?_${ONWARDS}(?!_(?:to_)?\\d)
    ${GOES}_(?:all_the_way_)?(?:down|up|across|onto|to|over|towards?)_(?:to_|onto_)?(?:my|the|both)_${PLACE}
    ${GOES}_(?:past|beyond|south|north|everywhere|further) (?:work|mak|made)\\w*_(?:its|their)_way t(?:aking|aken|akes|ook)_over
    (?:reach(?:ed|es|ing)|now_covers?|covering|climbing)_(?:my|both|half|most|more|the) no_longer_(?:just|only|con\\w+|limited)
    (?:get|got|grow|grew|becom|look)\\w*_(?:\\w+_){0,2}${BIGGER} (?:way|much|even|noticeably|lot)_${BIGGER}
    ${BIGGER}_(?:every|each|by|than|today|now|and) grow(?:ing|n|s)(?!_(?:a|my|out_my|up|to_l\\w+|collagen|hair|beard)\\b) grew
    doubled tripled (?:twice|double|times)_(?:the_size|as_big|as_large|as_wide) increas\\w+_in_size
    (?:more|new|other)_(?:places|areas|parts) more_(?:and_more_)?of_my_${PLACE}`);

/** A rash and its near names, without the words for ordinary spots. */
const FLARE = anyOf(`rash(?:es)? redness blotches blotchiness reaction red_and_itchy itchy_and_red
  (?:red|itchy|angry)_(?:\\w+_)?(?:patch(?:es)?|bumps|spots|dots|marks|area)`);
const PRESENT_RASH = '(?<!(?:had|got|get|gave me|give me|cause) a (?:\\w+ )?)rash(?:es)?';
const BODY = anyOf(
  'neck chest arms? hands? back legs? thighs? shoulders? body torso stomach belly tummy ears?',
);
const LATELY = anyOf('now today then overnight this_morning suddenly');
const AS_WELL = anyOf('too also as_well same');
const OF_APPLYING = 'use|using|apply|applying|putting';

export const SPREADING: Sign[] = [
  ['hives|welts'],
  // A verb of spreading
  [`${RASH}(?: [^ ]+){0,25}? ${SPREADS}|${SPREADS}${gap(4)}${FLARE}|spread(?:s|ing)? (?:my |the )?${RASH}`],
  [
    `${anyOf('it its this they theyre thing whatever')}(?: ${anyOf('is are has have keeps? seems? to be been started now still \\w+ly')})* (?:spreading|creeping)`,
  ],
  ['(?:made|making|makes) it spread|spread it to my'],
  [
    `${SPREADS}${shortGap(3)}${PLACE}`,
    anyOf('spread(?:ing)? creeping crept moving moved travel\\w+ crawling'),
    without(PRODUCT),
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
  // More of it, or larger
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
  [BIGGER, 'red|redder|angrier|hotter|by the (?:hour|minute)|every hour'],
];
