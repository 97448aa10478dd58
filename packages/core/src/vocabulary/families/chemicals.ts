import { COUNT, isComponent, isEster, isEthoxylate, isQualifier, METAL } from './chemical-words';
import { kind, type Kind } from './kind';

const EMULSIFIER = kind('emulsifier', 0.1, 2);
const EMOLLIENT = kind('emollient', 0.3, 5);
const SURFACTANT = kind('surfactant', 0.1, 4);
const COLOURANT = kind('colourant', 0.00005, 0.05);
const SALT = kind('salt', 0.005, 0.5);
/** An acid's name is complete, so other words after it belong to the next ingredient. */
const ENDS_AT_ACID = / acid (?!(?:co|cross)polymer|esters?$|(?:tri)?glycerides?$)/;
const SALT_FIRST = new RegExp(`^(?:${COUNT}?${METAL}|tea|mea)[ -]`);
const ETHOXYLATED = /(?:peg|ppg|pg|polyglyceryl|polyglycerin|th)-\d/;
const ENDS_IN_TWO_WORDS = /peptide-\d+ (?:amide|acetate|hcl|palmitate|trifluoroacetate)$|castor oil$/;

/** Names that stand alone: a series and a number. */
const SERIES: readonly (readonly [RegExp, Kind])[] = [
  [
    /^(?:c\.?i\.? ?\d{5}(?::\d)?|(?:ext\.? )?(?:f?d ?& ?c )?(?:red|yellow|blue|green|orange|violet|black|brown) (?:no\.? ?|#)?\d{1,2})(?: (?:aluminum |al )?lake)?$/,
    COLOURANT,
  ],
  [
    /^(?:polyacrylate(?: crosspolymer)?|polyurethane|polyester|polyamide|polysilicone|nylon)-\d{1,3}$/,
    kind('film former', 0.1, 2),
  ],
  [/^(?:poly)?quaternium-\d{1,3}$/, kind('hair conditioner', 0.02, 0.5)],
  [/^pigment (?:red|yellow|blue|green|orange|violet|black|white) \d{1,3}(?::\d)?$/, COLOURANT],
  [/^sd alcohol \d{1,2}(?:-?[a-h1-9])?$/, kind('solvent', 1.5, 15)],
  [/^(?:poloxamer \d{3}|polysorbate \d{2})$/, EMULSIFIER],
];

/** The last word of a compound name, which says what the compound is. */
const HEADS: readonly (readonly [RegExp, Kind])[] = [
  [
    new RegExp(`^(?:[rs]h?-)?(?:${COUNT}{1,2}|oligo)peptide-\\d+(?: \\w+)?$`),
    kind('peptide', 0.00001, 0.003),
  ],
  [/^(?:co|cross)polymer(?:-\d+)?$/, kind('film former', 0.1, 2)],
  [new RegExp(`^(?:${COUNT}?(?:methicone|methiconol|siloxane)|silane)$`), kind('silicone', 0.2, 4)],
  [/^(?:(?:tri|poly)?glycerides?|esters?|ether|alkanes?|isoalkane|isoparaffin)$/, EMOLLIENT],
  [/^(?:glucoside|betaine|hydroxysultaine)$/, SURFACTANT],
  [/^castor oil$/, EMULSIFIER],
];

function headKind(word: string): Kind | undefined {
  if (isEster(word)) return EMOLLIENT;
  return HEADS.find(([pattern]) => pattern.test(word))?.[1] ?? (isEthoxylate(word) ? EMULSIFIER : undefined);
}

function refine(head: Kind, name: string): Kind {
  if (head.role !== 'emollient' && head.role !== 'silicone') return head;
  if (SALT_FIRST.test(name)) return /yl |eth[- ]/.test(name) ? SURFACTANT : SALT;
  return ETHOXYLATED.test(name) || /^(?:sorbitan|sucrose) /.test(name) ? EMULSIFIER : head;
}

/** Reads a name by the grammar of INCI chemistry: qualifiers, then a word for the kind of compound. */
export function chemicalKind(name: string): Kind | undefined {
  const series = /\d/.test(name) ? SERIES.find(([pattern]) => pattern.test(name)) : undefined;
  if (series) return series[1];
  if (ENDS_AT_ACID.test(name)) return undefined;
  const end = ENDS_IN_TWO_WORDS.test(name) ? name.lastIndexOf(' ') - 1 : name.length;
  const last = name.slice(Math.max(name.lastIndexOf(' ', end), name.lastIndexOf('/')) + 1);
  const head = headKind(last);
  if (!head) return undefined;
  if (last === name) return /(?:peptide|th|peg|ppg|glycerin)-\d/.test(name) ? head : undefined;
  const words = name.slice(0, -last.length - 1).split(/[ /]+/);
  return words.every((word) => isQualifier(word) || isComponent(word)) ? refine(head, name) : undefined;
}
