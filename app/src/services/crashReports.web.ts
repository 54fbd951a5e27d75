import type {BrowserConfig, Client} from '@bugsnag/browser';

import {crashOptions} from './crashOptions';
import {BUGSNAG_KEY} from '../@config/constants';

let client: Promise<Client> | undefined;

/** Fetched apart from the app, so that the first screen does not wait for it. */
export const startCrashReports = (): void => {
  const options = BUGSNAG_KEY && ({...crashOptions(BUGSNAG_KEY), collectUserIp: false, generateAnonymousId: false} as BrowserConfig);
  if (options) client = import('@bugsnag/browser').then(({default: Bugsnag}) => Bugsnag.start(options));
};

export const reportCrash = (error: unknown): void => {
  void client?.then(started => started.notify(error as Error));
};
