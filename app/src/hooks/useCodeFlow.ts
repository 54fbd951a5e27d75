import type {Challenge, Confirmation} from '@saakh/core/api';
import {useMachine} from '@xstate/react';
import {fromPromise, type PromiseActorLogic} from 'xstate';

import {useProblemToast} from './useProblemToast';
import {useSend} from './useSend';
import {dismissToast} from '../components/messages/Toasts';
import {codeFlowMachine, type SentCode} from '../machines/codeFlow.machine';
import type {Problem} from '../services/api';
import {problemOf} from '../services/problemOf';

type Steps<Details, Outcome> = {
  askForCode: (details: Details) => Promise<Challenge>;
  confirm: (details: Details, proof: {confirmation: Confirmation; idempotencyKey: string}) => Promise<Outcome>;
};

export type CodeEntry = {
  /** Set while the code is being asked for. */
  sentCode: SentCode | undefined;
  isBusy: boolean;
  refusal: Problem | undefined;
  submit: (code: string) => void;
  resend: () => void;
  back: () => void;
};

export type CodeFlow<Details, Outcome = unknown> = CodeEntry & {
  start: (details: Details) => void;
  details: Details | undefined;
  outcome: Outcome | undefined;
};

const actor = <Output, Input>(step: (input: Input) => Promise<Output>): PromiseActorLogic<Output, Input> =>
  fromPromise(({input}) => step(input).catch((error: unknown) => Promise.reject(problemOf(error))));

export const useCodeFlow = <Details, Outcome>({askForCode, confirm}: Steps<Details, Outcome>): CodeFlow<Details, Outcome> => {
  const send = useSend();
  const toastProblem = useProblemToast();
  const [snapshot, tell] = useMachine(
    codeFlowMachine.provide({
      actors: {
        askForCode: actor(({details}) => askForCode(details as Details)),
        confirm: actor(({details, ...proof}): Promise<unknown> => confirm(details as Details, proof)),
        resend: actor(challenge => send('POST /otp/resend', challenge)),
      },
      actions: {dismissToast, offerRetry: ({self, context}, problem) => toastProblem(problem, () => self.send(context.attempt))},
    }),
  );
  const {sentCode, refusal, details, outcome} = snapshot.context;
  return {
    refusal,
    details: details as Details | undefined,
    sentCode: snapshot.matches('code') ? sentCode : undefined,
    outcome: snapshot.matches('confirmed') ? (outcome as Outcome) : undefined,
    isBusy: snapshot.hasTag('busy'),
    start: given => tell({type: 'start', details: given}),
    submit: code => tell({type: 'submit', code}),
    resend: () => tell({type: 'resend'}),
    back: () => tell({type: 'back'}),
  };
};
