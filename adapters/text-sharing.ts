/** `TextSharing` on the clipboard and the share sheet. */
import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

import type { TextSharing } from '@/lib/services/device';

export const textSharing: TextSharing = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    const { action } = await Share.share({ message: text });
    // Android reports sharedAction even when the user dismisses the sheet.
    return Platform.OS === 'ios' && action === Share.sharedAction;
  },
};
