import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { z } from 'zod';

const TRIED_IN_EVERY_FIELD = ['with \0 in it', 'half \ud83d pair', randomUUID(), 2 ** 53 - 1, null];

const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  '\udc00',
  '\u202e',
  '👩‍👩‍👧‍👦'.repeat(4),
  'x'.repeat(3000),
  "O'Brien; --",
  '%',
  '\\',
  '{"a"}',
  '../..',
  '__proto__',
  'null',
  'NaN',
  'Infinity',
  '1e999',
  '00000000-0000-0000-0000-000000000000',
  `/media/${randomUUID()}`,
  '0000-01-01',
  '2027-02-30',
  '9999-12-31',
  '0000-01-01T00:00',
  '9999-12-31T23:59:59-23:59',
  '90,180',
  '-180,-90,180,90',
  '180,0,-180,0',
  '1e-320,1e-320',
  '0,0,1e-320,1e-320',
  '+23:59',
];
const ODD_NUMBERS = [0, -1, 0.5, 90, -180, 1e-320, 2 ** 31 - 1, 2 ** 31, 1e308, -1e308];
const WRONG_TYPES = [undefined, true, [], [[]], [null], {}, { length: 1e9 }, { toString: 1 }];

const oddValue = fc.oneof(
  { arbitrary: fc.constantFrom(...ODD_TEXTS, ...ODD_NUMBERS, ...WRONG_TYPES), weight: 6 },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

function exampleOf(shape, name, examples) {
  if (name in examples) return examples[name];
  if (shape.anyOf) return exampleOf(shape.anyOf[0], name, examples);
  if (shape.enum) return shape.enum[0];

  switch ([shape.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(shape.properties).map(([key, part]) => [
          key,
          exampleOf(part, key, examples),
        ]),
      );
    case 'array':
      return [exampleOf(shape.items, name, examples)];
    case 'boolean':
      return true;
    case 'string':
      return shape.default ?? 'Example';
    default:
      return shape.default ?? 1;
  }
}

/** Input that `schema` accepts. `examples` gives, by field name, what its shape alone cannot. */
export function validInput(schema, examples) {
  const input = exampleOf(z.toJSONSchema(schema, { io: 'input' }), '', examples);
  schema.parse(input);
  return input;
}

function pathsInto(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...pathsInto(inner).map((path) => [key, ...path]),
  ]);
}

function withValueAt(target, [key, ...rest], value) {
  const inner = rest.length > 0 ? withValueAt(target[key], rest, value) : value;
  return Object.assign(structuredClone(target), { [key]: inner });
}

/** `input` with an odd value in one place. The rest stays valid, so that it gets as far as it can. */
export function withOneOddValue(input) {
  return fc
    .tuple(fc.constantFrom(...pathsInto(input)), oddValue)
    .map(([path, value]) => withValueAt(input, path, value));
}

/** The usual suspects in every field, then random picks. ODD_SEED and ODD_PICKS widen the search. */
export function runsFor(input) {
  const { ODD_SEED = 1, ODD_PICKS = 8 } = process.env;
  const paths = pathsInto(input);
  const examples = paths.flatMap((path) =>
    TRIED_IN_EVERY_FIELD.map((value) => [withValueAt(input, path, value)]),
  );
  const numRuns = examples.length + ODD_PICKS * paths.length;
  return { examples, numRuns, seed: Number(ODD_SEED), unbiased: true };
}
