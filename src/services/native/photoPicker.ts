import { type Asset, launchImageLibrary } from 'react-native-image-picker';

import type { PhotoPicker, PickedPhoto } from '../types';
import { deleteTemporaryFile } from './temporaryFiles';

const MAX_PHOTO_EDGE_PX = 2048;

function toPickedPhoto({
  uri = '',
  fileName = 'photo.jpg',
  fileSize = 0,
  type = 'image/jpeg',
}: Asset): PickedPhoto {
  return { uri, sizeBytes: fileSize, formDataPart: { uri, name: fileName, type } };
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const { assets, errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_PHOTO_EDGE_PX,
      maxHeight: MAX_PHOTO_EDGE_PX,
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      return { status: errorCode === 'permission' ? 'denied' : 'failed' };
    }
    return assets?.length
      ? { status: 'picked', photos: assets.map(toPickedPhoto) }
      : { status: 'cancelled' };
  },
  // The picker returns a `file://` copy in the app's temporary directory, never the original.
  releasePhoto: ({ uri }) => deleteTemporaryFile(uri.replace('file://', '')),
};
