import {CHANNELS, decimalRupees, DIRECTIONS, formatDate, formatRupees, indiaDate, isRequestOpen, REGIONS} from '@saakh/core';
import type {Posting} from '@saakh/core/api';
import {html} from 'hono/html';

import {FLAT_FEES} from './actions';
import {button, form, input, type Markup, section, select, table} from './page';
import {describeAccount} from '../bank/ledger';
import type {Account, BankCard, BankHolder, Filed} from '../bank/state';

const FEE_LABELS: Record<(typeof FLAT_FEES)[number], string> = {
  debit_card: 'Debit-card payment',
  netbanking: 'Internet banking',
  hotlist: 'Hot-listing',
  replacement: 'Replacement',
  block: 'Block',
  unblock: 'Unblock',
  pin_change: 'PIN change',
  emiFloor: 'EMI processing, at least',
};

const figures = (account: Account): Markup => {
  const {businessDate, totalDue, minimumDue, dueDate, availableLimit} = describeAccount(account);
  const row = [
    formatDate(businessDate),
    dueDate ? formatDate(dueDate) : '',
    ...[totalDue, minimumDue, account.balance, availableLimit].map(formatRupees),
  ];
  return html`${[
    table(['Business date', 'Due date', 'Total due', 'Minimum due', 'Balance', 'Available'], [row]),
    form('closeCycle', {}, button('Close the cycle')),
    form('moveDate', {}, [input('Days', 'days', '1'), button('Move the date on')]),
    form('clearLock', {}, button('Clear the sign-in lock')),
  ]}`;
};

const cardRow = ({cardId, number, expiry, status, blockedBy, pin}: BankCard): (string | Markup)[] => {
  const toggle = status === 'active' ? button('Block', 'blocked') : button('Unblock', 'active');
  const actions = ['active', 'blocked'].includes(status)
    ? form('setStatus', {cardId}, [toggle, button('Hot-list', 'hotlisted'), button('Close', 'closed')])
    : '';
  return [html`<code>${number}</code>`, formatDate(expiry, 'MM/YY'), blockedBy ? `blocked (${blockedBy})` : status, pin ?? 'not set', actions];
};

const requestRow = ({command: {commandId, reference, instruction}, record: {status, promisedBy}}: Filed): (string | Markup)[] => [
  reference,
  [instruction.type, 'reason' in instruction && instruction.reason, 'note' in instruction && instruction.note].filter(Boolean).join(': '),
  status.replace('_', ' '),
  promisedBy ? formatDate(promisedBy) : '',
  isRequestOpen(status)
    ? form('moveRequest', {commandId}, [
        input('Note', 'note'),
        button('Start', 'in_progress'),
        button('Complete', 'completed'),
        button('Reject', 'rejected'),
      ])
    : '',
];

const postingRow = ({postedAt, merchant, direction, amount, statementDate}: Posting): string[] => [
  formatDate(indiaDate(postedAt)),
  merchant,
  formatRupees(direction === 'debit' ? amount : -amount),
  statementDate ? formatDate(statementDate) : 'unbilled',
];

const swipeForm = ({cards}: Account): Markup =>
  form('postTransaction', {}, [
    input('Merchant', 'merchant', 'Lotus Electronics'),
    input('Amount', 'amount', '12,000'),
    select('Card', 'lastFour', cards.map(card => card.lastFour).reverse()),
    select('Category', 'category', ['retail', 'cash_withdrawal', 'jewellery', 'fee', 'payment']),
    select('Direction', 'direction', DIRECTIONS),
    select('Region', 'region', REGIONS),
    select('Channel', 'channel', CHANNELS, 'in_store'),
    button('Post'),
  ]);

const tariffForm = ({tariff, reviewsPlans}: Account): Markup =>
  form('setTariff', {}, [
    ...FLAT_FEES.map(fee => input(FEE_LABELS[fee], fee, decimalRupees(tariff[fee]))),
    input('EMI processing, %', 'emiPercent', String(tariff.emiPercent)),
    input('Finance charge, % a month', 'monthlyInterestPercent', String(tariff.monthlyInterestPercent)),
    select('EMI plans start', 'plans', ['at_once', 'after_review'], reviewsPlans && 'after_review'),
    button('Save'),
  ]);

export const accountView = (holder: BankHolder, account: Account): Markup =>
  html`${[
    section(holder.name, figures(account)),
    section('Cards', table(['Number', 'Expiry', 'Status', 'PIN', 'As the bank'], account.cards.map(cardRow))),
    section('Post a transaction', swipeForm(account)),
    section(
      'Requests and plans',
      table(['Reference', 'What', 'Status', 'Promised', 'As staff'], Object.values(account.commands).reverse().map(requestRow)),
    ),
    section('Charges, before GST', tariffForm(account)),
    section('Latest transactions', table(['Date', 'Merchant', 'Amount', 'Statement'], account.postings.slice(-15).reverse().map(postingRow))),
  ]}`;
