import type {LinkingOptions, ParamListBase} from '@react-navigation/native';

import {type SignedOutRoutes, type StackRoutes, TABS} from './routes';

const SIGNED_OUT_PATHS: Record<keyof SignedOutRoutes, string> = {
  Welcome: '',
  SignIn: 'sign-in',
  Register: 'register',
  Forgot: 'forgot',
  SavedSummary: 'saved',
};

/** Each follows its tab's name: `/home/pay`, `/services/lost`. */
const STACK_PATHS: Record<keyof StackRoutes, string> = {
  Start: '',
  Pay: 'pay',
  PaymentResult: 'payments/:paymentId',
  Statements: 'statements',
  Spending: 'spending',
  Transaction: 'transactions/:txnId',
  Convert: 'transactions/:txnId/convert',
  Report: 'transactions/:txnId/report',
  Plan: 'plans/:planId',
  Lost: 'lost',
  Replace: 'replace',
  NewCard: 'new-card',
  ChangePin: 'pin',
  Controls: 'controls',
  Requests: 'requests',
  Request: 'requests/:requestId',
  ChangePassword: 'password',
};

type Links = LinkingOptions<ParamListBase>;

const prefixes = ['saakh://'];

export const SIGNED_OUT_LINKS: Links = {prefixes, config: {initialRouteName: 'Welcome', screens: SIGNED_OUT_PATHS}};

export const SIGNED_IN_LINKS: Links = {
  prefixes,
  config: {screens: Object.fromEntries(TABS.map(tab => [tab, {path: tab.toLowerCase(), initialRouteName: 'Start', screens: STACK_PATHS}]))},
};
