const cursorOf = (...parts) => Buffer.from(parts.join('\0')).toString('base64url');

const wrongTypes = [undefined, null, true, false, [], [[]], [null], {}, { length: 1e9 }];
const numbers = [
  0,
  -1,
  1,
  0.5,
  0.1 + 0.2,
  5e-324,
  90,
  -180,
  366,
  960,
  2099,
  2 ** 31,
  2 ** 53 - 1,
  -(2 ** 53),
  1e308,
];
const texts = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  'a\udc00b',
  '\r\n\t\u2028\u202e',
  '𝒜'.repeat(32),
  'ﷺ'.repeat(64),
  'a '.repeat(60),
  'x'.repeat(5000),
  `'"; --%_!\\ $1 ?`,
  '=1+1',
  '__proto__',
  'constructor',
  'NaN',
  '1e999',
  '\ud83d@example.com',
  'Pacific/Kiritimati',
];
const dates = [
  '0000-01-01',
  '0001-01-01',
  '1999-12-31',
  '2000-01-01',
  '2024-02-29',
  '2026-02-30',
  '2099-12-31',
  '9999-12-31',
];
const instants = [
  '0000-01-01T00:00:00+23:59',
  '2000-01-01T00:00:00Z',
  '2026-06-12T24:00:00Z',
  '2026-06-12T23:59:60Z',
  '2026-06-12T17:59:59.999999999999+00:00',
  '2099-12-31T23:59:59.999Z',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00Z',
];
const clockTimes = ['00:00', '23:59', '24:00', '9.5'];
const cursors = [
  cursorOf('', ''),
  cursorOf("'", '%', '\\'),
  cursorOf('\ud83d', 'x'),
  cursorOf('9999-99-99', 'x', 'y'),
  '_w',
  '_wD_AP8',
];
const ids = ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'];

/** Values that break careless code. Each is tried in every field, whatever that field's type. */
export const badValues = [
  ...wrongTypes,
  ...numbers,
  ...texts,
  ...dates,
  ...instants,
  ...clockTimes,
  ...cursors,
  ...ids,
];

/** Bodies that are not the JSON that a route expects. */
export const badBodies = [
  '{',
  '\0',
  'null',
  '"text"',
  '[]',
  '{"__proto__":{"role":"owner"}}',
  '{"version":1e999}',
  '['.repeat(50_000) + ']'.repeat(50_000),
  Buffer.from([0xff, 0xfe, 0x7b]),
];

const headerValues = ['', 'ÿ', 'x'.repeat(256), '0', 'a, b', ...instants];

export const badHeaders = [
  ...['idempotency-key', 'made-at'].flatMap((name) => headerValues.map((value) => ({ [name]: value }))),
  ...['', 'Bearer', 'Bearer ÿ ÿ', 'Basic Og=='].map((authorization) => ({ authorization })),
  ...['', ';', 'text/plain', 'multipart/form-data', 'application/json; charset=utf-7'].map((type) => ({
    'content-type': type,
  })),
  { 'content-encoding': 'gzip' },
  { 'x-forwarded-for': 'not, an, address' },
];
