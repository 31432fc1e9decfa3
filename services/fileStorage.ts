import { File, Paths } from 'expo-file-system';

/** Text files in the app's private document directory. Each method rejects on an I/O error. */
export interface FileStorage {
  readFile: (fileName: string) => Promise<string>;
  writeFile: (fileName: string, content: string) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
  listFileNames: () => Promise<string[]>;
}

/* eslint-disable @typescript-eslint/require-await -- `async` converts the library's synchronous errors to rejections. */
export const deviceFileStorage: FileStorage = {
  readFile: async (fileName) => new File(Paths.document, fileName).text(),
  writeFile: async (fileName, content) => new File(Paths.document, fileName).write(content),
  deleteFile: async (fileName) => new File(Paths.document, fileName).delete(),
  listFileNames: async () => Paths.document.list().map((entry) => entry.name),
};
