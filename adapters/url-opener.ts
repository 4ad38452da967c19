/** `UrlOpener` on expo-linking. */
import { openURL } from 'expo-linking';

import type { UrlOpener } from '@/lib/services/device';

export const urlOpener: UrlOpener = {
  // canOpenURL is not used: it answers false for any scheme that the native config does not list.
  openUrl: (url) =>
    openURL(url).then(
      // React Native resolves to false for `tel:` on an iOS simulator, although the type says true.
      (result: boolean) => result !== false,
      () => false,
    ),
};
