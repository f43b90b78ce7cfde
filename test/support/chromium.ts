import which from 'which';

const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

/** Uses `CHROMIUM_PATH`, else the Chromium on the PATH, else the installed Google Chrome. */
export function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  return {
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
