const BUILT_INS_MISSING_FROM_HERMES = [
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Array.prototype, ['toSorted']],
  [Array, ['fromAsync']],
  [globalThis, ['BroadcastChannel', 'crypto', 'MessageChannel', 'WebAssembly']],
];

const NETWORK_GLOBALS = ['fetch', 'Request', 'URL', 'WebSocket', 'XMLHttpRequest'];

/** Replaces Node's web APIs with a phone's, in the order in which a phone installs them. */
export function installPhoneGlobals() {
  for (const [owner, names] of BUILT_INS_MISSING_FROM_HERMES)
    for (const name of names) Reflect.deleteProperty(owner, name);

  // A phone's are native functions, which jest-expo leaves out.
  Object.assign(globalThis, { requestIdleCallback: setTimeout, cancelIdleCallback: clearTimeout });

  jest.requireActual('react-native/Libraries/Core/setUpXHR');
  // jest-expo has run this module once already, over Node's globals.
  jest.isolateModules(() => jest.requireActual('expo/src/winter/runtime.native'));

  // Each loads on first access, and compiling it must not count towards a request's timeout.
  for (const name of NETWORK_GLOBALS) void globalThis[name];
}
