import type { OrientedRune } from '@/domain/rune';
import { getStoneHeight } from '@/theme/stoneArtwork';
import { buildStoneSvg } from '@/theme/stoneSvg';

import { html, type Html } from './html';

/** As a URL, the SVG string passes through `html` like any other text. It still prints as vectors. */
export function buildStoneUrl(stone: OrientedRune): string {
  return `data:image/svg+xml,${encodeURIComponent(buildStoneSvg(stone))}`;
}

/** A decorative image: adjacent text names the stone. `width` is in points. */
export function renderStoneImage(stone: OrientedRune, width: number): Html {
  const style = `width: ${width}pt; height: ${getStoneHeight(width)}pt`;
  return html`<img alt="" style="${style}" src="${buildStoneUrl(stone)}" />`;
}

/** Keeps the line breaks, spaces and writing direction of `text`. */
export function renderUserText(text: string): Html {
  return html`<span class="user-text" dir="auto">${text}</span>`;
}

/** Sets `label` in the margin column, beside `content`. */
export function renderRow(label: Html, content: Html | Html[]): Html {
  return html`<div class="row">
    <div class="row-label">${label}</div>
    <div class="row-content">${content}</div>
  </div>`;
}

/**
 * Avoids a page break inside each of `rows`. `heading` shares a block with the first row, because
 * WebKit ignores `page-break-after: avoid`.
 */
export function renderSection(heading: Html, rows: Html[]): Html {
  const blocks = rows.map(
    (row, index) => html`<div class="unbreakable">${index === 0 && heading}${row}</div>`,
  );
  return html`<section>${blocks}</section>`;
}
