// A signature is a Bloom filter of the three-character substrings of a text. A text that lacks one
// of the bits of a term cannot contain that term, so a search skips it without scanning it.
// These constants are part of the stored format: changing one needs a migration.

const TRIGRAM_LENGTH = 3;
const SIGNATURE_LENGTH = 167;
const HASH_MULTIPLIER = 31;

// Each character is "@" plus six bits, because SQL can test the bits of a character but not of a blob.
const BITS_PER_CHARACTER = 6;
const EMPTY_CHARACTER_CODE = 0b100_0000;

export type SignatureBit = {
  characterIndex: number;
  mask: number;
};

/** Returns the bit of each trigram of `text`. A text shorter than a trigram has none. */
export function listSignatureBits(text: string): SignatureBit[] {
  const bits: SignatureBit[] = [];
  for (let startIndex = 0; startIndex + TRIGRAM_LENGTH <= text.length; startIndex += 1) {
    let hash = 0;
    for (let offset = 0; offset < TRIGRAM_LENGTH; offset += 1) {
      hash = hash * HASH_MULTIPLIER + text.charCodeAt(startIndex + offset);
    }
    bits.push({ characterIndex: hash % SIGNATURE_LENGTH, mask: 1 << (hash % BITS_PER_CHARACTER) });
  }
  return bits;
}

export function buildSignature(words: readonly string[]): string {
  const characterCodes = new Array<number>(SIGNATURE_LENGTH).fill(EMPTY_CHARACTER_CODE);
  for (const word of words) {
    for (const { characterIndex, mask } of listSignatureBits(word)) {
      characterCodes[characterIndex] =
        (characterCodes[characterIndex] ?? EMPTY_CHARACTER_CODE) | mask;
    }
  }
  return String.fromCharCode(...characterCodes);
}
