import { Blob } from 'node:buffer';
import { File } from 'expo-file-system';

/** React Native reads a form's `{uri, name, type}` parts from disk as it sends. This does so for Node. */
class PhoneForm {
  #parts = [];
  [Symbol.toStringTag] = 'FormData';

  append(name, value) {
    const isFile = typeof value !== 'string';
    this.#parts.push([name, isFile ? new Blob([new File(value.uri).bytesSync()], value) : value]);
  }
  entries = () => this.#parts.values();
  [Symbol.iterator] = this.entries;
}

export function withPhoneUploads() {
  beforeAll(() => {
    globalThis.FormData = PhoneForm;
  });
}
