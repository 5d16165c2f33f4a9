import type { Stone } from '@/domain/reading';
import {
  getPosition,
  getSpreadSize,
  MAX_LABELED_POSITION_COUNT,
  type Spread,
} from '@/domain/spread';

import { renderStoneImage } from './elements';
import { html, type Html } from './html';
import type { DocumentLocale } from './useDocumentLocale';

// In points. A cell holds one stone and its caption.
const LABELED_CELL = { width: 116, height: 92, stoneWidth: 50 };
const NUMBERED_CELL = { width: 88, height: 74, stoneWidth: 42 };

/** Draws `stones` at the coordinates of their positions in `spread`. */
export function renderSpread(
  spread: Spread,
  stones: Stone[],
  { language, getStoneName }: DocumentLocale,
): Html {
  const { columnCount, rowCount } = getSpreadSize(spread);
  const isLabeled = spread.positionCount <= MAX_LABELED_POSITION_COUNT;
  const cell = isLabeled ? LABELED_CELL : NUMBERED_CELL;

  function renderCell(stone: Stone): Html {
    const { index, label, x, y } = getPosition(spread, stone.positionIndex);
    const name = getStoneName(stone);
    const cellStyle = `left: ${x * cell.width}pt; top: ${y * cell.height}pt; width: ${cell.width}pt`;
    const caption = isLabeled
      ? html`<p class="overline">${label[language]}</p>
          <p>${name}</p>`
      : html`<p class="numbered-name"><span class="overline">${index + 1}</span> ${name}</p>`;

    return html`<figure style="${cellStyle}">
      ${renderStoneImage(stone, cell.stoneWidth)}
      <figcaption>${caption}</figcaption>
    </figure>`;
  }

  const spreadStyle = `width: ${columnCount * cell.width}pt; height: ${rowCount * cell.height}pt`;
  return html`<div class="spread" style="${spreadStyle}">${stones.map(renderCell)}</div>`;
}
