import { advanceReviewQueue, createReviewQueue, toReviewSession } from './reviewQueue';

const FEHU_NAME = { runeId: 'fehu', facet: 'name' };
const FEHU_THEME = { runeId: 'fehu', facet: 'theme' };
const URUZ_NAME = { runeId: 'uruz', facet: 'name' };

/** With a constant sample of 0, the shuffle keeps the order of `cards`. */
function buildQueue(cards, answers = []) {
  return answers.reduce(
    advanceReviewQueue,
    createReviewQueue('session-1', cards, () => 0),
  );
}

describe('createReviewQueue', () => {
  it('puts names before themes', () => {
    expect(buildQueue([FEHU_THEME, URUZ_NAME]).pendingCards).toEqual([URUZ_NAME, FEHU_THEME]);
  });

  it('orders the cards of a facet by the random source', () => {
    const queue = createReviewQueue('session-1', [FEHU_NAME, URUZ_NAME], () => 1);

    expect(queue.pendingCards).toEqual([URUZ_NAME, FEHU_NAME]);
  });
});

describe('advanceReviewQueue', () => {
  it('removes a known card and keeps the other facet of its rune', () => {
    const queue = buildQueue([FEHU_NAME, FEHU_THEME], [{ ...FEHU_NAME, result: 'knew' }]);

    expect(queue.pendingCards).toEqual([FEHU_THEME]);
  });

  it('moves a missed card to the end', () => {
    const queue = buildQueue([FEHU_NAME, URUZ_NAME], [{ ...FEHU_NAME, result: 'missed' }]);

    expect(queue.pendingCards).toEqual([URUZ_NAME, FEHU_NAME]);
  });
});

describe('toReviewSession', () => {
  it('counts only the first answer of each card', () => {
    const queue = buildQueue(
      [FEHU_NAME, URUZ_NAME],
      [
        { ...FEHU_NAME, result: 'missed' },
        { ...URUZ_NAME, result: 'knew' },
        { ...FEHU_NAME, result: 'knew' },
      ],
    );

    expect(toReviewSession(queue)).toEqual({ id: 'session-1', knownCount: 1, totalCount: 2 });
  });

  it('does not count an unanswered card', () => {
    const queue = buildQueue([FEHU_NAME, URUZ_NAME], [{ ...FEHU_NAME, result: 'knew' }]);

    expect(toReviewSession(queue).totalCount).toBe(1);
  });
});
