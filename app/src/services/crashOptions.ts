import type {Config, Event} from '@bugsnag/expo';

/** Leaves each error's class and stack, and the app's and device's versions. A message, an address or a breadcrumb could hold anything. */
const keepListedFields = (event: Event): void => {
  for (const error of event.errors) error.errorMessage = '';
  for (const section of Object.keys(JSON.parse(JSON.stringify(event)).metaData)) event.clearMetadata(section);
  event.setUser();
  Object.assign(event, {breadcrumbs: [], request: {}, context: undefined});
};

export const crashOptions = (apiKey: string): Config => ({
  apiKey,
  autoTrackSessions: false,
  enabledBreadcrumbTypes: [],
  logger: null,
  onError: keepListedFields,
});
