import { getTagRenameOutcome } from './tagRename';

const TAGS = [
  { label: 'work', readingCount: 3 },
  { label: 'Été', readingCount: 2 },
];

describe('getTagRenameOutcome', () => {
  it.each([
    ['an unused name', 'career', 'rename'],
    ['a change of case', 'Work', 'rename'],
    ['a name that differs from another tag by its accents', 'ete', 'rename'],
    ['30 characters', 'a'.repeat(30), 'rename'],
    ['31 characters', 'a'.repeat(31), 'tooLong'],
    ['only whitespace', '  ', 'empty'],
    ['the same name between spaces', ' work ', 'unchanged'],
  ])('classifies %s', (_description, input, expectedKind) => {
    expect(getTagRenameOutcome('work', input, TAGS)).toEqual({ kind: expectedKind });
  });

  it('merges into another tag whatever the case of the input', () => {
    expect(getTagRenameOutcome('work', 'ÉTÉ', TAGS)).toEqual({
      kind: 'merge',
      targetTag: { label: 'Été', readingCount: 2 },
    });
  });
});
