import { findFrenchTypographyErrors } from './frenchTypography';

describe('findFrenchTypographyErrors', () => {
  it.each([
    ['correct punctuation', 'Qu’est-ce que «\u00a0fehu\u00a0»\u00a0? Voici\u00a0: le bétail…'],
    ['a placeholder with a format', '{{count, number(minimumIntegerDigits: 2)}} tirages'],
    ['a time', 'Rappel à 08:00'],
    ['a URL', 'Voir https://example.org/runes?langue=fr'],
  ])('accepts %s', (_description, text) => {
    expect(findFrenchTypographyErrors(text)).toEqual([]);
  });

  it.each([
    ["L'if", 'apostrophe must be U+2019'],
    ['Le mot "rune"', 'quotation marks must be « and »'],
    ['Le mot “rune”', 'quotation marks must be « and »'],
    ['Pourquoi?', 'U+00A0 must precede ? ! : and ;'],
    ['Bravo !', 'U+00A0 must precede ? ! : and ;'],
    ['Un ; deux', 'U+00A0 must precede ? ! : and ;'],
    ['{{name}}: renversée', 'U+00A0 must precede ? ! : and ;'],
    ['Ouvrir https://example.org?', 'U+00A0 must precede ? ! : and ;'],
    ['« rune\u00a0»', 'U+00A0 must follow «'],
    ['«\u00a0rune»', 'U+00A0 must precede »'],
    ['Pourquoi \u00a0?', 'spaces must not be consecutive'],
    ['Chargement...', 'ellipsis must be U+2026'],
  ])('rejects %s', (text, expectedMessage) => {
    expect(findFrenchTypographyErrors(text)).toEqual([`${expectedMessage} in "${text}"`]);
  });
});
