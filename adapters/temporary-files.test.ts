import { Directory, File, Paths } from 'expo-file-system';

import { removeTemporaryFiles } from './temporary-files';

it.each(['Print', 'DocumentPicker'])(
  'removes a file that a kill left in the cache directory %s',
  (directoryName) => {
    const directory = new Directory(Paths.cache, directoryName);
    directory.create();
    const file = new File(directory, 'unencrypted');
    file.write('private text');

    removeTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);

it('keeps the other files in the cache', () => {
  const file = new File(Paths.cache, 'font.ttf');
  file.write('glyphs');

  removeTemporaryFiles();

  expect(file.exists).toBe(true);
});
