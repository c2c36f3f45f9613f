import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { PhotoLibrary } from '../files';

export const devicePhotoLibrary: PhotoLibrary = {
  // The system picker runs outside the app, so it needs no library permission.
  async pickPhotos({ maxCount }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      quality: 1,
      // iOS converts HEIC, which the server cannot decode, to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return (assets ?? []).map(({ uri, width, height, fileName }) => ({
      uri,
      width,
      height,
      filename: fileName ?? 'photo.jpg',
    }));
  },
};
