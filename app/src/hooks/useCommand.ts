import type {Sent, ServiceRequest} from '@saakh/core/api';
import {randomUUID} from 'expo-crypto';
import {useState} from 'react';

import {useAction} from './useAction';
import {useSend} from './useSend';
import type {Problem} from '../services/api';

type CommandName = `POST /services/${'block' | 'unblock' | 'replace' | 'controls' | 'dispute'}`;

type Command<Name extends CommandName> = {
  send: (order: Omit<Sent<Name>, 'idempotencyKey'>) => void;
  request: ServiceRequest | undefined;
  isBusy: boolean;
  refusal: Problem | undefined;
};

/** A card command that needs no code. Each one sent takes a new idempotency key, which its Retry shares. */
export const useCommand = <Name extends CommandName>(name: Name, {showsRefusal = true}: {showsRefusal?: boolean} = {}): Command<Name> => {
  const send = useSend();
  const [request, setRequest] = useState<ServiceRequest>();
  const {run, ...state} = useAction(async (order: Sent<Name>) => setRequest((await send(name, order)) as ServiceRequest), {showsRefusal});
  return {...state, request, send: order => run({...order, idempotencyKey: randomUUID()} as Sent<Name>)};
};
