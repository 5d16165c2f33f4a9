/** Placeholders, URLs and times, whose punctuation is syntax and not prose. */
const NON_PROSE_TOKENS = /\{\{.*?\}\}|https?:\/\/\S*[\w/]|\b\d{1,2}:\d{2}\b/g;

const TYPOGRAPHY_RULES = [
  { violation: /'/, message: 'apostrophe must be U+2019' },
  { violation: /["“”]/, message: 'quotation marks must be « and »' },
  { violation: /(?<![\u00a0?!])[?!:;]/, message: 'U+00A0 must precede ? ! : and ;' },
  { violation: /«(?!\u00a0)/, message: 'U+00A0 must follow «' },
  { violation: /(?<!\u00a0)»/, message: 'U+00A0 must precede »' },
  { violation: /[ \u00a0]{2}/, message: 'spaces must not be consecutive' },
  { violation: /\.{3}/, message: 'ellipsis must be U+2026' },
];

/** Returns one message for each rule that `text` violates. Each message quotes `text`. */
export function findFrenchTypographyErrors(text: string): string[] {
  const prose = text.replace(NON_PROSE_TOKENS, 'token');
  return TYPOGRAPHY_RULES.filter(({ violation }) => violation.test(prose)).map(
    ({ message }) => `${message} in "${text}"`,
  );
}
