import {formatDate, formatRupees, indiaDate} from '@saakh/core';

import type {Line} from './content';
import {INK, PAGE, type Sheet, wrap, wrappedHeight, write} from './sheet';
import {CATEGORY_NAMES} from '../../transactions/wording';

const COLUMNS = {date: PAGE.left + 8, description: PAGE.left + 80, category: PAGE.left + 330, amountEnd: PAGE.left + PAGE.inner - 24};
const DESCRIPTION_WIDTH = 240;
const HEAD_HEIGHT = 20;
const PADDING = 3;

export type PlacedLine = {line: Line; description: string; height: number};

const describe = ({merchant, instalment}: Line): string => {
  const name = merchant.replace(/[\s\p{Cc}]+/gu, ' ').trim() || '-';
  if (!instalment) return name;
  return `${name}\nInstalment ${instalment.number} of ${instalment.of}\nPrincipal ${formatRupees(instalment.principal)}, interest ${formatRupees(instalment.interest)}`;
};

/** Shares a cycle's lines out over pages before any is drawn, so that each page can say how many there are and be written out at once. */
export const paginate = (sheet: Sheet, lines: Line[], firstTop: number, laterTop: number): PlacedLine[][] => {
  let page: PlacedLine[] = [];
  const pages = [page];
  let y = firstTop + HEAD_HEIGHT;
  for (const line of lines) {
    const description = describe(line);
    const height = wrappedHeight(sheet, description, DESCRIPTION_WIDTH) + 2 * PADDING;
    if (y + height > PAGE.bottom) {
      pages.push((page = []));
      y = laterTop + HEAD_HEIGHT;
    }
    page.push({line, description, height});
    y += height;
  }
  return pages;
};

const drawHeads = (sheet: Sheet, top: number): void => {
  const pen = {size: 8, strong: true, colour: INK.paper};
  sheet.rect(PAGE.left, top, PAGE.inner, HEAD_HEIGHT).fill(INK.text);
  write(sheet, 'Date', COLUMNS.date, top + 4, pen);
  write(sheet, 'Description', COLUMNS.description, top + 4, pen);
  write(sheet, 'Category', COLUMNS.category, top + 4, pen);
  write(sheet, 'Amount', COLUMNS.amountEnd, top + 4, {...pen, alignRight: true});
};

export const drawLines = (sheet: Sheet, page: PlacedLine[], top: number): void => {
  drawHeads(sheet, top);
  let y = top + HEAD_HEIGHT;
  page.forEach(({line, description, height}, index) => {
    const isCredit = line.direction === 'credit';
    const textTop = y + PADDING;
    if (index % 2 === 1) sheet.rect(PAGE.left, y, PAGE.inner, height).fill(INK.tint);
    write(sheet, formatDate(indiaDate(line.postedAt)), COLUMNS.date, textTop);
    wrap(sheet, description, COLUMNS.description, textTop, DESCRIPTION_WIDTH);
    write(sheet, CATEGORY_NAMES[line.category], COLUMNS.category, textTop, {colour: INK.muted});
    write(sheet, formatRupees(line.amount), COLUMNS.amountEnd, textTop, {colour: isCredit ? INK.credit : INK.text, alignRight: true});
    if (isCredit) write(sheet, 'Cr', COLUMNS.amountEnd + 4, textTop, {colour: INK.credit});
    y += height;
  });
};
