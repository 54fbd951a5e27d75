import {App} from '@saakh/app/App';
import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import axios from 'axios';

import {device} from './device';

/** The bank, the gateway and the SMS inbox: see `ACTIONS` in system.ts. */
export const outside = new Proxy(
  {},
  {
    get:
      (_, action) =>
      async (...values) =>
        (await axios.post(`${process.env.STAGE_URL}/${action}`, values)).data,
  },
);

export const launch = () => render(<App />);

export const sees = async (...texts) => {
  for (const text of texts) await screen.findAllByText(text);
};

export const gone = text => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export const tap = async (name, role = 'button') => fireEvent.press((await screen.findAllByRole(role, {name, disabled: false, busy: false})).at(-1));

export const type = async fields => {
  for (const [label, text] of Object.entries(fields)) fireEvent.changeText(await screen.findByLabelText(label), text);
};

export const enterLogin = async ({userName, password}) => {
  await type({'User name': userName, Password: password});
  await tap('Sign in');
};

export const signIn = async me => {
  launch();
  await tap('Sign in');
  await enterLogin(me);
  await screen.findByText('Total due', {includeHiddenElements: true});
  return me;
};

export const enterCode = async (me, button) => {
  await sees('Enter the code');
  await type({'SMS code': await outside.code(me)});
  await tap(button);
};

export const nativeView = name => waitFor(() => screen.UNSAFE_getByType(name));

/** Submits the gateway's form as the web view would, and follows it to the return address. */
export const chooseAtGateway = async outcome => {
  const webView = await nativeView('WebView');
  const {request} = await axios.post(webView.props.source.uri, `outcome=${outcome}`);
  act(() => webView.props.onNavigationStateChange({url: request.res.responseUrl}));
};

/** Android's button. Says whether the app took it, as opposed to closing. */
export const pressBack = async () => act(async () => device.backListeners.toReversed().some(listener => listener()));

export const leaveFor = seconds => {
  const tell = state => act(() => device.appStateListeners.forEach(listener => listener(state)));
  tell('background');
  const now = Date.now;
  Date.now = () => now() + seconds * 1000;
  tell('active');
};

const trueNow = Date.now;
afterEach(() => void (Date.now = trueNow));

export const setConnected = isConnected => act(() => Object.assign(device, {isConnected}).connectionListeners.forEach(listener => listener()));
