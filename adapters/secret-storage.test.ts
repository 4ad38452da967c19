import * as SecureStore from 'expo-secure-store';

import { secretStorage } from './secret-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const OPTIONS = { keychainAccessible: 'afterFirstUnlock' };

it('stores a secret that stays readable while the screen is locked', async () => {
  await secretStorage.setSecret('credentials', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('credentials', 'value', OPTIONS);
});

it('passes a failed read on instead of reporting a missing secret', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

  await expect(secretStorage.getSecret('credentials')).rejects.toThrow('Could not decrypt');
});

it('deletes a secret', async () => {
  await secretStorage.deleteSecret('credentials');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('credentials', OPTIONS);
});
