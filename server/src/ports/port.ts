import type {z} from 'zod';

/** One operation of an outside system. Over HTTP it is `POST <address>/<name>`, with JSON both ways. */
export type Operation = {summary: string; input: z.ZodType; output: z.ZodType};

export type Operations = Record<string, Operation>;

/** A refusal is part of an operation's output. A rejected promise means that the outcome is unknown. */
export type Port<Table extends Operations> = {
  [Name in keyof Table]: (input: z.output<Table[Name]['input']>) => Promise<z.output<Table[Name]['output']>>;
};

/** Builds a port from one way of making a call. */
export const portOf = <Table extends Operations>(
  operations: Table,
  makeCall: (name: keyof Table & string, operation: Operation) => (input: never) => Promise<unknown>,
): Port<Table> => {
  const port: Record<string, unknown> = {};
  for (const name in operations) port[name] = makeCall(name, operations[name] as Operation);
  return port as Port<Table>;
};
