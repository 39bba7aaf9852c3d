import fc from 'fast-check';

export interface Schema {
  $ref?: string;
  type?: string;
  format?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minimum?: number;
}

interface Documented {
  parameters?: { name: string; in: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface SampleRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Each operation of the server's OpenAPI document, with one schema for its params, query and body. */
export async function documentedRequests(url: string): Promise<Map<string, Schema>> {
  const { paths } = (await (await fetch(`${url}/openapi.json`)).json()) as {
    paths: Record<string, Record<string, Documented>>;
  };
  const requests = new Map<string, Schema>();
  for (const [path, methods] of Object.entries(paths)) {
    for (const [method, { parameters = [], requestBody }] of Object.entries(methods)) {
      const placed = (place: string): Schema => {
        const own = parameters.filter((parameter) => parameter.in === place);
        return {
          type: 'object',
          properties: Object.fromEntries(own.map(({ name, schema }) => [name, schema])),
          required: own.filter(({ required }) => required).map(({ name }) => name),
        };
      };
      const body = requestBody?.content['application/json']?.schema;
      const properties = { params: placed('path'), query: placed('query'), ...(body && { body }) };
      requests.set(`${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`, {
        type: 'object',
        properties,
        required: Object.keys(properties),
      });
    }
  }
  return requests;
}

const cursorOf = (position: unknown) => Buffer.from(JSON.stringify(position)).toString('base64url');

const ODD_VALUES = [
  ...[null, true, [], {}, [[]], { length: 1 }],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308],
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    '%',
    '\\',
    "'",
    '-1',
    '2147483648',
    'constructor',
    '가'.repeat(3_000),
    'x'.repeat(60_000),
  ],
  ...['0000-01-01', '9999-12-31', '2027-02-30', '0000-01-01T00:00:00Z'],
  ...[2 ** 53 - 1, 1e308, 'a\0b', ['a\0b', 'x'], [1e308, 1e308]].map(cursorOf),
];

/** Values that mostly fit the schema, so that the odd one among them gets past validation. `known` has real ones by field name. */
export function valuesFor(
  schema: Schema,
  known: (field: string) => unknown[] | undefined,
  field = '',
): fc.Arbitrary<unknown> {
  const inner = (part: Schema, name = field) =>
    fc.oneof(
      { weight: 7, arbitrary: valuesFor(part, known, name) },
      { weight: 1, arbitrary: fc.constantFrom(...ODD_VALUES) },
    );
  const { properties, required = [], items, minimum = 1 } = schema;
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => valuesFor(choice, known, field)));
  if (properties) {
    const parts = Object.entries(properties).map(
      ([name, part]) => [name, field ? inner(part, name) : valuesFor(part, known, name)] as const,
    );
    return fc.record(Object.fromEntries(parts), { requiredKeys: required, noNullPrototype: true });
  }
  if (items) return fc.array(inner(items), { minLength: 1, maxLength: 2 });
  const byFormat = { date: ['2027-03-10'], 'date-time': ['2027-03-12T10:00:00+09:00'] }[schema.format ?? ''];
  const byType = {
    boolean: [true, false],
    integer: [Math.max(minimum, 1), 20],
    number: [1],
    null: [null],
    object: [{}],
  }[schema.type ?? ''];
  const listed = 'const' in schema ? [schema.const] : schema.enum;
  return fc.constantFrom(...(listed ?? known(field) ?? byFormat ?? byType ?? ['코트 low', 'text']));
}

const asText = (value: unknown) =>
  (typeof value === 'string' ? value : JSON.stringify(value)).replace(/\p{Cs}/gu, '\ufffd');

export function sendSample(
  url: string,
  operation: string,
  { params, query = {}, body }: SampleRequest,
  token?: string,
): Promise<Response> {
  const [method, path = ''] = operation.split(' ');
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) => [value].flat().map((one) => [name, asText(one)])),
  );
  return fetch(
    `${url}${path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(asText(params?.[name] ?? 'x')))}?${search}`,
    {
      method,
      headers: {
        'idempotency-key': crypto.randomUUID(),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    },
  );
}
