// Hermes has neither constructor, so they are deleted before the module loads.
delete Intl.PluralRules;
delete Intl.Locale;

const { createI18n } = jest.requireActual('./i18n');

describe('createI18n without Intl.PluralRules', () => {
  it.each([
    ['fr', '0 tirage'],
    ['en', '0 readings'],
  ])('applies the plural rule of %s to zero', (language, expected) => {
    expect(createI18n(language).t('journal.readingCount', { count: 0 })).toBe(expected);
  });

  it.each(["l'eau & <b>", '{{tag}}', '$t(common.appName)'])(
    'interpolates the user text %s unchanged',
    (tag) => {
      expect(createI18n('en').t('reading.tags.remove', { tag })).toBe(`Remove the tag ${tag}`);
    },
  );
});
