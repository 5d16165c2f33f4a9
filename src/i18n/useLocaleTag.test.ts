import { resolveLocaleTag } from './useLocaleTag';

describe('resolveLocaleTag', () => {
  it('takes the region of the first device locale in that language', () => {
    const deviceLocales = [
      { languageCode: 'en', regionCode: 'US' },
      { languageCode: 'fr', regionCode: 'CA' },
      { languageCode: 'fr', regionCode: 'BE' },
    ];

    expect(resolveLocaleTag('fr', deviceLocales)).toBe('fr-CA');
  });

  it.each([
    ['en', 'en-GB'],
    ['fr', 'fr-FR'],
  ])('resolves %s to %s when no device locale has that language', (language, expectedTag) => {
    expect(resolveLocaleTag(language, [{ languageCode: 'de', regionCode: 'CH' }])).toBe(
      expectedTag,
    );
  });

  it('returns the default variant when regionCode is null', () => {
    expect(resolveLocaleTag('fr', [{ languageCode: 'fr', regionCode: null }])).toBe('fr-FR');
  });
});
