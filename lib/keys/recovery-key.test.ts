import { nodeCipher } from '@/test/fakes/node-cipher';
import fixture from '@/test/fixtures/ciphertext-v1.json';

import { importUserKey } from './keyring';
import { formatRecoveryKeys, parseRecoveryKeys } from './recovery-key';

const { keyId, recoveryKey } = fixture;

it.each([
  ['as shown', recoveryKey],
  ['in lower case', recoveryKey.toLowerCase()],
  ['with spaces and line breaks', ` ${recoveryKey.replaceAll('-', ' \n')} `],
  ['with typographic dashes', recoveryKey.replaceAll('-', '–')],
  ['without separators', recoveryKey.replaceAll('-', '')],
  ['with O for 0 and l for 1', recoveryKey.replaceAll('0', 'O').replaceAll('1', 'l')],
])('accepts a key %s', async (_, input) => {
  expect(await parseRecoveryKeys(nodeCipher, input, [keyId])).toMatchObject({ keys: [{ id: keyId }] });
});

it.each([
  ['no text', '', 'wrongLength'],
  ['a missing character', recoveryKey.slice(1), 'wrongLength'],
  ['a wrong character', `Z${recoveryKey.slice(1)}`, 'mistyped'],
  ['a character outside the alphabet', `U${recoveryKey.slice(1)}`, 'mistyped'],
])('refuses %s', async (_, input, error) => {
  expect(await parseRecoveryKeys(nodeCipher, input, [keyId])).toEqual({ keys: null, error });
});

it('refuses the key of another account', async () => {
  expect(await parseRecoveryKeys(nodeCipher, recoveryKey, ['0123456789abcdef'])).toEqual({
    keys: null,
    error: 'otherAccount',
  });
});

it('accepts every key that one phone shares', async () => {
  const otherKey = await importUserKey(nodeCipher, await nodeCipher.generateKey());

  const { keys } = await parseRecoveryKeys(nodeCipher, `${formatRecoveryKeys([otherKey])}\n${recoveryKey}`, [
    keyId,
  ]);

  expect(keys).toMatchObject([{ id: otherKey.id }, { id: keyId }]);
});
