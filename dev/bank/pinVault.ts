import type {CardCommand} from '@saakh/server/ports/cardCommands';
import type {CardSystem} from '@saakh/server/ports/cardSystem';
import {compactDecrypt, exportJWK, generateKeyPair, type GenerateKeyPairResult} from 'jose';

import {known} from './state';

let keys: Promise<GenerateKeyPairResult> | undefined;
const keyPair = (): Promise<GenerateKeyPairResult> => (keys ??= generateKeyPair('RSA-OAEP-256'));

export const getPinKey: CardSystem['getPinKey'] = async () => {
  const {n, e} = await exportJWK((await keyPair()).publicKey);
  return {kty: 'RSA', kid: 'stand-in', n: known(n), e: known(e)};
};

export const openPin = async ({commandId, cardId, instruction}: CardCommand): Promise<string | undefined> => {
  if (instruction.type !== 'pin_change') return undefined;
  const {plaintext} = await compactDecrypt(instruction.sealedPin, (await keyPair()).privateKey);
  const sealed = JSON.parse(Buffer.from(plaintext).toString()) as {commandId: string; cardId: string; pin: string};
  if (sealed.commandId !== commandId || sealed.cardId !== cardId) throw new Error('The PIN was sealed for another command');
  return sealed.pin;
};
