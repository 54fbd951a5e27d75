import {readSummary} from './readSummary';
import type {SignedInHandlers} from '../http/handlers';

export const cardRoutes = {'GET /card': readSummary} satisfies Partial<SignedInHandlers>;
