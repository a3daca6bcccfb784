import BlobUtil from 'react-native-blob-util';

/** Android's `unlink` rejects for a missing file, such as a download that never started. */
export async function deleteTemporaryFile(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}
