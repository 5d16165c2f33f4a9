import { getRune } from '@/content/runeCatalog';
import { getSpread } from '@/content/spreadCatalog';
import type { DateRange } from '@/domain/localDate';
import type { JournalFilter } from '@/domain/reading';
import { RUNE_IDS } from '@/domain/rune';
import { toOptionalText } from '@/domain/text';
import { buildGlyphTransform, GLYPH_PATHS } from '@/theme/glyphPaths';

import type { JournalContent } from './documentContent';
import { buildStoneUrl, renderUserText } from './elements';
import { html, type Html } from './html';
import type { DocumentLocale } from './useDocumentLocale';

/** Places a glyph at the top of the ring, whose center is the origin. */
const RING_GLYPH_TRANSFORM = buildGlyphTransform({ x: 0, y: -93, scale: 0.15, rotationDegrees: 0 });

export function renderTitlePage(
  { filter, readings, readingDateRange }: JournalContent,
  locale: DocumentLocale,
): Html {
  const { t } = locale;
  return html`<header class="title-page">
    ${renderRuneRing()}
    <p class="overline dateline">${t('common.appName')}</p>
    <h1>${t('pdf.journalTitle.start')} <em>${t('pdf.journalTitle.emphasis')}</em></h1>
    <p class="subtitle">${formatDateRange(readingDateRange, locale)}</p>
    <p class="subtitle"><em>${t('journal.readingCount', { count: readings.length })}</em></p>
    ${renderCriteria(filter, locale)}
  </header>`;
}

/** The full rune row around the stone of the app's icon. */
function renderRuneRing(): Html {
  const stoneUrl = buildStoneUrl({ runeId: 'jera', reversed: false });
  const glyphs = RUNE_IDS.map((runeId, index) => {
    const transform = `rotate(${(360 * index) / RUNE_IDS.length}) ${RING_GLYPH_TRANSFORM}`;
    return html`<path d="${GLYPH_PATHS[runeId]}" transform="${transform}" />`;
  });

  return html`<svg class="ring" viewBox="-110 -110 220 220">
    <circle r="108" />
    <circle r="78" />
    ${glyphs}
    <image x="-40" y="-49" width="80" height="101" href="${stoneUrl}" />
  </svg>`;
}

function renderCriteria(filter: JournalFilter, locale: DocumentLocale): Html {
  const { t, language } = locale;
  const { searchQuery, tag, spreadId, dateRange, runeId } = filter;
  const criteria: [name: string, value: string | null][] = [
    [t('pdf.search'), toOptionalText(searchQuery)],
    [t('journal.filters.tag.name'), tag],
    [t('journal.filters.spreadId.name'), spreadId && getSpread(spreadId).names[language]],
    [t('journal.filters.dateRange.name'), dateRange && formatDateRange(dateRange, locale)],
    [t('journal.filters.runeId.name'), runeId && getRune(runeId).names[language]],
  ];
  const entries = criteria.map(([name, value]) => value !== null && renderCriterion(name, value));
  return html`<dl class="criteria">${entries}</dl>`;
}

function renderCriterion(name: string, value: string): Html {
  return html`
    <dt class="overline">${name}</dt>
    <dd>${renderUserText(value)}</dd>
  `;
}

function formatDateRange(
  { startDate, endDate }: DateRange,
  { formatDate }: DocumentLocale,
): string {
  if (startDate === endDate) return formatDate(startDate);
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}
