import { getDocumentAsync } from 'expo-document-picker';

import { createAndroidFileExchange } from './androidFileExchange';

jest.mock('expo-document-picker');

function pickAsset(asset: { size?: number }) {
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

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await createAndroidFileExchange().pickFile()).toBeNull();
});
