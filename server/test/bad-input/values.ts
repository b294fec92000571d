import { UNUSED_ID } from '../privacy/harness/route-case.ts';
import { TEST_DAY } from '../support/outings.ts';

/** The part of JSON Schema that the OpenAPI document uses. */
export interface Schema {
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  anyOf?: Schema[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

export interface Variant<Value = unknown> {
  label: string;
  value: Value;
  /** False for an extreme value that the route may accept. */
  isInvalid: boolean;
}

const VALUES_BY_TYPE = { string: 'text', number: 1, boolean: true, array: [[]], object: {} };
const VALUES_BY_FORMAT: Record<string, string> = { uuid: UNUSED_ID, date: TEST_DAY };
const INVALID_DAYS = ['2027-02-30', '0000-01-01', '2027', `${TEST_DAY}T12:00:00Z`];

export function createVariants<Value>(invalidValues: Value[], extremeValues: Value[] = []) {
  return [...invalidValues, ...extremeValues].map((value, index): Variant<Value> => ({
    label: `= ${JSON.stringify(value)}`.slice(0, 100),
    value,
    isInvalid: index < invalidValues.length,
  }));
}

export function nestVariants<Inner, Outer>(
  name: string,
  variants: Variant<Inner>[],
  wrapValue: (value: Inner) => Outer,
) {
  return variants.map(({ label, value, isInvalid }): Variant<Outer> => ({
    label: `${name} ${label}`,
    value: wrapValue(value),
    isInvalid,
  }));
}

function createExample(schema: Schema): unknown {
  const { type, format = '', properties = {}, required = [] } = schema;
  if (schema.anyOf?.[0]) return createExample(schema.anyOf[0]);
  if (type === 'object') {
    return Object.fromEntries(required.map((key) => [key, createExample(properties[key] ?? {})]));
  }
  return schema.enum?.[0] ?? schema.minimum ?? VALUES_BY_FORMAT[format] ?? 'text';
}

export function listStringVariants(schema: Schema) {
  const { format, pattern, maxLength } = schema;
  if (format === 'date')
    return createVariants(['\0', ...INVALID_DAYS], ['1900-01-01', '2099-12-31']);
  if (format ?? schema.enum) return createVariants(['\0', 'constructor']);
  if (pattern) return createVariants(['1\0', '%'], ['0', '0000', '99', '9999', '-1', '1e999']);
  const extremeTexts = [' ', '%_\\\'"', '\ud800', '__proto__'];
  if (maxLength === undefined) return createVariants(['a\0b', 'a'.repeat(12_000)], extremeTexts);
  // Normalising turns this character into nine bytes, which can overflow an index entry.
  const longestText = '각'.repeat(maxLength);
  return createVariants(['a\0b', 'a'.repeat(maxLength + 1)], [...extremeTexts, longestText]);
}

function listNumberVariants({ type, minimum, maximum }: Schema) {
  const invalidNumbers = [
    ...(minimum === undefined ? [] : [minimum - 1]),
    ...(maximum === undefined ? [] : [maximum + 1]),
    ...(type === 'integer' ? [1.5] : []),
  ];
  return createVariants(invalidNumbers, [minimum ?? -1e300, maximum ?? 1e300, Number.MIN_VALUE]);
}

function listArrayVariants({ items = {}, maxItems }: Schema, example: unknown): Variant[] {
  const item = (Array.isArray(example) ? example[0] : undefined) ?? createExample(items);
  const longArray = Array((maxItems ?? 10_000) + 1).fill(item);
  return [
    ...createVariants([longArray], [[], [item, item], longArray.slice(1)]),
    ...nestVariants('[0]', listVariants(items, item), (value) => [value]),
  ];
}

function listObjectVariants(schema: Schema, example: unknown): Variant[] {
  return Object.entries(schema.properties ?? {}).flatMap(([key, propertySchema]) => {
    const fields = (example ?? createExample(schema)) as Record<string, unknown>;
    const omissions = schema.required?.includes(key) ? createVariants([undefined]) : [];
    const variants = [...omissions, ...listVariants(propertySchema, fields[key])];
    return nestVariants(key, variants, (value) => ({ ...fields, [key]: value }));
  });
}

function listSameTypeVariants(schema: Schema, example: unknown): Variant[] {
  switch (schema.type) {
    case 'string':
      return listStringVariants(schema);
    case 'number':
    case 'integer':
      return listNumberVariants(schema);
    case 'array':
      return listArrayVariants(schema, example);
    case 'object':
      return listObjectVariants(schema, example);
    case 'null':
      return createVariants([], [null]);
    default:
      return [];
  }
}

/** Returns copies of the valid JSON value `example`, each with one invalid or extreme part. */
export function listVariants(schema: Schema, example: unknown): Variant[] {
  const branches = schema.anyOf ?? [schema];
  const allowedTypes = branches.map(({ type }) => (type === 'integer' ? 'number' : type));
  const wrongTypedValues = Object.entries({ ...VALUES_BY_TYPE, null: null })
    .filter(([type]) => !allowedTypes.includes(type))
    .map(([, value]) => value);
  return [
    ...createVariants(wrongTypedValues),
    ...branches.flatMap((branch) => listSameTypeVariants(branch, example)),
  ];
}
