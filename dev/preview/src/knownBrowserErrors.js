/** Console errors that react-native-modal causes in a browser only. */
export const KNOWN_BROWSER_ERRORS = [/BackHandler is not supported on web/, /Accessing element\.ref was removed/];
