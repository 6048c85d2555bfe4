import { Directory, File, Paths } from 'expo-file-system';

import { PICTURE_FOLDER } from '@/domain/pictures';

import type { PictureFiles } from './types';

// iOS can move the document folder with any update, so paths are resolved each time they are used.
const folder = (): Directory => new Directory(Paths.document, PICTURE_FOLDER);
const fileAt = (path: string): File => new File(Paths.document, path);

export const pictureFiles: PictureFiles = {
  async keep(uri, path) {
    folder().create({ idempotent: true });
    await new File(uri).move(fileAt(path), { overwrite: true });
  },
  async uriOf(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : undefined;
  },
  async remove(paths) {
    for (const file of paths.map(fileAt)) if (file.exists) file.delete();
  },
  async removeAll() {
    if (folder().exists) folder().delete();
  },
};
