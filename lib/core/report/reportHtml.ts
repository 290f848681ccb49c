import type { LocalDate } from '@/lib/core/model/localDate';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';

import { type Markup, markup } from './markup';
import type { ReportData } from './reportData';
import {
  renderFacts,
  renderFigures,
  renderSection,
  REPORT_SECTIONS,
  type ReportSection,
  WEIGHT_SECTIONS,
} from './reportSections';
import { formatDateRange, listSummaryFacts, listSummaryFigures } from './reportSummary';

// The bands differ in lightness and are labelled, so they can be told apart in greyscale.
const STYLES = markup`<style>
  html { -webkit-text-size-adjust: 100%; }
  body { margin: 0; color: #17302a; font: 12.5px/17px -apple-system, 'Helvetica Neue', Arial, sans-serif; }
  h1, h2, p { margin: 0; }
  h1 { font-size: 22px; line-height: 28px; font-weight: 600; }
  h2 { font-size: 15px; line-height: 20px; font-weight: 600; margin-bottom: 3px; }
  section, footer { margin-top: 20px; page-break-inside: avoid; }
  article + article { page-break-before: always; }
  article + article section { margin-top: 30px; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 0; text-align: left; vertical-align: top; overflow-wrap: anywhere; }
  header { border-bottom: 2px solid #17302a; padding-bottom: 8px; }
  header td { vertical-align: bottom; }
  .identity { width: 44%; }
  .identity p { border-bottom: 1px solid #4c5a51; padding-top: 11px; }
  .note, footer { color: #4c5a51; font-size: 11px; line-height: 15px; }
  .figures { table-layout: fixed; margin: 5px 0 7px; }
  .figure { font-size: 20px; line-height: 26px; font-weight: 600; }
  .facts th, .facts td { border-bottom: 1px solid #cdd5c8; padding: 3px 8px 3px 0; }
  .facts th { width: 120px; font-weight: 600; }
  footer { border-top: 1px solid #4c5a51; padding-top: 5px; }
  svg { display: block; width: 100%; height: auto; }
  svg text { font-size: 11px; fill: #4c5a51; }
  circle { fill: #59685e; }
  .green { fill: #eff8ed; }
  .yellow { fill: #f2e4b0; }
  .red { fill: #eac6bc; }
  .axis, .goal, .change, .trend { fill: none; stroke: #4c5a51; stroke-width: 0.75; }
  .goal { stroke-dasharray: 1.5 3; stroke-width: 1; }
  .change { stroke-dasharray: 5 3; }
  .trend { stroke: #17302a; stroke-width: 2; stroke-linejoin: round; }
</style>`;

function renderHeader({ range, dayCount }: ReportData): Markup {
  return markup`<header><table><tr>
    <td><h1>${t('report.document.title')}</h1>
      <p>${formatDateRange(range)} · ${t('report.dayCount', { count: dayCount })}</p></td>
    <td class="identity note"><p>${t('report.document.name')}</p><p>${t('report.document.birthDate')}</p></td>
  </tr></table></header>`;
}

function renderSummary(report: ReportData): Markup {
  const figures = listSummaryFigures(report);
  return markup`<section><h2>${t('report.summary.title')}</h2>
    ${figures.length > 0 && renderFigures(figures)}${renderFacts(listSummaryFacts(report))}</section>`;
}

/**
 * WKWebView does not repeat a header or a footer on printed pages, so the document is divided
 * into pages here: the summary with the weight sections, then the other sections.
 */
export function buildReportHtml(
  report: ReportData,
  includedSections: readonly ReportSection[],
  today: LocalDate,
): string {
  const sections = REPORT_SECTIONS.filter((section) => includedSections.includes(section));
  const hasChart = report.weight !== null && sections.includes('weightChart');
  const hasDiary = [report.foodNoise, report.checkIns, report.activity].some(Boolean);
  const needsTwoPages = hasChart || hasDiary;
  const firstSections = sections.filter((name) => !needsTwoPages || WEIGHT_SECTIONS.includes(name));
  const secondSections = sections.slice(firstSections.length);
  const renderSections = (names: ReportSection[]) =>
    names.map((name) => renderSection(name, report));

  const bodies = [markup`${renderSummary(report)}${renderSections(firstSections)}`];
  if (secondSections.length > 0) bodies.push(markup`${renderSections(secondSections)}`);
  const origin = t('report.document.origin', { date: formatFullDate(today) });
  const pages = bodies.map(
    (body) => markup`<article>${renderHeader(report)}${body}
      <footer><p>${t('common.disclaimer')}</p><p>${origin}</p></footer></article>`,
  );
  return markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${t('report.document.title')}</title>${STYLES}</head><body>${pages}</body></html>`
    .source;
}
