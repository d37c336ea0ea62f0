import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createAndroidFileExchange } from './androidFileExchange';

jest.mock('expo-document-picker');

function pickAsset(asset: { size?: number; uri?: string }) {
  const assets = [{ uri: 'content://documents/document/1', name: 'report', lastModified: 0, ...asset }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return createAndroidFileExchange().pickFile();
}

test('the picker accepts any MIME type and makes no cache copy', async () => {
  await pickAsset({ size: 2e9 });
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

test('a size that the provider omits is null', async () => {
  expect(await pickAsset({})).toMatchObject({ sizeBytes: null });
});

test.each([undefined, 0])('a file whose size is %s is read only up to the given limit', async (size) => {
  const file = new File(Paths.cache, 'large.json');
  file.write('0123456789');
  const pickedFile = await pickAsset({ uri: file.uri, size });
  expect(await pickedFile?.readBytes(4)).toHaveLength(4);
});

test('a file of known size is read whole', async () => {
  const file = new File(Paths.cache, 'report.json');
  file.write('0123456789');
  const pickedFile = await pickAsset({ uri: file.uri, size: 10 });
  expect(await pickedFile?.readBytes(100)).toHaveLength(10);
});

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await createAndroidFileExchange().pickFile()).toBeNull();
});
