import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { Gallery } from '../files';

export const deviceGallery: Gallery = {
  async requestPermission() {
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly, [])).granted;
  },

  async saveImage(uri) {
    await Asset.create(uri);
  },
};
