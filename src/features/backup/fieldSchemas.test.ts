import { idSchema, localDateSchema, optionalTextSchema, timestampSchema } from './fieldSchemas';

describe('timestampSchema', () => {
  it.each([
    '2027-01-09T08:41:00.000Z',
    '2027-01-09T08:41:00Z',
    '2027-01-09T08:41:00.000000Z',
    '2027-01-09T08:41:00+00:00',
    '2027-01-09T14:11:00+05:30',
    '2027-01-08T22:41:00.000-10:00',
    '2027-01-09T09:41:00+0100',
    '2027-01-09 08:41:00Z',
  ])('normalizes %s', (text) => {
    expect(timestampSchema.parse(text)).toBe('2027-01-09T08:41:00.000Z');
  });

  it.each([
    ['a time without an offset', '2027-01-09T08:41:00'],
    ['a date without a time', '2027-01-09'],
    ['a nonexistent day', '2027-02-30T08:41:00Z'],
    ['hour 24', '2027-01-09T24:00:00Z'],
    ['an instant before 1970', '1969-12-31T23:59:59Z'],
    ['an instant whose UTC year has five digits', '9999-12-31T23:00:00-05:00'],
    ['epoch milliseconds', 1_799_484_060_000],
  ])('rejects %s', (_description, value) => {
    expect(timestampSchema.safeParse(value).success).toBe(false);
  });
});

describe('localDateSchema', () => {
  it.each(['2028-02-29', '1000-01-01', '9000-12-31'])('accepts %s', (text) => {
    expect(localDateSchema.parse(text)).toBe(text);
  });

  it.each([
    '2027-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-1-9',
    '09/01/2027',
    '2027-01-09T00:00:00Z',
    '0999-12-31',
    '9001-01-01',
  ])('rejects %s', (text) => {
    expect(localDateSchema.safeParse(text).success).toBe(false);
  });
});

describe('idSchema', () => {
  it.each(['3F2504E0-4F89-41D3-9A0C-0305E82C3301', 'reading_1'])('accepts %s', (id) => {
    expect(idSchema.parse(id)).toBe(id);
  });

  it.each(['', '..', 'a/b', 'a?b', '100%', 'a\0', 'a'.repeat(101), 7])('rejects %j', (id) => {
    expect(idSchema.safeParse(id).success).toBe(false);
  });
});

describe('optionalTextSchema', () => {
  it.each([undefined, null, '', ' \n', '\0'])('converts %j to null', (value) => {
    expect(optionalTextSchema.parse(value)).toBeNull();
  });

  it('keeps surrounding whitespace, line endings and decomposed accents', () => {
    expect(optionalTextSchema.parse(' e\u0301\r\n')).toBe(' e\u0301\r\n');
  });
});
