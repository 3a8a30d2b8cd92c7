// Finds Chromium in CHROMIUM_PATH or on PATH.
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
    Boolean,
  );
if (!executablePath) {
  throw new Error(
    'Chromium was not found on PATH. Install it or set CHROMIUM_PATH.',
  );
}

export const chromiumLaunchOptions = {
  executablePath,
  args: ['--disable-gpu', '--disable-quic'],
};

// The headless shell builds no browser window for each context, which saves a third of a test's CPU time.
export const headlessShellLaunchOptions = {
  ...chromiumLaunchOptions,
  executablePath:
    process.env.CHROMIUM_PATH ??
    which.sync('chromium-headless-shell', { nothrow: true }) ??
    executablePath,
};

export const phoneContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Chicago',
};
