import type {Challenge, Confirmation} from '@saakh/core/api';
import {randomUUID} from 'expo-crypto';
import {assign, type PromiseActorLogic, setup} from 'xstate';

import {isPassing, type Problem} from '../services/api';

export type SentCode = Challenge & {resendAt: number; mobileMasked?: string; emailMasked?: string};

type Event = {type: 'start'; details: unknown} | {type: 'submit'; code: string} | {type: 'resend'} | {type: 'back'};

type Context = {attempt: Event; details?: unknown; sentCode?: SentCode; code: string; idempotencyKey: string; refusal?: Problem; outcome?: unknown};

/** Each fails with a `Problem`. */
type Actors = {
  askForCode: PromiseActorLogic<Challenge, {details: unknown}>;
  resend: PromiseActorLogic<Challenge, {challengeId: string}>;
  confirm: PromiseActorLogic<unknown, {details: unknown; confirmation: Confirmation; idempotencyKey: string}>;
};

const ABOUT_THE_CODE: Problem['code'][] = ['wrong_code', 'code_expired', 'code_void', 'resend_too_soon', 'resend_limit', 'too_many_tries'];

const challengeOf = ({sentCode}: Context): {challengeId: string} => ({challengeId: sentCode?.challengeId ?? ''});

type Failed = {event: {error: unknown}};
const problem = ({event}: Failed): Problem => event.error as Problem;
const offerRetry = {guard: (failed: Failed) => isPassing(problem(failed)), actions: {type: 'offerRetry', params: problem}} as const;
const keepRefusal = {actions: {type: 'keepRefusal', params: problem}} as const;

/** Any refusal that is not about the code itself means that the details have to be looked at again. */
const ON_CODE_FAILURE = [
  {...offerRetry, target: 'entering'},
  {...keepRefusal, guard: (failed: Failed) => ABOUT_THE_CODE.includes(problem(failed).code), target: 'entering'},
  {...keepRefusal, target: '#details'},
];

const sent = {type: 'keepCode', params: ({event}: {event: {output: Challenge}}) => event.output} as const;

/**
 * Details, then an SMS code, then an outcome: the shape of registration, recovery and every card action that a code confirms.
 * What is typed on the way lives here and goes when the screen does. Each start takes a new idempotency key, which retries then share.
 */
export const codeFlowMachine = setup({
  types: {} as {context: Context; events: Event},
  actors: {} as Actors,
  actions: {
    dismissToast: () => undefined,
    offerRetry: (() => undefined) as (args: unknown, problem: Problem) => void,
    noteAttempt: assign(({event, event: {type, ...given}}) => ({...given, attempt: event, refusal: undefined})),
    keepCode: assign(({context}, challenge: Challenge) => ({
      sentCode: {...context.sentCode, ...challenge, resendAt: Date.now() + challenge.resendInSeconds * 1000},
    })),
    keepRefusal: assign((_, refusal: Problem) => ({refusal})),
  },
}).createMachine({
  context: {attempt: {type: 'back'}, code: '', idempotencyKey: ''},
  initial: 'details',
  on: {back: {target: '.details', actions: ['dismissToast', 'noteAttempt']}},
  states: {
    details: {id: 'details', on: {start: 'asking'}},
    asking: {
      tags: 'busy',
      entry: ['dismissToast', 'noteAttempt', assign({idempotencyKey: () => randomUUID()})],
      invoke: {
        src: 'askForCode',
        input: ({context: {details}}) => ({details}),
        onDone: {target: 'code', actions: sent},
        onError: [
          {...offerRetry, target: 'details'},
          {...keepRefusal, target: 'details'},
        ],
      },
    },
    code: {
      initial: 'entering',
      states: {
        entering: {on: {submit: 'checking', resend: 'resending'}},
        resending: {
          tags: 'busy',
          entry: ['dismissToast', 'noteAttempt'],
          invoke: {src: 'resend', input: ({context}) => challengeOf(context), onDone: {target: 'entering', actions: sent}, onError: ON_CODE_FAILURE},
        },
        checking: {
          tags: 'busy',
          entry: ['dismissToast', 'noteAttempt'],
          // The action may already be done, so Back waits to hear.
          on: {back: {}},
          invoke: {
            src: 'confirm',
            input: ({context, context: {details, idempotencyKey, code}}) => ({
              details,
              idempotencyKey,
              confirmation: {...challengeOf(context), code},
            }),
            onDone: {target: '#confirmed', actions: assign({outcome: ({event}) => event.output})},
            onError: ON_CODE_FAILURE,
          },
        },
      },
    },
    confirmed: {id: 'confirmed'},
  },
});
