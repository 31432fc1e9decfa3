/** Returns an in-memory `FileStorage`. Its `files` map (name to content) is exposed for assertions. */
export function createMemoryFileStorage(initialFiles = {}) {
  const files = new Map(Object.entries(initialFiles));

  function assertFileExists(fileName) {
    if (!files.has(fileName)) {
      throw new Error(`File does not exist: fileName=${fileName}`);
    }
  }

  return {
    files,
    async readFile(fileName) {
      assertFileExists(fileName);
      return files.get(fileName);
    },
    async writeFile(fileName, content) {
      files.set(fileName, content);
    },
    async deleteFile(fileName) {
      assertFileExists(fileName);
      files.delete(fileName);
    },
    async listFileNames() {
      return [...files.keys()];
    },
  };
}
