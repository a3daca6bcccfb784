import BlobUtil from 'react-native-blob-util';

import { fileSharing } from './fileSharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' }, exists: jest.fn(), unlink: jest.fn() },
}));

const download = { url: '/export', headers: {}, fileName: 'visits.csv', mimeType: 'text/csv' };

it('reports an unreachable server when the download wrote no file', async () => {
  BlobUtil.config.mockReturnValue({ fetch: () => Promise.reject(new Error('unknown host')) });
  BlobUtil.fs.exists.mockResolvedValue(false);
  BlobUtil.fs.unlink.mockRejectedValue(new Error('Failed to delete'));

  expect(await fileSharing.shareDownload(download)).toEqual({ status: 'unreachable' });
});

it('deletes the file after sharing it', async () => {
  const response = { info: () => ({ status: 200 }) };
  BlobUtil.config.mockReturnValue({ fetch: () => Promise.resolve(response) });
  BlobUtil.fs.exists.mockResolvedValue(true);
  BlobUtil.fs.unlink.mockClear().mockResolvedValue(undefined);

  await fileSharing.shareDownload(download);

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/visits.csv');
});
