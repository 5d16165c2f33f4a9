import { listSignatureBits } from './trigramSignature';

describe('listSignatureBits', () => {
  it('keeps the hash that stored signatures were built with', () => {
    expect(listSignatureBits('abc')).toEqual([{ characterIndex: 162, mask: 1 }]);
  });
});
