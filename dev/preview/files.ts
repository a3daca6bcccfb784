import type { FileSharing, PhotoPicker, PickedPhoto } from '../../src/services';

function toPickedPhoto(file: File): PickedPhoto {
  return {
    uri: URL.createObjectURL(file),
    sizeBytes: file.size,
    formDataPart: file,
  };
}

/** Passes files on unscaled and uncounted, so that the app's limits can be tried. */
export const photoPicker: PhotoPicker = {
  pickPhotos: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: true,
      });
      input.oncancel = () => resolve({ status: 'cancelled' });
      input.onchange = () =>
        resolve({ status: 'picked', photos: [...(input.files ?? [])].map(toPickedPhoto) });
      input.click();
    }),
  releasePhoto({ uri }) {
    URL.revokeObjectURL(uri);
    return Promise.resolve();
  },
};

export const fileSharing: FileSharing = {
  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers }).catch(() => null);
    if (response === null) {
      return { status: 'unreachable' };
    }
    if (!response.ok) {
      const body: unknown = await response.json().catch(() => null);
      return { status: 'refused', httpStatus: response.status, body };
    }
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
    return { status: 'shared' };
  },
};
