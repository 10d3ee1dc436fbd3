export { RootStack as default } from '../src/components/shell/RootStack';

/** Puts Home under any screen that a link opens, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };
