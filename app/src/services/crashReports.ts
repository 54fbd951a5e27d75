import Bugsnag from '@bugsnag/expo';

import {crashOptions} from './crashOptions';
import {BUGSNAG_KEY} from '../@config/constants';

export const startCrashReports = (): void => {
  if (BUGSNAG_KEY) Bugsnag.start(crashOptions(BUGSNAG_KEY));
};

export const reportCrash = (error: unknown): void => {
  if (BUGSNAG_KEY) Bugsnag.notify(error as Error);
};
