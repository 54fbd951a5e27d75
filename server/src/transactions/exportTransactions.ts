import {decimalRupees, indiaDate, indiaTime} from '@saakh/core';
import {stringify} from 'csv-stringify/sync';

import type {ListedRow} from './pageStatement';
import {allTransactions} from './selectTransactions';
import {fullySyncedCard} from './sync';
import {CATEGORY_NAMES} from './wording';
import type {Handler} from '../http/handlers';
import {spend} from '../operations/budgets';

const HEADS = ['Date', 'Time (IST)', 'Merchant', 'Category', 'Debit (INR)', 'Credit (INR)', 'Statement date', 'Transaction ID'];

/** A spreadsheet runs a cell that starts like a formula, and turns `007` or `7-11` into a number or date. An apostrophe keeps it text. */
const asText = (cell: string): string => (/^\s*[=+\-@＝＋－＠]|^[\t\r\n]|^[\d\s.,:/%eE+-]+$/.test(cell) ? `'${cell}` : cell);

const cells = ({postedAt, merchant, category, direction, amount, statementDate, txnId}: ListedRow): string[] => [
  indiaDate(postedAt),
  indiaTime(postedAt),
  asText(merchant),
  CATEGORY_NAMES[category],
  direction === 'debit' ? decimalRupees(amount) : '',
  direction === 'credit' ? decimalRupees(amount) : '',
  statementDate ?? 'Unbilled',
  asText(txnId),
];

const lines = (records: string[][]): string => stringify(records, {record_delimiter: 'windows', quoted_match: /[\r\n;\t]/});

/** Excel reads UTF-8 only after a byte order mark. */
const BYTE_ORDER_MARK = '\ufeff';

export const exportTransactions: Handler<'GET /transactions/export'> = async (deps, session, {cardId, ...filters}) => {
  const {card, account} = await fullySyncedCard(deps, session, cardId);
  await spend(deps, 'files', session.cardholderId);
  let content = BYTE_ORDER_MARK + lines([HEADS]);
  for await (const batch of allTransactions(deps.db, account, filters)) content += lines(batch.map(cells));
  return {fileName: `Saakh-transactions-${card.lastFour}.csv`, content};
};
