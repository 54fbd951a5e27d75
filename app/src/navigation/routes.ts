import {type NavigationProp, type NavigatorScreenParams, type RouteProp, useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {Category} from '@saakh/core';

export type SignedOutRoutes = {Welcome: undefined; SignIn: undefined; Register: undefined; Forgot: undefined; SavedSummary: undefined};

export type ActivityParams = {cycle?: string; category?: Category; open?: string};

/** Each tab is a stack of its own `Start` and all of the rest, so that Back always leads to where the user came from. */
export type StackRoutes = {
  Start: ActivityParams | undefined;
  Pay: undefined;
  PaymentResult: {paymentId: string};
  Statements: undefined;
  Spending: {cycle?: string} | undefined;
  Transaction: {txnId: string};
  Convert: {txnId: string};
  Report: {txnId: string};
  Plan: {planId: string};
  Lost: undefined;
  Replace: undefined;
  NewCard: undefined;
  ChangePin: undefined;
  Controls: undefined;
  Requests: undefined;
  Request: {requestId: string};
  ChangePassword: undefined;
};

export const TABS = ['Home', 'Activity', 'Emi', 'Services', 'Profile'] as const;
export type TabName = (typeof TABS)[number];
export type TabRoutes = Record<TabName, NavigatorScreenParams<StackRoutes> | undefined>;

export type RouteProps<Name extends keyof StackRoutes> = {route: RouteProp<StackRoutes, Name>};

export const useStack = (): NativeStackNavigationProp<StackRoutes> => useNavigation();

export const useSignedOutStack = (): NativeStackNavigationProp<SignedOutRoutes> => useNavigation();

export const useOpenTab = (): ((tab: TabName, params?: ActivityParams) => void) => {
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  return (tab, params) => navigation.navigate(tab, {screen: 'Start', params, pop: true});
};
