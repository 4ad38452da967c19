import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileSharing } from './file-sharing';
import { removeTemporaryFiles } from './temporary-files';

jest.mock('expo-document-picker');
jest.mock('expo-sharing');
jest.useFakeTimers();

const TEXT_FILE = { name: 'moods.csv', mimeType: 'text/csv', text: 'date,score' };

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

function createPickedFile(text) {
  const file = new File(Paths.cache, 'picked.json');
  file.write(text);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'backup.json', uri: file.uri }] });
  return file;
}

describe('shareFile', () => {
  it('hands the share sheet a file with the given name and text', async () => {
    shareAsync.mockImplementationOnce((uri) => ({
      name: new File(uri).name,
      text: new File(uri).textSync(),
    }));

    await fileSharing.shareFile(TEXT_FILE);

    expect(shareAsync).toHaveLastReturnedWith({ name: 'moods.csv', text: 'date,score' });
  });

  it('keeps the file past the share sheet only on Android', async () => {
    await fileSharing.shareFile(TEXT_FILE);

    expect(getSharedFile().exists).toBe(Platform.OS === 'android');
  });

  it('removes the file within a minute, even when sharing fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('No activity'));

    await expect(fileSharing.shareFile(TEXT_FILE)).rejects.toThrow('No activity');
    jest.advanceTimersByTime(60_000);

    expect(getSharedFile().exists).toBe(false);
  });

  it('leaves no file after the cleanup at launch', async () => {
    await fileSharing.shareFile(TEXT_FILE);

    removeTemporaryFiles();

    expect(getSharedFile().exists).toBe(false);
  });
});

describe('pickFile', () => {
  it('returns the name and bytes', async () => {
    createPickedFile('{}');

    const { name, bytes } = await fileSharing.pickFile(2);

    expect([name, [...bytes]]).toEqual(['backup.json', [0x7b, 0x7d]]);
  });

  it('does not read a file over maxByteCount', async () => {
    createPickedFile('{}');

    expect((await fileSharing.pickFile(1)).bytes).toBeNull();
  });

  it('removes the unencrypted copy that the picker made', async () => {
    const file = createPickedFile('{}');

    await fileSharing.pickFile(2);

    expect(file.exists).toBe(false);
  });
});
