import {buffer} from 'node:stream/consumers';

import {formatDate} from '@saakh/core';

import type {StatementContent} from './content';
import {drawLines, paginate} from './drawLines';
import {drawSummary, summaryBottom} from './drawSummary';
import {INK, newSheet, PAGE, rule, type Sheet, write} from './sheet';

const CONTINUED_TOP = PAGE.top + 24;

const drawFooter = (sheet: Sheet, {bank, printedOn}: StatementContent, pageLabel: string): void => {
  const pen = {size: 8, colour: INK.muted};
  rule(sheet, PAGE.bottom + 10);
  write(sheet, `Card lost, or a transaction that is not yours? Call the 24-hour helpline: ${bank.helpline}`, PAGE.left, PAGE.bottom + 16, pen);
  write(sheet, `${bank.name}. Produced on ${formatDate(printedOn)}. Dates are in India time.`, PAGE.left, PAGE.bottom + 28, pen);
  write(sheet, pageLabel, PAGE.left + PAGE.inner, PAGE.bottom + 16, {...pen, alignRight: true});
};

const drawStatement = (content: StatementContent): Promise<Uint8Array> => {
  const sheet = newSheet({Title: `Statement for the card ending ${content.card.lastFour}`, Author: content.bank.name});
  // Text cannot be measured before there is a page.
  sheet.addPage();
  const firstTop = summaryBottom(sheet, content);
  const pages = content.cycles.flatMap(cycle =>
    paginate(sheet, cycle.lines, firstTop, CONTINUED_TOP).map((lines, index) => ({cycle, lines, opensCycle: index === 0})),
  );

  pages.forEach(({cycle, lines, opensCycle}, index) => {
    if (index > 0) sheet.addPage();
    if (opensCycle) drawSummary(sheet, content, cycle);
    else
      write(
        sheet,
        `${formatDate(cycle.statementDate, 'MMMM YYYY')} statement, card ending ${content.card.lastFour}, continued`,
        PAGE.left,
        PAGE.top,
        {strong: true},
      );
    if (cycle.lines.length > 0) drawLines(sheet, lines, opensCycle ? firstTop : CONTINUED_TOP);
    else write(sheet, 'No transactions', PAGE.left, firstTop + 4, {colour: INK.muted});
    drawFooter(sheet, content, `Page ${index + 1} of ${pages.length}`);
  });
  sheet.end();
  return buffer(sheet);
};

export default drawStatement;
