import { PRACTICE_IDS } from '@/domain/practice';

import { getPractice } from './practiceCatalog';

describe.each(PRACTICE_IDS)('getPractice for %s', (practiceId) => {
  it('returns the practice with that id', () => {
    expect(getPractice(practiceId).id).toBe(practiceId);
  });

  it('has an introduction that calls the method contemporary', () => {
    expect(getPractice(practiceId).introduction).toEqual({
      en: expect.stringContaining('contemporary'),
      fr: expect.stringContaining('contemporaine'),
    });
  });
});
