import { bundledReference, LIST_LIMITS, vocabulary } from '@skingrade/core';
import fc from 'fast-check';

const name = fc.oneof(
  fc.constantFrom(...vocabulary().map((entry) => entry.name)),
  fc.constantFrom(...bundledReference.actives.flatMap(({ inciAliases }) => inciAliases)),
);

const misspelt = fc
  .tuple(name, fc.nat(30), fc.constantFrom('', 'l', '0', 'rn', 'x', ' ', '-\n', '\n'))
  .map(([text, at, typo]) => text.slice(0, at % text.length) + typo + text.slice((at % text.length) + 1));

const punctuation = fc.constantFrom(
  ...Array.from(',;.:•|、()[]<>/\\*%&+-\n\t '),
  '(and)',
  ' - ',
  '\n\n',
  '+/-',
);

const phrase = fc.constantFrom(
  ...['Ingredients:', 'Active ingredients', 'may contain', 'free from', 'Step 1:', 'with', 'aqua', 'extract'],
  ...['1,2-', '0,3%', '20,000 ppm', '9', 'peg-', 'rosa', 'ethyl', 'a', 'Aa', '其他微量成分', '__proto__'],
);

const fragment = fc.oneof(name, misspelt, punctuation, phrase, fc.string({ unit: 'binary', maxLength: 6 }));
const joiner = fc.constantFrom(', ', ' ', '', '\n', '. ', '/');
const joined = (constraints: fc.ArrayConstraints): fc.Arbitrary<string> =>
  fc.tuple(fc.array(fragment, constraints), joiner).map(([fragments, gap]) => fragments.join(gap));

/** Names, slips, punctuation and noise in any order. */
export const labelLikeText = joined({ maxLength: 60, size: 'max' });

const { characters } = LIST_LIMITS;

/** Text at the length limit: varied, or a few fragments over and over, which is what finds quadratic time. */
export const longestText = fc
  .oneof(joined({ minLength: 1500, maxLength: 2500 }), joined({ minLength: 1, maxLength: 4 }))
  .map((text) => ''.padEnd(characters, text));
