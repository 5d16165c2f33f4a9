import { getInterpretation } from '@/content/interpretationCatalog';
import { getSpread } from '@/content/spreadCatalog';
import { isLongQuestion, type FollowUp, type Reading, type Stone } from '@/domain/reading';
import type { RuneNote } from '@/domain/runeNote';
import { getPosition, type SpreadPosition } from '@/domain/spread';

import type { Annotations } from './documentContent';
import { renderRow, renderSection, renderStoneImage, renderUserText } from './elements';
import { html, type Html } from './html';
import { renderSpread } from './renderSpread';
import type { DocumentLocale } from './useDocumentLocale';

const ROW_STONE_WIDTH = 27;

/** The reading starts on a new page unless all of it fits in the rest of the current page. */
export function renderReading(
  reading: Reading,
  annotations: Annotations,
  locale: DocumentLocale,
): Html {
  const followUps = annotations.followUps.filter(({ readingId }) => readingId === reading.id);
  const sections = [
    renderHeader(reading, locale),
    (reading.reflection !== null || reading.tags.length > 0) &&
      renderReflectionAndTags(reading, locale),
    renderStones(reading, annotations.runeNotes, locale),
    followUps.length > 0 && renderFollowUps(followUps, locale),
  ];
  return html`<article class="reading unbreakable">${sections}</article>`;
}

function renderHeader(reading: Reading, locale: DocumentLocale): Html {
  const { question } = reading;
  const spread = getSpread(reading.spreadId);
  const spreadName = spread.names[locale.language];
  const date = locale.formatDate(reading.localDate);
  const title = question ?? spreadName;

  return html`<header class="unbreakable">
    <p class="overline dateline">${question === null ? date : `${date} · ${spreadName}`}</p>
    <h1 class="${isLongQuestion(title) && 'long'}">${renderUserText(title)}</h1>
    ${renderSpread(spread, reading.stones, locale)}
  </header>`;
}

function renderReflectionAndTags({ reflection, tags }: Reading, { t }: DocumentLocale): Html {
  const tagElements = tags.map((tag) => html`<span class="tag">${renderUserText(tag)}</span>`);
  const rows = [
    reflection !== null &&
      renderRow(html`<h2>${t('pdf.reflection')}</h2>`, renderUserText(reflection)),
    tags.length > 0 && renderRow(html`<span class="overline">${t('pdf.tags')}</span>`, tagElements),
  ];
  return html`<section>${rows}</section>`;
}

function renderStones(reading: Reading, runeNotes: RuneNote[], locale: DocumentLocale): Html {
  const { t } = locale;
  const spread = getSpread(reading.spreadId);
  const heading = renderRow(
    html`<h2>${t('runes.stones', { count: spread.positionCount })}</h2>`,
    html`
      <span class="overline">${t('common.origins.modern')}</span>
      <span class="caption">· ${t('pdf.disclaimer')}</span>
    `,
  );
  const rows = reading.stones.map((stone) => {
    const runeNote = runeNotes.find(({ runeId }) => runeId === stone.runeId);
    return renderStoneRow(stone, getPosition(spread, stone.positionIndex), runeNote, locale);
  });
  return renderSection(heading, rows);
}

function renderStoneRow(
  stone: Stone,
  position: SpreadPosition,
  runeNote: RuneNote | undefined,
  { t, language, getStoneName }: DocumentLocale,
): Html {
  const { text, prompt } = getInterpretation(stone, position.positionTheme);
  return renderRow(
    html`<div class="stone-label">
      ${renderStoneImage(stone, ROW_STONE_WIDTH)}
      <p class="overline">${position.index + 1} · ${position.label[language]}</p>
      <h3>${getStoneName(stone)}</h3>
    </div>`,
    html`
      <p class="caption">${position.meaning[language]}</p>
      <p class="interpretation">${text[language]}</p>
      ${prompt !== null && html`<p><em>${prompt[language]}</em></p>`}
      ${runeNote !== undefined && renderNote(t('common.origins.personal'), runeNote.text)}
      ${stone.note !== null && renderNote(t('pdf.stoneNote'), stone.note)}
    `,
  );
}

function renderNote(label: string, text: string): Html {
  return html`<div class="note">
    <h4 class="overline">${label}</h4>
    ${renderUserText(text)}
  </div>`;
}

function renderFollowUps(followUps: FollowUp[], { t, formatDate }: DocumentLocale): Html {
  const rows = followUps.map(({ localDate, text }) =>
    renderRow(html`<span class="overline">${formatDate(localDate)}</span>`, renderUserText(text)),
  );
  return renderSection(html`<h2 class="row">${t('pdf.followUps')}</h2>`, rows);
}
