import type {Reply, RouteName, Sent} from '@saakh/core/api';

import {useAppStore} from '../store';
import {call} from '../store/call';
import {readsOutdated} from '../store/reads.api';

type Send = <Name extends RouteName>(name: Name, input: Sent<Name>) => Promise<Reply<Name>>;

const CHANGES_WHAT_IS_READ = /^POST \/(payments|emi|services|profile)/;

/** Sends a change. Even one that fails may have happened, or been refused over stale figures, so the screen is read again either way. */
export const useSend = (): Send => {
  const store = useAppStore();
  return (name, input) => call(store, name, input).finally(() => CHANGES_WHAT_IS_READ.test(name) && store.dispatch(readsOutdated()));
};
