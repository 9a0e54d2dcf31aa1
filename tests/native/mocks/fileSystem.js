// react-native-fs, on a real temporary folder.
import fs from 'node:fs';
import { Platform } from 'react-native';
import { folders, nativeError, pathOfUri, writeFileBytes } from '../state.js';

// Android opens streams by parsing the plain path as a URI.
const streamPath = path =>
  Platform.OS === 'android' ? pathOfUri(`file://${path}`) : path;

function existing(path) {
  if (!fs.existsSync(path)) {
    throw nativeError('ENOENT', `ENOENT: no such file or directory '${path}'`);
  }
  return path;
}

export default {
  DocumentDirectoryPath: folders.documents,
  CachesDirectoryPath: folders.caches,
  exists: async path => fs.existsSync(path),
  mkdir: async path => {
    fs.mkdirSync(path, { recursive: true });
  },
  unlink: async path => fs.rmSync(existing(path), { recursive: true }),
  moveFile: async (from, to) => fs.renameSync(existing(from), to),
  readFile: async (path, encoding) =>
    fs.readFileSync(existing(streamPath(path)), encoding),
  writeFile: async (path, text, encoding) =>
    writeFileBytes(streamPath(path), Buffer.from(text, encoding)),
  readDir: async folder =>
    fs.readdirSync(existing(folder)).map(name => {
      const path = `${folder}/${name}`;
      const { mtime, size } = fs.statSync(path);
      return { name, path, size, mtime: new Date(mtime) };
    }),
};
