import type {RouteName} from './api';

export type Call = {method: 'GET' | 'POST'; url: string; body?: object};

/** How a route of the API's table is called: its path takes the values that it names, and the rest go in the query or the body. */
export const describeCall = (name: RouteName, input: object = {}): Call => {
  const rest: Record<string, unknown> = {...input};
  const path = name.replace(/^\w+ /, '/api').replace(/:(\w+)/g, (_, key: string) => {
    const value = encodeURIComponent(String(rest[key]));
    delete rest[key];
    return value;
  });
  if (name.startsWith('POST')) return {method: 'POST', url: path, body: rest};
  const query = Object.entries(rest).flatMap(([key, value]) => (value === undefined ? [] : `${key}=${encodeURIComponent(String(value))}`));
  return {method: 'GET', url: query.length > 0 ? `${path}?${query.join('&')}` : path};
};
