import { launchImageLibrary } from 'react-native-image-picker';
import { pickMedia } from '@/device/pick-media.ts';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => ({}));
// Whatever its type says, the native `size` of a missing file is null.
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ exists: false, size: null })) }));

const REQUEST = { source: 'library', mediaType: 'mixed', maxCount: 20 } as const;

beforeEach(() =>
  jest.mocked(launchImageLibrary).mockReset().mockResolvedValue({ didCancel: true }),
);

test('the picker does not open while a pick is pending', async () => {
  const results = await Promise.all([pickMedia(REQUEST), pickMedia(REQUEST)]);

  expect(results).toEqual([[], 'busy']);
  expect(launchImageLibrary).toHaveBeenCalledTimes(1);
});

test('the picker opens again after a failed pick', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ errorCode: 'others' });
  await expect(pickMedia(REQUEST)).rejects.toThrow('The image picker failed');

  expect(await pickMedia(REQUEST)).toEqual([]);
});

test('an asset without a file is reported as empty', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///missing.jpg' }] });

  expect(await pickMedia(REQUEST)).toMatchObject([{ bytes: 0 }]);
});
