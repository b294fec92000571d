import { act, renderHook } from '@testing-library/react-native';
import { toast } from 'burnt';
import { Alert, DeviceEventEmitter, TextInput } from 'react-native';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { decryptText, encryptText } from '@/device/encryption.ts';
import { showToast } from '@/device/toast.ts';
import { useCurrentDay } from '@/lib/use-today.ts';
import { useScrollToFocusedInput } from '@/ui/use-scroll-to-focused-input.ts';

jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { generate: async () => ({ encoded: async () => 'new-key' }) },
  AESSealedData: { fromCombined: jest.fn() },
  aesEncryptAsync: async () => ({ combined: jest.fn() }),
}));

afterEach(() => jest.clearAllMocks());

describe('an unreadable key store entry', () => {
  beforeEach(() =>
    jest.mocked(getGenericPassword).mockRejectedValue(new Error('Decryption failed')),
  );

  test('is replaced when tokens are stored', async () => {
    await encryptText('tokens');

    expect(setGenericPassword).toHaveBeenCalledWith('session-key', 'new-key', expect.anything());
  });

  test('is not replaced when tokens are read, since the phone may only be locked', async () => {
    await expect(decryptText(new Uint8Array())).rejects.toThrow('Decryption failed');

    expect(setGenericPassword).not.toHaveBeenCalled();
  });
});

test('a message that a toast would truncate is shown in an alert', () => {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
  const longMessage = 'The draft could not be stored. Free some space on this phone first.';

  showToast('Saved');
  showToast(longMessage, 'error');

  expect(jest.mocked(toast).mock.calls).toMatchObject([[{ title: 'Saved' }]]);
  expect(alertSpy.mock.calls).toEqual([['', longMessage]]);
});

test("an account's time zone that the phone does not know falls back to the phone's", () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });

  const { result } = renderHook(() => useCurrentDay('Europe/Unknown'));

  expect(result.current).toBe('2027-01-08');
});

test.each([
  ['a visible input causes no scroll', 380, []],
  ['a covered input is scrolled into view', 500, [[{ y: 182 }]]],
  ["a long text scrolls by the keyboard's height at most", 2000, [[{ y: 350 }]]],
])('when the keyboard opens, %s', (_name, inputBottom, expectedCalls) => {
  const input = { getBoundingClientRect: () => ({ bottom: inputBottom }) };
  const viewport = {
    contains: () => true,
    scrollTop: 50,
    getBoundingClientRect: () => ({ bottom: 400 }),
  };
  const scrollView = { getNativeScrollRef: () => viewport, scrollTo: jest.fn() };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  renderHook(() => useScrollToFocusedInput(() => scrollView));

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  expect(scrollView.scrollTo.mock.calls).toEqual(expectedCalls);
});
