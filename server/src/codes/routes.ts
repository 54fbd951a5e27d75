import {resendCode} from './resendCode';
import {sendActionCode} from './sendActionCode';
import type {OpenHandlers, SignedInHandlers} from '../http/handlers';

/** Registration and recovery resend with no session. The operation asks for one when the code is for a card action. */
export const openCodeRoutes = {'POST /otp/resend': resendCode} satisfies Partial<OpenHandlers>;

export const codeRoutes = {'POST /otp/send': sendActionCode} satisfies Partial<SignedInHandlers>;
