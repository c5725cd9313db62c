import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  // English with metric units, whatever the machine's locale.
  locale: 'en-CA',
};

function findChromiumPath() {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium not found (tried ${commands.join(', ')}). ` +
        'Put it on PATH, or set CHROMIUM_PATH to the executable of Chromium or Chrome.',
    );
  }
  return executablePath;
}

/** Returns the options that launch the installed Chromium with no background networking. */
export function getLaunchOptions() {
  return {
    executablePath: findChromiumPath(),
    args: [
      '--autoplay-policy=no-user-gesture-required',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
    ],
  };
}
