import { kind, type Kind } from './kind';

const anyOf = (words: string): string => `(?:${words.trim().split(/\s+/).join('|')})`;

const COUNT = anyOf('mono di tri tetra penta hexa hepta octa nona deca sesqui poly bis tris');
const PREFIX = anyOf(`${COUNT} iso neo cyclo hydroxy methoxy ethoxy carboxy amino`);
const FATTY =
  anyOf(`capro capryl capr undecylen laur myrist palmit palm stear cetear cet ole linole linolen ricinole
  arachid behen eruc coco? oliv tallow jojob macadami sunflowerseed rapeseed soy lanol rosin`);
const CHAIN =
  anyOf(`${FATTY} meth eth prop but am pent hex hept oct non dec undec dodec tridec tetradec hexadec
  eicos alk phen benz vin all glycer erythrit phytoster cholester xylit sorbit acet acryl methacryl succin sil`);
const METAL = anyOf(
  `sodium potassium magnesium calcium zinc copper manganese aluminum aluminium ammonium lithium`,
);
const FATTY_ESTER = anyOf(
  `${FATTY} hexano heptano octano nonano pentano decano undecano eicosadio isononano`,
);
const ACID_STEM =
  anyOf(`${FATTY_ESTER} acet adip sebac succin mal male fumar citr lact lactyl glucon carbon carboxyl
  phosph sulf sulfon sulfosuccin sulfoacet silic silyl glutam glycin alanin aspart sarcosin taur isethion propion
  amphoacet amphodiacet acryl methacryl`);
const ESTER = `${PREFIX}{0,3}(?:${CHAIN}yl)?${ACID_STEM}ate`;
const ETHOXYLATE = `(?:(?:peg|ppg|pg|polyglyceryl|polyglycerin|${PREFIX}?(?:${CHAIN}yl)?${PREFIX}?${CHAIN}e?th|myreth|pareth|sorbeth|gluceth|choleth)-\\d+m?)`;

/** A word that only ever qualifies another, so that it cannot be a neighbouring ingredient run together with it. */
const QUALIFIER = new RegExp(
  `^(?:${COUNT}-|[nt]-)?${anyOf(`(?:${PREFIX}{0,2}${CHAIN}(?:o?yl|oxy|amido)){1,4} ${COUNT}?${METAL} c\\d+-\\d+ \\d+
    (?:${ETHOXYLATE}-?){1,2} peg ppg tea mea hydrogenated hydrolyzed sorbitan sucrose trimethylolpropane dimer glycol
    ${COUNT}?(?:prop|but|eth)ylene propanediol biotinoyl nicotinoyl caffeoyl galloyl azelaoyl trifluoroacetyl`)}$`,
);

/** A word that may stand before the end of a compound name, such as one acid of a mixed ester. */
const COMPONENT = new RegExp(
  `^${anyOf(`(?:${PREFIX}{0,2}${CHAIN}o?yl){0,3}${PREFIX}{0,2}${ACID_STEM}(?:ates?|ic|amide) acid ether glucose castor oil
    (?:${PREFIX}{0,2}${CHAIN}(?:o?yl|oxy)){0,2}${COUNT}?(?:methicone|methiconol|siloxy|siloxyethyl|silsesquioxane) vp va ma pvp pvm
    [hi]p?di smdi styrene isoprene butadiene olive almond palm kernel coco shea butter jojoba avocado soy glycerides`)}$`,
);

const ending = (pattern: string): RegExp => new RegExp(`(?:^|[ /])(?:${pattern})$`);
const EMULSIFIER = kind('emulsifier', 0.1, 2);
const SURFACTANT = kind('surfactant', 0.1, 4);
const SALT = kind('salt', 0.005, 0.5);
const ETHOXYLATED = new RegExp(`(?:^|[ /-])${ETHOXYLATE}`);
/** An acid's name is complete, so other words after it belong to the next ingredient. */
const ENDS_AT_ACID = / acid (?!(?:co|cross)polymer|esters?$|(?:tri)?glycerides?$)/;
const SALT_FIRST = new RegExp(`^(?:${COUNT}?${METAL}|tea|mea)[ -]`);

/** Names that stand alone: a series and a number. */
const SERIES: readonly (readonly [RegExp, Kind])[] = [
  [
    /^(?:c\.?i\.? ?\d{5}(?::\d)?|(?:ext\.? )?(?:f?d ?& ?c )?(?:red|yellow|blue|green|orange|violet|black|brown) (?:no\.? ?|#)?\d{1,2})(?: (?:aluminum |al )?lake)?$/,
    kind('colourant', 0.00005, 0.05),
  ],
  [
    /^(?:polyacrylate(?: crosspolymer)?|polyurethane|polyester|polyamide|polysilicone|nylon)-\d{1,3}$/,
    kind('film former', 0.1, 2),
  ],
  [/^(?:poly)?quaternium-\d{1,3}$/, kind('hair conditioner', 0.02, 0.5)],
  [/^(?:poloxamer \d{3}|polysorbate \d{2})$/, EMULSIFIER],
];

/** The last word of a compound name, which says what the compound is. */
const HEADS: readonly (readonly [RegExp, Kind])[] = [
  [
    ending(
      `(?:[rs]h?-)?(?:${COUNT}{1,2}|oligo)peptide-\\d+(?: (?:amide|acetate|hcl|palmitate|trifluoroacetate))?`,
    ),
    kind('peptide', 0.00001, 0.003),
  ],
  [ending('(?:co|cross)polymer(?:-\\d+)?'), kind('film former', 0.1, 2)],
  [ending(`${COUNT}?(?:methicone|methiconol|siloxane)|silane`), kind('silicone', 0.2, 4)],
  [
    ending(`${ESTER}|(?:tri|poly)?glycerides?|esters?|ether|alkanes?|isoalkane|isoparaffin`),
    kind('emollient', 0.3, 5),
  ],
  [ending('glucoside|betaine|hydroxysultaine'), SURFACTANT],
  [ending(`${ETHOXYLATE}(?:-${ETHOXYLATE})?|castor oil`), EMULSIFIER],
];

function refine(head: Kind, name: string): Kind {
  if (head.role !== 'emollient' && head.role !== 'silicone') return head;
  if (SALT_FIRST.test(name)) return /yl |eth[- ]/.test(name) ? SURFACTANT : SALT;
  return ETHOXYLATED.test(name) || /^(?:sorbitan|sucrose) /.test(name) ? EMULSIFIER : head;
}

/** Reads a name by the grammar of INCI chemistry: qualifiers, then a word for the kind of compound. */
export function chemicalKind(name: string): Kind | undefined {
  const series = SERIES.find(([pattern]) => pattern.test(name));
  if (series) return series[1];
  if (ENDS_AT_ACID.test(name)) return undefined;
  for (const [pattern, head] of HEADS) {
    const at = name.search(pattern);
    if (at < 0) continue;
    if (at === 0) return /(?:peptide|th|peg|ppg|glycerin)-\d/.test(name) ? head : undefined;
    const words = name.slice(0, at).split(/[ /]+/);
    return words.every((word) => QUALIFIER.test(word) || COMPONENT.test(word))
      ? refine(head, name)
      : undefined;
  }
  return undefined;
}
