import {exportTransactions} from './exportTransactions';
import {listTransactions} from './listTransactions';
import {readSpending} from './readSpending';
import {readTransaction} from './readTransaction';
import type {Handler, SignedInHandlers} from '../http/handlers';

const listUnbilled: Handler<'GET /transactions/unbilled'> = (deps, session, query) => listTransactions(deps, session, {...query, cycle: 'unbilled'});

const listConvertible: Handler<'GET /transactions/convertible'> = (deps, session, query) =>
  listTransactions(deps, session, {...query, convertible: true});

export const transactionRoutes = {
  'GET /transactions': listTransactions,
  'GET /transactions/unbilled': listUnbilled,
  'GET /transactions/convertible': listConvertible,
  'GET /transactions/export': exportTransactions,
  'GET /transactions/:txnId': readTransaction,
  'GET /spending': readSpending,
} satisfies Partial<SignedInHandlers>;
