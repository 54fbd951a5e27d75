import type {Reply} from '@saakh/core/api';

import {type Reading, useRead} from '../../hooks/useRead';

export const usePlans = (): Reading<Reply<'GET /emi'>> => useRead('GET /emi', undefined, ({plans}) => plans.some(plan => plan.confirming));
