import type {CardCommand} from '@saakh/server/ports/cardCommands';
import type {CardSystem} from '@saakh/server/ports/cardSystem';
import {compactDecrypt, type CryptoKey, exportJWK, generateKeyPair} from 'jose';

import {known} from './state';

type Keys = {privateKey: CryptoKey; published: Awaited<ReturnType<CardSystem['getPinKey']>>};

const newKeys = async (): Promise<Keys> => {
  const {privateKey, publicKey} = await generateKeyPair('RSA-OAEP-256');
  const {n, e} = await exportJWK(publicKey);
  return {privateKey, published: {kty: 'RSA', kid: 'stand-in', n: known(n), e: known(e)}};
};

let keys: Promise<Keys> | undefined;
const keyPair = (): Promise<Keys> => (keys ??= newKeys());

export const getPinKey: CardSystem['getPinKey'] = async () => (await keyPair()).published;

export const openPin = async ({commandId, cardId, instruction}: CardCommand): Promise<string | undefined> => {
  if (instruction.type !== 'pin_change') return undefined;
  const {plaintext} = await compactDecrypt(instruction.sealedPin, (await keyPair()).privateKey);
  const sealed = JSON.parse(Buffer.from(plaintext).toString()) as {commandId: string; cardId: string; pin: string};
  if (sealed.commandId !== commandId || sealed.cardId !== cardId) throw new Error('The PIN was sealed for another command');
  return sealed.pin;
};
