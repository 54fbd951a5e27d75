import {isDeepStrictEqual} from 'node:util';

import {CompactEncrypt, type JWK} from 'jose';

import {refuseIfChargeChanged} from '../cards/charges';
import {runCommand} from '../commands/runCommand';
import type {Deps} from '../deps';
import type {Handler} from '../http/handlers';
import {Refusal} from '../refusal';
import {describeRequest} from './listRequests';

let lastKey: JWK | undefined;

/** The library imports a key once for each object that holds it, so an unchanged key keeps its object. */
const currentKey = async ({cardSystem}: Deps): Promise<JWK> => {
  const key = await cardSystem.getPinKey({});
  return lastKey && isDeepStrictEqual(key, lastKey) ? lastKey : (lastKey = key);
};

/** Only the bank can open it, and the ids inside keep it from serving any other command. */
const sealPin = async (deps: Deps, contents: {commandId: string; cardId: string; pin: string}): Promise<string> => {
  const key = await currentKey(deps);
  return new CompactEncrypt(Buffer.from(JSON.stringify(contents)))
    .setProtectedHeader({alg: 'RSA-OAEP-256', enc: 'A256GCM', kid: key.kid})
    .encrypt(key)
    .catch(() => Promise.reject(new Refusal('bank_unavailable')));
};

export const changePin: Handler<'POST /services/pin'> = (deps, session, {pin, confirmation, ...request}) =>
  runCommand(deps, session, {
    type: 'pin_change',
    request,
    draft: async (held, commandId) => {
      const [sealedPin] = await Promise.all([
        sealPin(deps, {commandId, cardId: request.cardId, pin}),
        refuseIfChargeChanged(deps, held, 'pin_change', request.charge),
      ]);
      return {instruction: {type: 'pin_change', sealedPin}, code: {confirmation, intent: {purpose: 'pin'}}};
    },
  }).then(describeRequest);
