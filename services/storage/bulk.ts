import { File, Paths } from 'expo-file-system';
import type { TextStore } from './types';

const fileFor = (key: string): File => new File(Paths.document, `${key}.json`);

/** Large copies of server data. They live apart from async-storage, so they can never crowd out the queue. */
export const bulkStore: TextStore = {
  async getItem(key) {
    const file = fileFor(key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, value) {
    const draft = fileFor(`${key}.draft`);
    draft.create({ overwrite: true });
    draft.write(value);
    draft.moveSync(fileFor(key), { overwrite: true });
  },
  async removeItem(key) {
    const file = fileFor(key);
    if (file.exists) file.delete();
  },
};
