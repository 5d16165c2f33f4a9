/** Markup whose interpolated text has been escaped. Only `html` creates it. */
export type Html = { readonly markup: string };

/** `false` renders nothing, for `condition && html`. */
type HtmlValue = string | number | false | Html | HtmlValue[];

function escapeText(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;')
    .replaceAll("'", '&#39;');
}

function serializeValue(value: HtmlValue): string {
  if (value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.markup : escapeText(String(value));
}

/** A template tag that escapes every interpolated string. No function turns a string into markup. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}
