import { File as NodeFile } from 'node:buffer';
import { File } from 'expo-file-system';

/** React Native reads a form's `{uri, name, type}` parts from disk as it sends. This does so for Node. */
class PhoneForm {
  #parts = [];
  [Symbol.toStringTag] = 'FormData';

  append(name, value) {
    const read = ({ uri, name: fileName, type }) =>
      new NodeFile([new File(uri).bytesSync()], fileName, { type });
    this.#parts.push([name, typeof value === 'string' ? value : read(value)]);
  }
  entries = () => this.#parts.values();
  [Symbol.iterator] = this.entries;
}

export function withPhoneUploads() {
  beforeAll(() => {
    globalThis.FormData = PhoneForm;
  });
}
