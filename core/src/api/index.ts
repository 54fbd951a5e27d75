import type {z} from 'zod';

import {accountRoutes} from './accounts';
import {cardRoutes} from './cards';
import {codeRoutes} from './codes';
import {emiRoutes} from './emi';
import {paymentRoutes} from './payments';
import {requestRoutes} from './requests';
import {statementRoutes} from './statements';
import {transactionRoutes} from './transactions';

export type {BankDetails, Profile, SessionGrant} from './accounts';
export {type AccountFigures, accountFigures, type Card, card, type CardSummary} from './cards';
export type {Challenge, CodeIntent, Confirmation} from './codes';
export {type EmiPlan, type EmiQuote, type PlanFigures, planFigures} from './emi';
export type {ApiError} from './fields';
export * as fields from './fields';
export {type Checkout, type PayerBank, payerBank, type Payment} from './payments';
export {type RequestStep, requestStep, type ServiceRequest, versionedControls} from './requests';
export type {Route} from './route';
export {type ClosedCycle, closedCycle} from './statements';
export type {CycleChoice, Posting, Spending, Transaction, TransactionDetail, TransactionFilters, TransactionPage} from './transactions';
export {posting} from './transactions';

/** The whole API, under `/api`. */
export const ROUTES = {
  ...accountRoutes,
  ...codeRoutes,
  ...cardRoutes,
  ...transactionRoutes,
  ...paymentRoutes,
  ...emiRoutes,
  ...statementRoutes,
  ...requestRoutes,
};

type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
export type OpenRouteName = {[Name in RouteName]: Routes[Name] extends {open: true} ? Name : never}[RouteName];
export type FileRouteName = {[Name in RouteName]: Routes[Name] extends {file: string} ? Name : never}[RouteName];

type SchemaOf<Name extends RouteName, Part extends string> = Routes[Name] extends Record<Part, infer Schema> ? Schema : z.ZodUnknown;

/** What a caller sends: path parameters, query and body as one object. */
export type Sent<Name extends RouteName> = z.input<SchemaOf<Name, 'params'>> & z.input<SchemaOf<Name, 'query'>> & z.input<SchemaOf<Name, 'body'>>;

/** The same, once the server has checked and cleaned it. */
export type Received<Name extends RouteName> = z.output<SchemaOf<Name, 'params'>> &
  z.output<SchemaOf<Name, 'query'>> &
  z.output<SchemaOf<Name, 'body'>>;

export type Reply<Name extends RouteName> = z.output<SchemaOf<Name, 'reply'>>;
