import {CHANNELS, highestLimit, loosens, REGIONS} from '@saakh/core';

import {liveCard} from '../cards/heldCard';
import {runCommand} from '../commands/runCommand';
import type {Handler} from '../http/handlers';
import {Refusal} from '../refusal';
import {describeRequest} from './listRequests';

export const changeControls: Handler<'POST /services/controls'> = (deps, session, {controls, version, confirmation, ...request}) =>
  runCommand(deps, session, {
    type: 'controls',
    request,
    choices: {controls},
    readCard: liveCard,
    draft: async ({account}) => {
      const present = await deps.cardSystem.getControls({accountId: account.accountId, cardId: request.cardId});
      // The card system checks the version again, so what is judged a tightening here cannot land as a loosening.
      if (present.version !== version) throw new Refusal('card_changed');
      for (const region of REGIONS) {
        const tooHigh = CHANNELS.find(
          channel => controls[region][channel].limit > Math.max(highestLimit(channel, account), present.controls[region][channel].limit),
        );
        if (tooHigh) throw new Refusal('invalid_request', {field: `controls.${region}.${tooHigh}.limit`, problem: 'too_big'});
      }

      const instruction = {type: 'controls', controls, version} as const;
      if (!loosens(present.controls, controls)) return {instruction};
      if (!confirmation) throw new Refusal('code_required');
      return {instruction, code: {confirmation, intent: {purpose: 'controls', controls}}};
    },
  }).then(describeRequest);
