import 'react-native-gesture-handler/jestSetup';

import {configure} from '@testing-library/react-native';
import {AccessibilityInfo, AppState, BackHandler, Dimensions, Linking} from 'react-native';

import {device as mockDevice} from './device';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@bugsnag/expo', () => ({start: jest.fn(), notify: jest.fn()}));
jest.mock('expo-crypto', () => ({randomUUID: require('node:crypto').randomUUID}));
jest.mock('expo-font', () => ({useFonts: () => [true, null]}));
jest.mock('expo-localization', () => ({useLocales: () => [{languageCode: 'en'}]}));
jest.mock('expo-local-authentication', () => ({authenticateAsync: async () => ({success: mockDevice.recognisesOwner})}));
jest.mock('expo-sharing', () => ({
  shareAsync: async (uri, options) => void mockDevice.shared.push({content: mockDevice.files.get(uri), ...options}),
}));

jest.mock('react-native-webview', () => {
  const {createElement, useState} = require('react');
  const WebView = props => {
    const [hasFailed, setHasFailed] = useState(false);
    return createElement('WebView', {...props, failToLoad: () => setHasFailed(true)}, hasFailed && props.renderError());
  };
  return {WebView};
});

jest.mock('expo-screen-capture', () => {
  const hide = async () => (mockDevice.isHiddenInSwitcher = true);
  // Android has no such call, and the library throws.
  return {preventScreenCaptureAsync: hide, enableAppSwitcherProtectionAsync: require('react-native').Platform.select({ios: hide})};
});

jest.mock('@react-native-community/netinfo', () => {
  const subscribe = listener => mockDevice.connectionListeners.add(listener) && (() => mockDevice.connectionListeners.delete(listener));
  return {
    useNetInfo: () => ({isConnected: require('react').useSyncExternalStore(subscribe, () => mockDevice.isConnected), isInternetReachable: null}),
  };
});

jest.mock('expo-secure-store', () => {
  const prompt = () => (mockDevice.recognisesOwner ? Promise.resolve() : Promise.reject(new Error('User canceled the authentication')));
  const getItem = key => mockDevice.keychain.get(key)?.value ?? null;
  const setItem = (key, value, options) => void mockDevice.keychain.set(key, {value, ...options});
  return {
    getItem,
    setItem,
    getItemAsync: async key => (mockDevice.keychain.get(key)?.requireAuthentication ? prompt().then(() => getItem(key)) : getItem(key)),
    // Only Android asks before a write.
    setItemAsync: async (...item) => (require('react-native').Platform.OS === 'android' ? prompt().then(() => setItem(...item)) : setItem(...item)),
    deleteItemAsync: async key => mockDevice.keychain.delete(key),
    canUseBiometricAuthentication: () => mockDevice.hasBiometrics,
  };
});

jest.mock('expo-file-system', () => {
  const uriOf = parts => parts.map(part => part.uri ?? part).join('/');
  function File(...parts) {
    const uri = uriOf(parts);
    return {uri, bytes: async () => mockDevice.files.get(uri), write: bytes => mockDevice.files.set(uri, bytes)};
  }
  function Directory(...parts) {
    const uri = uriOf(parts);
    const held = [...mockDevice.files.keys()].filter(file => file.startsWith(uri));
    return {
      uri,
      exists: held.length > 0,
      create() {},
      createFile: name => File(uri, name),
      delete: () => held.forEach(file => mockDevice.files.delete(file)),
    };
  }
  Directory.pickDirectoryAsync = async () => Directory('content://Download');
  File.downloadFileAsync = async (url, file, {headers}) =>
    file.write((await require('axios').get(url, {headers, responseType: 'arraybuffer'})).data) && file;
  return {File, Directory, Paths: {cache: 'file:///cache'}};
});

configure({asyncUtilTimeout: 30_000});
const size = {width: 390, height: 844, scale: 3, fontScale: 1};
Dimensions.set({window: size, screen: size});

AccessibilityInfo.announceForAccessibility = text => void mockDevice.announced.push(text);
AccessibilityInfo.isReduceMotionEnabled = async () => true;
Linking.openURL = async url => void mockDevice.openedLinks.push(url);
Linking.getInitialURL = async () => mockDevice.launchedBy;
AppState.addEventListener = (_, listener) =>
  mockDevice.appStateListeners.add(listener) && {remove: () => mockDevice.appStateListeners.delete(listener)};
BackHandler.addEventListener = (_, listener) =>
  mockDevice.backListeners.push(listener) && {
    remove: () => (mockDevice.backListeners = mockDevice.backListeners.filter(other => other !== listener)),
  };

let errors;
beforeEach(() => {
  mockDevice.reset();
  errors = jest.spyOn(console, 'error').mockClear().mockImplementation();
});

// Real replies arrive when they arrive, which React takes for updates outside act(). Any other error fails the test.
afterEach(() => expect(errors.mock.calls.filter(([message]) => !String(message).includes('act('))).toEqual([]));
