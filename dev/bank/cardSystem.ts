import {CHARGED_SERVICES, CYCLES_KEPT, daysBetween, PAYMENT_METHODS} from '@saakh/core';
import {type CardSystem, type DueAccount, PAGE_LIMIT} from '@saakh/server/ports/cardSystem';

import {receiveCommand} from './commands';
import {isConvertible} from './judgeCommand';
import {bankTime, describeAccount, findPosting, post} from './ledger';
import {getPinKey, openPin} from './pinVault';
import {type Account, type Bank, cardOf, known, newestCard} from './state';
import {emiCharge, GST_PERCENT, withGst} from './tariff';

type Charges = Awaited<ReturnType<CardSystem['quoteCharges']>>;

const ifDueWithin = (account: Account, days: number): DueAccount[] => {
  const {accountId, businessDate, dueDate, totalDue, minimumDue} = describeAccount(account);
  const {lastFour, isCorporate} = newestCard(account);
  if (isCorporate || totalDue === 0 || !dueDate || dueDate < businessDate || daysBetween(businessDate, dueDate) > days) return [];
  return [{cardholderId: account.cardholderId, accountId, lastFour, businessDate, dueDate, totalDue, minimumDue}];
};

export const standInCardSystem = (bank: Bank, opensPins: boolean): CardSystem => {
  const accountOf = ({accountId}: {accountId: string}): Account => known(bank.accounts[accountId]);
  return {
    getPinKey,
    findCard: async ({cardNumber, birthDate, expiry}) => {
      const account = bank.accounts[bank.accountOfCard[cardNumber] ?? ''];
      const card = account?.cards.find(each => each.number === cardNumber && (expiry ?? each.expiry) === each.expiry);
      if (!account || !card || bank.holders[account.cardholderId]?.birthDate !== birthDate) return {match: null};
      return {match: {cardholderId: account.cardholderId, cardId: card.cardId, status: card.status, isCorporate: card.isCorporate}};
    },
    getHolder: async ({cardholderId}) => {
      const {name, mobile, email, address} = known(bank.holders[cardholderId]);
      return {name, mobile, email, address};
    },
    listAccounts: async ({cardholderId}) => ({
      accounts: known(bank.holders[cardholderId]).accountIds.map(accountId => describeAccount(accountOf({accountId}))),
    }),
    listChanges: async input => {
      const {changes, postings} = accountOf(input);
      const from = Number(input.cursor ?? 0);
      const page = changes.slice(from, from + PAGE_LIMIT);
      return {
        transactions: page.map(place => ({...known(postings[place])})),
        cursor: String(from + page.length),
        more: from + page.length < changes.length,
      };
    },
    listCycles: async input => ({cycles: accountOf(input).cycles.slice(-CYCLES_KEPT).reverse()}),
    listPlans: async input => ({plans: accountOf(input).plans.map(plan => ({...plan}))}),
    listDueAccounts: async ({withinDays, cursor}) => {
      const accounts = Object.values(bank.accounts);
      const to = Number(cursor ?? 0) + PAGE_LIMIT;
      return {
        accounts: accounts.slice(to - PAGE_LIMIT, to).flatMap(account => ifDueWithin(account, withinDays)),
        nextCursor: to < accounts.length ? String(to) : null,
      };
    },
    getControls: async input => {
      const {controls, controlsVersion} = cardOf(accountOf(input), input.cardId);
      return {controls, version: controlsVersion};
    },
    quoteCharges: async input =>
      Object.fromEntries([...PAYMENT_METHODS, ...CHARGED_SERVICES].map(action => [action, withGst(accountOf(input).tariff[action])])) as Charges,
    quoteEmi: async input => {
      const purchase = findPosting(accountOf(input), input.txnId);
      if (purchase?.emiConverted) return {offered: false, code: 'already_converted', note: null};
      if (!purchase || !isConvertible(purchase)) return {offered: false, code: 'not_eligible', note: 'Only purchases can be converted.'};
      return {offered: true, charge: emiCharge(accountOf(input).tariff, purchase.amount), gstPercent: GST_PERCENT};
    },
    sendCommand: async command => {
      const record = receiveCommand(bank, accountOf(command), command, opensPins ? await openPin(command) : undefined);
      return {record: {...record}, account: describeAccount(accountOf(command))};
    },
    findCommands: async ({commands}) => ({
      records: commands.flatMap(asked => accountOf(asked).commands[asked.commandId] ?? []).map(({record}) => ({...record})),
    }),
    creditPayment: async ({paymentId, reference, amount, capturedAt, ...input}) => {
      const account = accountOf(input);
      const postedAt = bankTime(account, new Date(capturedAt));
      const txnId = (account.credits[paymentId] ??= post(account, {
        merchant: `Payment ${reference}`,
        amount,
        direction: 'credit',
        category: 'payment',
        postedAt,
      }).txnId);
      return {txnId};
    },
  };
};
