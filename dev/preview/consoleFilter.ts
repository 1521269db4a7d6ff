/** Libraries request the native animation driver, which a phone has and a browser lacks. */
const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported';

const { warn } = console;
console.warn = function filterWarning(...args: unknown[]): void {
  if (!String(args[0]).startsWith(NATIVE_DRIVER_WARNING)) warn(...args);
};
