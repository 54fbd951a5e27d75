import {Platform} from 'react-native';

/** Empty in the web build, which its own API serves. */
export const API_URL: string = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

if (!__DEV__ && Platform.OS !== 'web' && !API_URL.startsWith('https://')) throw new Error('A release needs an https address in EXPO_PUBLIC_API_URL.');

export const BUGSNAG_KEY: string | undefined = process.env.EXPO_PUBLIC_BUGSNAG_KEY;

export const REQUEST_TIMEOUT_MS = 20_000;
