import { resolveLanguage } from './language';

describe('resolveLanguage', () => {
  it('prefers an explicit language to the device language', () => {
    expect(resolveLanguage('en', ['fr'])).toBe('en');
  });

  it('resolves "system" to the first supported device language', () => {
    expect(resolveLanguage('system', ['de', 'fr', 'en'])).toBe('fr');
  });

  it('resolves "system" to English when no device language is supported', () => {
    expect(resolveLanguage('system', ['de', null])).toBe('en');
  });
});
