import fc from 'fast-check';

const words = (list) => list.trim().split(/\s+/);

const oddText = fc.oneof(
  fc.constantFrom('\0', '\ud800', '\udfff', '\r\n', '\u202e', '\ufeff', ' ', '😀', '삼성'.normalize('NFD')),
  fc.constantFrom(...words(String.raw`% _ \ ' " , . - ( [ * $& {{x}} <b> ０ ß 0 9`)),
  fc.constantFrom('0'.repeat(15), '9'.repeat(30), '0'.repeat(200), '가'.repeat(480), 'a'.repeat(1000)),
  fc.string({ unit: 'binary', maxLength: 8 }),
);

const oddValue = fc.oneof(
  fc.constantFrom(undefined, null, true, false, '', [], {}, [null], [[]], { length: 1e9 }),
  fc.constantFrom(0, -1, 0.1 + 0.2, 1e-7, 5e-324, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e21, Number.MAX_VALUE),
  fc.constantFrom(...words('0 -0 -1 . 1e400 0x10 NaN Infinity 0.0000001 1.000,5 999999999999 9999999조')),
  fc.constantFrom(
    ...words(`0000-01-01T00:00:00Z 2027-02-30T00:00:00Z 2027-01-07T24:00:60Z 2999-12-31T23:59:59.9999999Z
      9999-12-31T23:59:59Z +275760-09-13T00:00:00Z 1000-01 2999-12 2027-13 2027-01-07T05:00Z`),
  ),
  fc.constantFrom(...words('__proto__ constructor toString null AAPL ZZZZ US USD toss')),
  fc.constantFrom('00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-ffffffffffff'),
  fc.jsonValue({ maxDepth: 2 }),
  oddText,
);

const editsOf = (text) =>
  fc.oneof(
    fc
      .tuple(fc.nat(text.length), fc.nat(1), oddText)
      .map(([at, dropped, inserted]) => text.slice(0, at) + inserted + text.slice(at + dropped)),
    oddText.map((tail) => text.slice(0, -1) + tail + text.slice(-1)),
    fc.constantFrom(text.toUpperCase(), text + text, text.slice(1), `${text}\0`, `${text}\ud800`),
  );

const damageTo = (bytes) =>
  fc.oneof(
    fc.nat(bytes.length).map((end) => bytes.subarray(0, end)),
    fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)).map(([at, byte]) => bytes.with(at, byte)),
  );

/** The value with one of its parts replaced. */
const withOneOf = (whole, mutationsOfPart) =>
  fc.oneof(
    ...Object.keys(whole).map((key) =>
      mutationsOfPart(whole[key]).map((part) =>
        Array.isArray(whole) ? whole.with(Number(key), part) : { ...whole, [key]: part },
      ),
    ),
  );

function mutationsOfField(value) {
  if (typeof value === 'string') return fc.oneof(editsOf(value), oddValue);
  if (typeof value !== 'object') return oddValue;
  const doubled = Array.isArray(value) ? [fc.constant([...value, ...value])] : [];
  return fc.oneof({ arbitrary: withOneOf(value, mutationsOfField), weight: 6 }, oddValue, ...doubled);
}

/** `{params, query, body}` that differs from a valid one in one place. */
export const mutationsOf = (input) =>
  withOneOf(input, (part) =>
    part instanceof Uint8Array ? damageTo(part) : withOneOf(part, mutationsOfField),
  );

export const junkBodies = [
  ...words(`null [] "text" 1e999 {"a": {'a':1} a=1 {"__proto__":{"symbol":1}}`),
  '',
  '['.repeat(100_000) + ']'.repeat(100_000),
  Uint8Array.of(0xff, 0xfe, 0x7b, 0),
];

/** As they stand in an address, not to be encoded again. */
export const junkEncodings = words('% %E0%A4%A %ED%A0%80 %00 %2F a&b==&[]=');

export const oddHeaders = fc.record(
  {
    'Accept-Encoding': fc.constantFrom('', 'identity;q=0', ';;'),
    'Content-Type': fc.constantFrom('', 'text/plain', 'multipart/form-data', 'application/json; charset=x'),
    'Idempotency-Key': fc.oneof(
      fc.uuid(),
      fc.uuid().map((key) => `ÿ${key}`.repeat(100)),
    ),
    'X-Forwarded-For': fc.constantFrom('', ',,', 'ÿ', '1'.repeat(3000)),
    Origin: fc.constantFrom('null', 'http://['),
  },
  { requiredKeys: [] },
);

/** An Accept-Language header, and the language in which it is answered. */
export const oddLanguages = fc.constantFrom(
  ['en', 'en'],
  ['fr;q=x, EN-us;q=0.5', 'en'],
  ['ko-KR', 'ko'],
  [';;q=,"', 'ko'],
  ['__proto__', 'ko'],
);
