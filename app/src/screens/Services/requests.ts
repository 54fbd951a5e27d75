import type {Reply, ServiceRequest} from '@saakh/core/api';

import type {Status} from '../../components/views/StatusPill';
import {type Reading, useRead} from '../../hooks/useRead';

/** Keeps asking while the bank has yet to confirm one. */
export const useRequests = (): Reading<Reply<'GET /requests'>> =>
  useRead('GET /requests', undefined, ({requests}) => requests.some(request => request.confirming));

export const standingOf = ({confirming, status}: ServiceRequest): Status => (confirming ? 'confirming' : status);
