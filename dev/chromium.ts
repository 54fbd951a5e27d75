import which from 'which';

/** `CHROMIUM_PATH`, else Chromium on the PATH, else the installed Chrome. */
export const chromiumOptions = (): {executablePath: string} | {channel: 'chrome'} => {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', {nothrow: true}) ?? which.sync('chromium-browser', {nothrow: true});
  return executablePath ? {executablePath} : {channel: 'chrome'};
};
