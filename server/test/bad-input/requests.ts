import { LIMITS } from '@kennel/domain/limits';
import { pick } from 'es-toolkit';
import { CURSOR_VARIANTS } from './cursors.ts';
import type { RawRequest } from './raw-request.ts';
import {
  createVariants,
  listStringVariants,
  listVariants,
  nestVariants,
  type Schema,
  type Variant,
} from './values.ts';

/** An operation of the OpenAPI document. */
export interface Operation {
  parameters?: { in: string; name: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const INVALID_PERCENT_ENCODING = '%E0%A4%A';

/** Unlike `encodeURIComponent`, accepts an unpaired surrogate. */
function encodeParameter(text: string) {
  return encodeURIComponent(Buffer.from(text).toString());
}

function listPathVariants(route: string, { parameters = [] }: Operation, request: RawRequest) {
  return route.split('/').flatMap((segment, index) => {
    if (!segment.startsWith(':')) return [];
    const parameter = parameters.find(({ name }) => `:${name}` === segment);
    const variants = [
      ...nestVariants('text', listStringVariants(parameter?.schema ?? {}), encodeParameter),
      ...createVariants([INVALID_PERCENT_ENCODING, '9'.repeat(5_000)]),
    ];
    return nestVariants(segment, variants, (value) => ({
      ...request,
      path: request.path.split('/').with(index, value).join('/'),
    }));
  });
}

function listQueryVariants({ parameters = [] }: Operation, request: RawRequest) {
  return parameters
    .filter((parameter) => parameter.in === 'query')
    .flatMap(({ name, required, schema }) => {
      const otherParameters = new URLSearchParams(request.query);
      otherParameters.delete(name);
      const texts = [...listStringVariants(schema), ...(name === 'cursor' ? CURSOR_VARIANTS : [])];
      const variants = [
        ...nestVariants(name, texts, (text) => `${name}=${encodeParameter(text)}`),
        ...createVariants(
          [`${name}=a&${name}=b`],
          [`${name}=`, `${name}=${INVALID_PERCENT_ENCODING}`],
        ),
        ...createVariants(required ? [''] : []),
      ];
      return nestVariants('query', variants, (value) => ({
        ...request,
        query: `${otherParameters}&${value}`,
      }));
    });
}

function createOversizedVariant(request: RawRequest, byteCount: number): Variant<RawRequest> {
  // No bytes follow: the refusal must not wait for them.
  const headers = { ...request.headers, 'Content-Length': byteCount };
  return { label: 'oversized body', value: { ...request, headers, body: '' }, isInvalid: true };
}

function listJsonVariants(schema: Schema, request: RawRequest) {
  const text = String(request.body);
  const malformedTexts = ['', '\0', text.slice(0, -1), '['.repeat(50_000) + ']'.repeat(50_000)];
  const extremeTexts = [
    '{}',
    text.replace('{', '{"__proto__":{"id":1},"constructor":1,"a\\u0000":1,'),
  ];
  const variants = [
    ...nestVariants('text', createVariants(malformedTexts, extremeTexts), String),
    ...nestVariants('JSON', listVariants(schema, JSON.parse(text)), JSON.stringify),
  ];
  const contentTypes = createVariants(['text/plain', 'multipart/form-data', 'text/json']);
  return [
    ...nestVariants('body', variants, (body) => ({ ...request, body })),
    ...nestVariants('Content-Type', contentTypes, (contentType) => ({
      ...request,
      headers: { ...request.headers, 'Content-Type': contentType },
    })),
    createOversizedVariant(request, LIMITS.jsonBodyBytes + 1),
  ];
}

function listBodyVariants({ requestBody }: Operation, request: RawRequest) {
  const jsonSchema = requestBody?.content['application/json']?.schema;
  if (jsonSchema) return listJsonVariants(jsonSchema, request);
  if (!Buffer.isBuffer(request.body)) return [];
  const { length } = request.body;
  const files = createVariants<string | Buffer>(
    ['', '\0\x01'.repeat(length).slice(0, length), 'PK\x03\x04'.padEnd(length)],
    [request.body.subarray(0, length / 2), Buffer.concat([request.body, Buffer.of(0)])],
  );
  return nestVariants('file', files, (body) => ({ ...request, body }));
}

/** Varies only the JSON fields that `request` has, for a route's further examples. */
export function listFieldVariants({ requestBody }: Operation, request: RawRequest) {
  const properties = requestBody?.content['application/json']?.schema.properties ?? {};
  const fields = JSON.parse(String(request.body));
  const schema = { type: 'object', properties: pick(properties, Object.keys(fields)) };
  return nestVariants('body', listVariants(schema, fields), (body) => ({
    ...request,
    body: JSON.stringify(body),
  }));
}

/** Returns copies of the accepted `request`, each with one invalid or extreme part. */
export function listRequestVariants(
  route: string,
  operation: Operation,
  request: RawRequest,
): Variant<RawRequest>[] {
  return [
    ...listPathVariants(route, operation, request),
    ...listQueryVariants(operation, request),
    ...listBodyVariants(operation, request),
    {
      label: 'unknown parameter',
      value: { ...request, query: `${request.query}&%00=%00` },
      isInvalid: false,
    },
  ];
}
