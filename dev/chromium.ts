import which from 'which';

/** The headless build comes first, as it opens a window in a fraction of the time. */
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

/** `CHROMIUM_PATH`, else Chromium on the PATH, else the installed Chrome. */
export const chromiumOptions = (): {executablePath: string} | {channel: 'chrome'} => {
  const executablePath = process.env.CHROMIUM_PATH ?? NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  return executablePath ? {executablePath} : {channel: 'chrome'};
};
