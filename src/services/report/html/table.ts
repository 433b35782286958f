import chunk from 'lodash/chunk';

import type { Report } from '@/services/report/types';
import type { Intent } from '@/theme/colors';

import { type Content, type Markup, markup } from './markup';

export interface Column<Row> {
  title: string;
  /** `number` aligns right. `compact` never wraps. Text wraps anywhere by default. */
  style?: 'name' | 'number' | 'compact';
  /** A column that gives `null` for every row is left out. */
  getCell: (row: Row) => Content;
}

const ROWS_PER_BLOCK = 20;

export function renderBadge(label: string, intent: Intent): Markup {
  return markup`<span class="badge ${intent}">${label}</span>`;
}

export function renderTable<Row>(
  { repeatsTableHeaders }: Report,
  columns: Column<Row>[],
  rows: Row[],
): Markup {
  const usedColumns = columns.filter(({ getCell }) => rows.some((row) => getCell(row) !== null));
  const headers = usedColumns.map(
    ({ title, style = 'text' }) => markup`<th class="${style}">${title}</th>`,
  );
  const renderedRows = rows.map((row) => {
    const cells = usedColumns.map(
      ({ getCell, style = 'text' }) => markup`<td class="${style}">${getCell(row) ?? '–'}</td>`,
    );
    return markup`<tr>${cells}</tr>`;
  });
  // Without repeated headers, a table becomes unbreakable blocks that each have their own.
  const blocks = repeatsTableHeaders ? [renderedRows] : chunk(renderedRows, ROWS_PER_BLOCK);
  const className = repeatsTableHeaders ? 'breakable' : 'unbreakable';
  return markup`${blocks.map(
    (block) =>
      markup`<div class="${className}"><table><thead><tr>${headers}</tr></thead><tbody>${block}</tbody></table></div>`,
  )}`;
}
