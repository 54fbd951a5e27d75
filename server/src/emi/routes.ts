import {convertPurchase} from './convertPurchase';
import {listPlans} from './listPlans';
import {quoteEmi} from './quoteEmi';
import type {SignedInHandlers} from '../http/handlers';

export const emiRoutes = {
  'POST /emi/quote': quoteEmi,
  'POST /emi/convert': convertPurchase,
  'GET /emi': listPlans,
} satisfies Partial<SignedInHandlers>;
