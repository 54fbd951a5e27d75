import {formatDate, formatRupees, MARK, maskCardNumber} from '@saakh/core';

import type {CycleContent, StatementContent} from './content';
import {INK, PAGE, type Sheet, wrap, wrappedHeight, write} from './sheet';

const RIGHT = PAGE.left + PAGE.inner;
const ADDRESS = {top: 100, width: 290};
const FIGURES_HEIGHT = 226;

const addressLines = ({holder}: StatementContent): string => `${holder.name}\n${holder.address.replace(/\s*\n\s*/g, ', ')}`;

const figuresTop = (sheet: Sheet, content: StatementContent): number =>
  ADDRESS.top + Math.max(44, wrappedHeight(sheet, addressLines(content), ADDRESS.width)) + 14;

/** Where a cycle's transactions start on its first page. */
export const summaryBottom = (sheet: Sheet, content: StatementContent): number => figuresTop(sheet, content) + FIGURES_HEIGHT;

const drawBanner = (sheet: Sheet, {bank}: StatementContent, cycle: CycleContent): void => {
  sheet.rect(0, 0, PAGE.width, 80).fill(INK.text);
  sheet
    .save()
    .translate(PAGE.left - 4, 24)
    .lineWidth(MARK.strokeWidth)
    .lineCap('round');
  sheet.path(MARK.upper).stroke(INK.paper).path(MARK.lower).stroke(INK.accent).restore();
  write(sheet, 'Saakh', PAGE.left + 34, 19, {size: 16, strong: true, colour: INK.paper});
  write(sheet, bank.name, PAGE.left + 34, 43, {colour: INK.rule});
  write(sheet, 'Credit card statement', RIGHT, 23, {size: 12, strong: true, colour: INK.paper, alignRight: true});
  write(sheet, formatDate(cycle.statementDate, 'MMMM YYYY'), RIGHT, 43, {colour: INK.rule, alignRight: true});
};

const drawFigures = (sheet: Sheet, y: number, size: number, figures: Record<string, string>, colour: string = INK.text): void => {
  const entries = Object.entries(figures);
  entries.forEach(([label, value], column) => {
    const x = PAGE.left + 12 + (column * (PAGE.inner - 12)) / entries.length;
    write(sheet, label, x, y, {size: 8, colour: INK.muted});
    write(sheet, value, x, y + 13, {size, strong: true, colour});
  });
};

export const drawSummary = (sheet: Sheet, content: StatementContent, cycle: CycleContent): void => {
  const {card, terms} = content;
  drawBanner(sheet, content, cycle);
  wrap(sheet, addressLines(content), PAGE.left, ADDRESS.top, ADDRESS.width);
  write(sheet, `${card.variant} ${maskCardNumber(card.lastFour)}`, RIGHT, ADDRESS.top, {strong: true, alignRight: true});
  write(sheet, `Statement date ${formatDate(cycle.statementDate)}`, RIGHT, ADDRESS.top + 14, {colour: INK.muted, alignRight: true});
  write(sheet, `${formatDate(cycle.fromDate)} to ${formatDate(cycle.statementDate)}`, RIGHT, ADDRESS.top + 28, {colour: INK.muted, alignRight: true});

  const top = figuresTop(sheet, content);
  sheet.roundedRect(PAGE.left, top, PAGE.inner, 54, 6).fill(INK.tint);
  const dueBy = cycle.totalDue > 0 ? formatDate(cycle.dueDate) : 'Nothing to pay';
  drawFigures(
    sheet,
    top + 9,
    15,
    {'Total due': formatRupees(cycle.totalDue), 'Minimum due': formatRupees(cycle.minimumDue), 'Due date': dueBy},
    INK.brand,
  );
  drawFigures(sheet, top + 64, 10, {
    'Credit limit': formatRupees(cycle.creditLimit),
    'Available limit': formatRupees(cycle.availableLimit),
    'Cash limit': formatRupees(cycle.cashLimit),
  });
  sheet
    .roundedRect(PAGE.left, top + 104, PAGE.inner, 46, 6)
    .lineWidth(0.5)
    .stroke(INK.rule);
  drawFigures(sheet, top + 113, 10, {
    'Previous balance': formatRupees(cycle.previousBalance),
    '− Credits': formatRupees(cycle.credits),
    '+ Purchases': formatRupees(cycle.purchases),
    '+ Charges': formatRupees(cycle.charges),
    '= Closing balance': formatRupees(cycle.closingBalance),
  });

  const yearly = Number((terms.monthlyInterestPercent * 12).toFixed(2));
  const warning =
    'Paying only the minimum each month stretches repayment over months or years, with interest compounding on what you owe. ' +
    `Interest is ${terms.monthlyInterestPercent}% a month (${yearly}% a year), plus ${terms.gstPercent}% GST. Pay the total due by the due date to avoid it.`;
  wrap(sheet, warning, PAGE.left, top + 160, PAGE.inner, {size: 8, colour: INK.muted});
  write(sheet, 'Transactions', PAGE.left, top + 203, {size: 11, strong: true});
};
