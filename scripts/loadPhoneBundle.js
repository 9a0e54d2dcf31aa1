// Runs a release bundle as far as a phone would before it draws: every module loads, and the app registers.
import fs from 'node:fs';
import { createRequire } from 'node:module';
import vm from 'node:vm';

const nitro = createRequire(import.meta.url)(
  'react-native-nitro-modules/package.json',
);

const HERMES_HAS = { TextEncoder, atob, btoa };
const HERMES_LACKS = [
  'Array.prototype.toSorted',
  'Atomics',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Map.groupBy',
  'Object.groupBy',
  'SharedArrayBuffer',
  'WebAssembly',
];

/** Stands in for anything native: beyond what is `known`, each property and call gives another. */
function anything(known = {}) {
  const properties = {
    [Symbol.toPrimitive]: () => '',
    [Symbol.iterator]: () => [].values(),
    ...known,
  };
  return new Proxy(function () {}, {
    get: (target, name) =>
      name in properties ? properties[name] : (target[name] ?? anything()),
    apply: () => anything(),
    construct: () => anything(),
  });
}

const NATIVE_NAMES = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'RN$registerCallableModule',
  'nativeFabricUIManager',
  '__workletsModuleProxy',
  '__reanimatedModuleProxy',
];

/** What React Native, Expo and Nitro put in place before the bundle runs. */
const nativeGlobals = () => ({
  ...Object.fromEntries(NATIVE_NAMES.map(name => [name, anything()])),
  RN$Bridgeless: true,
  RN$useAlwaysAvailableJSErrorHandling: true,
  RN$handleException(error) {
    throw error;
  },
  // Expo looks for these optional modules, which the app does not link.
  nativeModuleProxy: anything({
    EXDevLauncher: null,
    ExpoUpdates: null,
    ExpoGo: null,
  }),
  expo: anything({ modules: anything({ ExpoUpdates: null, ExpoGo: null }) }),
  NitroModulesProxy: anything({ version: nitro.version }),
});

/** The names of the apps that the bundle registers. A new context has none of Node's globals. */
export function registeredApps(bundlePath) {
  const phone = vm.createContext({ ...HERMES_HAS, ...nativeGlobals() });
  vm.runInContext(HERMES_LACKS.map(name => `delete ${name};`).join(''), phone);
  vm.runInContext(fs.readFileSync(bundlePath, 'utf8'), phone, {
    filename: bundlePath,
    // Otherwise an error quotes its whole line, which in a minified bundle is a module.
    displayErrors: false,
  });
  return [...phone.RN$AppRegistry.getAppKeys()];
}
