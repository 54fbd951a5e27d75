import type {HotlistReason, ReplacementReason} from '@saakh/core';
import type {Received, ServiceRequest} from '@saakh/core/api';

import {refuseIfChargeChanged} from '../cards/charges';
import {runCommand} from '../commands/runCommand';
import type {Deps, Session} from '../deps';
import {describeRequest} from './listRequests';

type Replacement = Omit<Received<'POST /services/replace'>, 'reason'> & {reason: ReplacementReason | HotlistReason};

export const replaceCard = (deps: Deps, session: Session, {reason, ...request}: Replacement): Promise<ServiceRequest> =>
  runCommand(deps, session, {
    type: 'replacement',
    request,
    choices: {reason},
    draft: async held => {
      await refuseIfChargeChanged(deps, held, 'replacement', request.charge);
      return {instruction: {type: 'replacement', reason}};
    },
  }).then(describeRequest);
