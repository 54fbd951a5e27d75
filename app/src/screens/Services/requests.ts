import type {Reply, ServiceRequest} from '@saakh/core/api';

import type {Status} from '../../components/views/StatusPill';
import {type Reading, useRead} from '../../hooks/useRead';
import {explain} from '../../localization/explain';
import type {Wording} from '../../localization/wording';

/** Keeps asking while the bank has yet to confirm one. */
export const useRequests = (): Reading<Reply<'GET /requests'>> =>
  useRead('GET /requests', undefined, ({requests}) => requests.some(request => request.confirming));

export const standingOf = ({confirming, status}: ServiceRequest): Status => (confirming ? 'confirming' : status);

export const storyOf = ({t}: Pick<Wording, 't'>, {type, status, confirming, rejection}: ServiceRequest): {title: string; text: string} => {
  if (confirming) return {title: t('request.confirming'), text: t('request.confirmingText')};
  if (status === 'rejected') return {title: t('request.rejected'), text: rejection?.note ?? explain({t}, {code: rejection?.code ?? 'bank_refused'})};
  if (status === 'completed') return {title: t(`request.done.${type}`), text: t('request.doneText')};
  return {title: t('request.received'), text: t('request.receivedText')};
};
