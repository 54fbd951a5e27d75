import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';

import {type Charge, NO_CHARGE} from '@saakh/core';

import {storeAccount} from '../cards/accountStore';
import {type HeldCard, refuseUnlessAllowed, storedCard} from '../cards/heldCard';
import {inSeconds} from '../clock';
import {batched} from '../database/batched';
import type {Deps, Owner, Session} from '../deps';
import {spend} from '../operations/budgets';
import type {Instruction} from '../ports/cardCommands';
import {ifUnavailable, Refusal} from '../refusal';
import {newReference} from '../secrets';
import {readBack} from './readBack';
import {recordOutcome} from './recordOutcome';
import {type CodeCheck, storeIntent} from './storeIntent';
import {type Choices, type CommandRow, commands, type Purchase} from './tables';

type Draft = {instruction: Instruction; code?: CodeCheck; purchase?: Purchase};

type Order = {
  type: CommandRow['type'];
  request: {cardId: string; idempotencyKey: string; charge?: Charge; txnId?: string};
  choices?: Choices;
  /** How fresh the card has to be. By default the stored one serves, and the card system judges. */
  readCard?: (deps: Deps, owner: Owner, cardId: string) => Promise<HeldCard>;
  /** Checks the order against the card and says what to send. Not called for a retry. */
  draft: (held: HeldCard, commandId: string) => Promise<Draft>;
};

const DEADLINE_SECONDS = 15;

const byKey = batched('commands_by_key', {cardholderId: commands.cardholderId, idempotencyKey: commands.idempotencyKey}, (db, matches) =>
  db.select().from(commands).where(matches),
);

const asked = ({type, request, choices = {}}: Order): Pick<CommandRow, 'type' | 'cardId' | 'idempotencyKey' | 'txnId' | 'charge' | 'choices'> => ({
  type,
  choices,
  cardId: request.cardId,
  idempotencyKey: request.idempotencyKey,
  txnId: request.txnId ?? null,
  charge: request.charge ?? NO_CHARGE,
});

/** The command that this order repeats, as it now stands. It is read back and never sent again. */
const findEarlier = async (deps: Deps, {cardholderId}: Owner, order: Order): Promise<CommandRow | undefined> => {
  const [earlier] = await byKey(deps.db, {cardholderId, idempotencyKey: order.request.idempotencyKey});
  if (!earlier) return undefined;
  if (!isDeepStrictEqual(earlier, {...earlier, ...asked(order)})) throw new Refusal('key_reused');
  return (await readBack(deps, [earlier]).catch(ifUnavailable))?.[0] ?? earlier;
};

const storeAndSend = async (deps: Deps, session: Session, order: Order): Promise<CommandRow> => {
  const held = await (order.readCard ?? storedCard)(deps, session, order.request.cardId);
  refuseUnlessAllowed(held.card, order.type);
  await spend(deps, 'commands', `${order.type}:${session.cardholderId}`);
  const id = randomUUID();
  const {instruction, code, purchase = null} = await order.draft(held, id);

  const deadline = inSeconds(DEADLINE_SECONDS);
  const command: CommandRow = {
    id,
    ...asked(order),
    purchase,
    deadline,
    reference: newReference(order.type === 'emi' ? 'EMI' : 'SR'),
    cardholderId: session.cardholderId,
    accountId: held.account.accountId,
    lastFour: held.card.lastFour,
    status: 'submitted',
    bankVersion: null,
    rejection: null,
    promisedBy: null,
    timeline: null,
    nextReadAt: deadline,
    createdAt: new Date(),
  };
  await storeIntent(deps, session, command, code);

  const {reference, accountId, cardId, charge} = command;
  const reply = await deps.cardSystem
    .sendCommand({commandId: id, reference, deadline: deadline.toISOString(), accountId, cardId, charge, instruction})
    .catch(ifUnavailable);
  if (reply?.record.commandId !== id || reply.account.accountId !== accountId) return command;
  const [answered] = await Promise.all([
    recordOutcome(deps, command, reply.record, {holderIsWaiting: true}),
    reply.account.version !== held.account.version && storeAccount(deps.db, session, reply.account),
  ]);
  return answered;
};

/** Stores, sends and reads back a card command, at most once for its key. The result is still confirming if the outcome is unknown. */
export const runCommand = async (deps: Deps, session: Session, order: Order): Promise<CommandRow> => {
  const command =
    (await findEarlier(deps, session, order)) ??
    (await storeAndSend(deps, session, order).catch(async (error: unknown) => {
      // A twin of this request may have got in first, and taken the code or changed the card.
      const twin = error instanceof Refusal && (await findEarlier(deps, session, order));
      if (!twin) throw error;
      return twin;
    }));
  if (command.status === 'rejected') throw new Refusal(command.rejection?.code ?? 'bank_refused', {reason: command.rejection?.note ?? undefined});
  return command;
};
