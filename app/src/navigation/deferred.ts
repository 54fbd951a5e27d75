import {lazy, type LazyExoticComponent} from 'react';

import type * as AfterWelcome from './afterWelcome';

type Parts = typeof AfterWelcome;

/** The web build's one split. Code that two chunks shared would load up front, so all that follows Welcome is one. */
export const loadAfterWelcome = (): Promise<Parts> => import('./afterWelcome');

export const deferred = <Name extends keyof Parts>(name: Name): LazyExoticComponent<Parts[Name]> =>
  lazy(async () => ({default: (await loadAfterWelcome())[name]}));
