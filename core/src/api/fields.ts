import {z} from 'zod';

import {parseCardNumber, parsePin} from '../cards';
import {CHANNELS, REGIONS} from '../controls';
import {foldUserName, LOGIN_MAX_LENGTH, parseCode, parseUserName, unmetPasswordRules} from '../credentials';
import {parseBirthDate, parseExpiry} from '../dates';
import {TENURES} from '../emi';
import {type ErrorCode, ERRORS} from '../errors';
import {MAX_PAISE} from '../money';
import type {Reading} from '../typing';

/** PostgreSQL can store neither a NUL nor half a surrogate pair. */
export const text = (most: number): z.ZodString =>
  z
    .string()
    .max(most)
    .refine(value => !/[\0\p{Surrogate}]/u.test(value), 'bad_characters');

/** A field read by the same rule as the app's form. The issue's message is the rule's problem. */
const typed = (parse: (input: string) => Reading<string, string>): z.ZodType<string, string> =>
  text(100).transform((input, context) => {
    const {value, problem} = parse(input);
    if (value !== undefined) return value;
    context.addIssue({code: 'custom', message: problem});
    return z.NEVER;
  });

export const cardNumber = typed(parseCardNumber);
export const expiry = typed(parseExpiry);
export const birthDate = typed(parseBirthDate);
export const code = typed(parseCode);
export const pin = typed(parsePin);
export const newUserName = typed(parseUserName);
export const newPassword = typed(value => {
  const [problem] = unmetPasswordRules(value);
  return problem ? {problem} : {value};
});

/** Signing in applies no rule to either, so a wrong one is answered the same whatever it looks like. */
export const userName = text(LOGIN_MAX_LENGTH).min(1).transform(foldUserName);
export const password = text(LOGIN_MAX_LENGTH).min(1);

/** An identifier that the card system or gateway made. */
export const outsideId = z.string().regex(/^[\w.:-]{1,64}$/);
export const id = z.uuid();
export const secret = z.string().regex(/^[\w-]{20,200}$/);

/** ISO 8601 has a year 0000, and PostgreSQL does not. */
const isOfOurEra = (when: string): boolean => when >= '1000' && when < '9999';

export const paise = z.int().min(0).max(MAX_PAISE);
export const signedPaise = z.int().min(-MAX_PAISE).max(MAX_PAISE);
export const percent = z.number().min(0).max(100);
export const count = z.int32().min(0);
export const date = z.iso.date().refine(isOfOurEra);
export const month = z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/);
export const instant = z.iso.datetime({offset: true}).refine(isOfOurEra);
export const lastFour = z.string().regex(/^\d{4}$/);
export const tenure = z.literal(TENURES);

export const nothing = z.object({});
export const charge = z.object({fee: paise, gst: paise}).meta({id: 'Charge'});
export const creditTerms = z.object({monthlyInterestPercent: percent, gstPercent: percent, minimumDuePercent: percent, minimumDueFloor: paise});
export const controls = z.record(z.enum(REGIONS), z.record(z.enum(CHANNELS), z.object({on: z.boolean(), limit: paise}))).meta({id: 'Controls'});

/** Every card read takes this. Without a `cardId` it is about the newest usable card. */
export const cardChoice = z.object({cardId: outsideId.optional()});

/** Every card command carries this. Sending the same key again returns the first outcome and does nothing more. */
export const command = z.object({cardId: outsideId, idempotencyKey: id});

export const errorCode = z.enum(Object.keys(ERRORS) as ErrorCode[]);

export const apiError = z
  .object({
    code: errorCode,
    message: z.string(),
    details: z
      .object({field: z.string(), problem: z.string(), retryAfterSeconds: count, triesLeft: count, paymentId: id, reason: z.string()})
      .partial()
      .optional(),
  })
  .meta({id: 'ApiError'});
export type ApiError = z.infer<typeof apiError>;
