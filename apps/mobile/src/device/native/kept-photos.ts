import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { KeptPhotos } from '../kept-photos';

function folder(): Directory {
  return new Directory(Paths.document, 'unsent-photos');
}

export const keptPhotos: KeptPhotos = {
  keep(uri) {
    const name = `${randomUUID()}.jpg`;
    folder().create({ idempotent: true });
    new File(uri).copySync(new File(folder(), name));
    return name;
  },

  uriOf: (name) => new File(folder(), name).uri,

  keepOnly(names) {
    if (!folder().exists) return;
    for (const file of folder().list()) {
      if (!names.includes(file.name)) file.delete();
    }
  },
};
