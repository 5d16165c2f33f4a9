import {
  createSeededUint32Generator,
  generateUuid,
  pickBoolean,
  pickInteger,
} from './seededRandom';

function generateValues(seed) {
  return Array.from({ length: 5 }, createSeededUint32Generator(seed));
}

describe('createSeededUint32Generator', () => {
  it('repeats the sequence of a seed', () => {
    expect(generateValues(7)).toEqual(generateValues(7));
  });

  it('shares no early value between seeds 0 and 1', () => {
    expect(new Set([...generateValues(0), ...generateValues(1)]).size).toBe(10);
  });
});

describe('pickInteger', () => {
  it('returns every integer from min to max and no other', () => {
    const getRandomUint32 = createSeededUint32Generator(1);

    const values = Array.from({ length: 100 }, () => pickInteger(2, 4, getRandomUint32));

    expect(new Set(values)).toEqual(new Set([2, 3, 4]));
  });
});

describe('pickBoolean', () => {
  it.each([
    [0x3fffffff, true],
    [0x40000000, false],
  ])('maps sample %i to %p at probability 0.25', (sample, expected) => {
    expect(pickBoolean(0.25, () => sample)).toBe(expected);
  });
});

describe('generateUuid', () => {
  it('pads each sample to the length of its group', () => {
    expect(generateUuid(() => 0x0abcdef1)).toBe('0abcdef1-0abc-40ab-80ab-0abcdef10abc');
  });
});
