import {and, eq} from 'drizzle-orm';

import {storedCard} from '../cards/heldCard';
import type {Handler, SignedInHandlers} from '../http/handlers';
import {Refusal} from '../refusal';
import {makeStatement} from './makeStatement';
import {statements} from './tables';

const listCycles: Handler<'GET /statements/cycles'> = async (deps, session, {cardId}) => {
  const {account} = await storedCard(deps, session, cardId);
  return deps.cardSystem.listCycles({accountId: account.accountId});
};

const downloadStatement: Handler<'GET /statements/:statementId/file'> = async ({db}, {cardholderId}, {statementId}) => {
  const [statement] = await db
    .select()
    .from(statements)
    .where(and(eq(statements.id, statementId), eq(statements.cardholderId, cardholderId)));
  if (!statement) throw new Refusal('not_found');
  return statement;
};

export const statementRoutes = {
  'GET /statements/cycles': listCycles,
  'POST /statements': makeStatement,
  'GET /statements/:statementId/file': downloadStatement,
} satisfies Partial<SignedInHandlers>;
