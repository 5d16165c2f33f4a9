import type { SqlFragment } from './sqlExecutor';
import { listSignatureBits } from './trigramSignature';

/** Further bits reject almost no additional rows. */
const MAX_TESTED_BIT_COUNT = 6;

const HAS_SIGNATURE_BIT = 'unicode(substr(signature, ? + 1, 1)) & ?';

const HAS_MATCHING_TEXT = 'search_texts.search_text GLOB ?';

const HAS_MATCHING_TAG = `search_texts.reading_id IN (
  SELECT reading_id FROM reading_tags
  WHERE tag_key IN (SELECT tag_key FROM tags WHERE tags.search_text GLOB ?)
)`;

/** Returns a GLOB pattern that matches any text containing `term` literally. */
function buildContainsPattern(term: string): string {
  return `*${term.replace(/[*?[]/g, '[$&]')}*`;
}

function buildTermCondition(term: string): SqlFragment {
  const bits = listSignatureBits(term).slice(0, MAX_TESTED_BIT_COUNT);
  const textConditions = [...bits.map(() => HAS_SIGNATURE_BIT), HAS_MATCHING_TEXT];
  const pattern = buildContainsPattern(term);
  return {
    sql: `(${textConditions.join(' AND ')}) OR ${HAS_MATCHING_TAG}`,
    parameters: [
      ...bits.flatMap(({ characterIndex, mask }) => [characterIndex, mask]),
      pattern,
      pattern,
    ],
  };
}

/** Builds the condition that a row of `search_texts` has each of `terms`, in its text or in a tag. */
export function buildSearchCondition(terms: readonly string[]): SqlFragment {
  const conditions = terms.map(buildTermCondition);
  // A chain of ANDs for a pasted text would exceed SQLite's maximum expression depth of 1,000.
  const branches = conditions.map(({ sql }) => `WHEN NOT (${sql}) THEN FALSE`);
  return {
    sql: `CASE ${branches.join(' ')} ELSE TRUE END`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}
