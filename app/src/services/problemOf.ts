import {ApiFailure, type Problem} from './api';
import {reportCrash} from './crashReports';

/** Anything but the API's own failure is a fault of the app's, and is reported as one. */
export const problemOf = (error: unknown): Problem => {
  if (error instanceof ApiFailure) return error.problem;
  reportCrash(error);
  return {code: 'internal'};
};
