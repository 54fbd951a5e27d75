jest.unmock('@bugsnag/expo');
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
// Only the step that would leave the machine is replaced.
jest.doMock(require.resolve('@bugsnag/delivery-expo', {paths: [require.resolve('@bugsnag/expo')]}), () => () => ({
  sendEvent: (payload, done) => done(null, sent.push(JSON.stringify(payload))),
}));

const sent = [];

const crashWith = async key => {
  if (key) process.env.EXPO_PUBLIC_BUGSNAG_KEY = key;
  jest.isolateModules(() => {
    const {startCrashReports, reportCrash} = require('@saakh/app/src/services/crashReports');
    startCrashReports();
    if (key) require('@bugsnag/expo').addMetadata('form', {code: '004217'});
    if (key) require('@bugsnag/expo').leaveBreadcrumb('typed Peepal#2027');
    reportCrash(new TypeError('Cannot read 4111111111111111', {cause: new Error('PIN "7391"')}));
  });
  delete process.env.EXPO_PUBLIC_BUGSNAG_KEY;
  await new Promise(setImmediate);
  return sent.splice(0);
};

test('without a key, nothing is started or sent', async () => {
  expect(await crashWith(undefined)).toEqual([]);
});

test('with one, a report has the kind of error and its stack, and no card number, PIN, code or password', async () => {
  const [report] = await crashWith('0123456789abcdef0123456789abcdef');
  expect(report).toMatch(/"errorClass":"TypeError".*crashReports\.test/);
  expect(report).not.toMatch(/4111111111111111|PIN|004217|Peepal/);
});
