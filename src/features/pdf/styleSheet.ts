import { COLORS_BY_SCHEME } from '@/theme/colors';
import { FONT_FAMILIES } from '@/theme/metrics';

import { html } from './html';

const { text, textMuted, accent, heroAccent, border } = COLORS_BY_SCHEME.light;
const { serif, serifItalic, sans, sansSemiBold } = FONT_FAMILIES;

// The layout uses blocks and floats, which WebKit paginates more reliably than flex or grid.
export const STYLE_SHEET = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
    font: inherit;
  }
  body {
    color: ${text};
    font:
      9.5pt/1.52 ${serif},
      serif;
    overflow-wrap: break-word;
    orphans: 2;
    widows: 2;
    -webkit-text-size-adjust: none;
  }
  img,
  svg {
    display: block;
    margin: 0 auto;
  }
  em {
    color: ${accent};
    font-family: ${serifItalic}, serif;
  }
  .overline {
    color: ${accent};
    font:
      6.5pt/1.5 ${sansSemiBold},
      sans-serif;
    letter-spacing: 0.1em;
    text-transform: uppercase;
  }
  .caption {
    color: ${textMuted};
    font:
      7.5pt/1.5 ${sans},
      sans-serif;
  }
  .user-text {
    display: block;
    white-space: pre-wrap;
  }
  .unbreakable {
    page-break-inside: avoid;
  }

  .title-page {
    padding: 64pt 12% 0;
    text-align: center;
    page-break-after: always;
  }
  .ring {
    width: 220pt;
    height: 220pt;
    margin-bottom: 34pt;
    fill: none;
  }
  .ring circle {
    stroke: ${heroAccent};
    stroke-width: 0.6;
  }
  .ring path {
    stroke: ${accent};
    stroke-width: 6;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .title-page h1 {
    margin: 2pt 0 14pt;
    font-size: 36pt;
    line-height: 1.25;
  }
  .subtitle {
    font-size: 12pt;
  }
  .criteria {
    margin: 24pt 0;
  }
  .criteria dd {
    margin-bottom: 7pt;
  }

  .reading + .reading {
    margin-top: 44pt;
  }
  .reading header {
    text-align: center;
  }
  .dateline {
    font-size: 7.5pt;
  }
  .dateline::before,
  .dateline::after {
    content: '';
    display: inline-block;
    width: 28pt;
    margin: 0 8pt;
    border-top: 0.75pt solid ${heroAccent};
    vertical-align: 0.35em;
  }
  .reading h1 {
    margin: 7pt 7% 0;
    font-size: 21pt;
    text-wrap-style: balance;
    line-height: 1.25;
  }
  .reading h1.long {
    font-size: 13pt;
    line-height: 1.45;
  }

  .spread {
    position: relative;
    margin: 16pt auto 0;
  }
  .spread figure {
    position: absolute;
    line-height: 1.3;
  }
  .spread figcaption {
    margin-top: 3pt;
  }
  .numbered-name {
    font-size: 8pt;
    white-space: nowrap;
  }

  section {
    margin-top: 13pt;
  }
  section > :first-child {
    border-top: 0.75pt solid ${border};
  }
  h2 {
    font-size: 13pt;
    line-height: 1.1;
  }
  .row {
    padding-top: 11pt;
  }
  .row::after {
    content: '';
    display: block;
    clear: both;
  }
  .row-label {
    float: left;
    width: 28%;
  }
  .row-content {
    margin-left: 30%;
  }

  .stone-label img {
    float: left;
  }
  .stone-label p,
  .stone-label h3 {
    margin-left: 35pt;
  }
  .stone-label h3 {
    font-size: 11.5pt;
    line-height: 1.25;
  }
  .interpretation {
    margin: 2pt 0;
  }
  .note {
    margin-top: 6pt;
    padding-left: 9pt;
    border-left: 1.5pt solid ${heroAccent};
  }
  .note .overline {
    color: ${textMuted};
  }
  .tag {
    display: inline-block;
    max-width: 100%;
    margin: 0 4pt 2pt 0;
    padding: 0 7pt;
    border: 0.75pt solid ${heroAccent};
    border-radius: 8pt;
    font-size: 8pt;
    vertical-align: top;
  }
</style>`;
