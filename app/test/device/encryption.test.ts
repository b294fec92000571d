jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn().mockRejectedValue(new Error('Decryption failed')),
  setGenericPassword: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  AESEncryptionKey: {
    generate: async () => ({ encoded: async () => 'new-key' }),
    import: async () => ({}),
  },
  AESSealedData: { fromCombined: jest.fn() },
  aesDecryptAsync: async () => new Uint8Array(),
  aesEncryptAsync: async () => ({ combined: jest.fn() }),
}));

/** Loads the modules afresh, since the key stays in memory until the process ends. */
function startProcess() {
  jest.resetModules();
  return {
    ...jest.requireActual('@/device/encryption.ts'),
    ...jest.requireMock('react-native-keychain'),
  };
}

describe('an unreadable key store entry', () => {
  test('is replaced at sign-in', async () => {
    const { encryptText, setGenericPassword } = startProcess();

    await encryptText('tokens');

    expect(setGenericPassword).toHaveBeenCalledWith('session-key', 'new-key', expect.anything());
  });

  test('is not replaced when tokens are read, since the phone may only be locked', async () => {
    const { decryptText, setGenericPassword } = startProcess();

    await expect(decryptText(new Uint8Array())).rejects.toThrow('Decryption failed');

    expect(setGenericPassword).not.toHaveBeenCalled();
  });

  test('is not replaced when the tokens of an open session are rotated', async () => {
    const { decryptText, encryptText, getGenericPassword, setGenericPassword } = startProcess();
    getGenericPassword.mockResolvedValueOnce({ password: 'stored-key' });
    await decryptText(new Uint8Array());

    await encryptText('rotated tokens');

    expect(setGenericPassword).not.toHaveBeenCalled();
  });
});
