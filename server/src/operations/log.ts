import {type DestinationStream, type LevelWithSilent, type Logger, pino, stdTimeFunctions} from 'pino';

export const createLog = (level: LevelWithSilent, destination?: DestinationStream): Logger =>
  pino({level, timestamp: stdTimeFunctions.isoTime, formatters: {level: name => ({level: name})}}, destination);

type ErrorDescription = {kind: string; code?: string; frames?: string[]; cause?: ErrorDescription};

/** Never the message: Drizzle's holds the bound values, and an outside system's can echo what was sent to it. */
export const describeError = (error: unknown): ErrorDescription => {
  if (!(error instanceof Error)) return {kind: typeof error};
  return {
    kind: error.name === 'Error' ? error.constructor.name : error.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames: error.stack
      ?.replace(error.message, '')
      .match(/(?<=^ +at ).*/gm)
      ?.slice(0, 6),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
};
