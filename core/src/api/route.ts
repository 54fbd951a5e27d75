import type {z} from 'zod';

/** One call of the API. Tables of these are keyed `METHOD /path`, so the app can name a call and import nothing but types. */
export type Route = {
  summary: string;
  /** Needs no session. */
  open?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Answers 202, with the same reply, while the bank's outcome is unknown. */
  confirms?: true;
} & ({reply: z.ZodType; file?: undefined} | {reply?: undefined; file: 'application/pdf' | 'text/csv'});

export type RouteTable = Record<`${'GET' | 'POST'} /${string}`, Route>;
