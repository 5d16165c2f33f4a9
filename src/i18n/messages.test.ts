import { findFrenchTypographyErrors } from '@tests/support/frenchTypography';

import { en } from './en';
import { fr } from './fr';

function listMessages(messages, keyPrefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [{ key: keyPrefix + key, text: value }]
      : listMessages(value, `${keyPrefix}${key}.`),
  );
}

/** `count` is omitted, because a language may write a singular without the number. */
function listPlaceholders(messages) {
  return listMessages(messages)
    .flatMap(({ key, text }) =>
      [...new Set(text.match(/(?<={{)\w+/g))].map((name) => `${key}: ${name}`),
    )
    .filter((placeholder) => !placeholder.endsWith('_one: count'))
    .sort();
}

describe('the French messages', () => {
  it('use the placeholders of the English messages', () => {
    expect(listPlaceholders(fr)).toEqual(listPlaceholders(en));
  });

  it('follow French typography', () => {
    const invalidMessages = listMessages(fr).filter(
      ({ text }) => findFrenchTypographyErrors(text).length > 0,
    );

    expect(invalidMessages).toEqual([]);
  });
});

describe('the English messages', () => {
  it('use no straight quotes or apostrophes', () => {
    expect(listMessages(en).filter(({ text }) => /['"]/.test(text))).toEqual([]);
  });
});
