import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import type { SystemService } from '../system';

export const deviceSystem: SystemService = {
  openSettings: () => Linking.openSettings(),

  async shareText(message) {
    await Share.share({ message });
  },

  shareFile: (uri) => shareAsync(uri),
};
