export { RootScreen as default } from '@/components/root/RootScreen';

/** A deep link opens above the tabs, so every sheet and page can go back. */
export const unstable_settings = { anchor: '(tabs)' };
