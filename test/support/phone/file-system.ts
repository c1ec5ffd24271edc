import { device } from './device';

// The part of expo-file-system that the app uses, in memory, refusing what the real one refuses.

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return device.disk.has(this.uri) || Object.values(Paths).some(({ uri }) => uri === this.uri);
  }
  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }
  delete() {
    mustExist(this);
    for (const uri of [...device.disk.keys()]) {
      if (`${uri}/`.startsWith(`${this.uri}/`)) device.disk.delete(uri);
    }
  }
}

function mustExist({ exists, uri }) {
  if (!exists) throw new Error(`${uri} does not exist`);
}

export class Directory extends Entry {
  create({ idempotent, intermediates } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`${this.uri} already exists`);
    if (intermediates) this.parentDirectory.create({ idempotent: true, intermediates });
    mustExist(this.parentDirectory);
    device.disk.set(this.uri, null);
  }
  list() {
    mustExist(this);
    return [...device.disk]
      .filter(([uri]) => parentOf(uri) === this.uri)
      .map(([uri, content]) => (content ? new File(uri) : new Directory(uri)));
  }
}

export class File extends Entry {
  get type() {
    return this.name.endsWith('.pdf') ? 'application/pdf' : '';
  }
  write(content) {
    mustExist(this.parentDirectory);
    device.disk.set(this.uri, Buffer.from(content));
  }
  async bytes() {
    mustExist(this);
    return new Uint8Array(device.disk.get(this.uri));
  }
  async text() {
    return Buffer.from(await this.bytes()).toString();
  }
  moveSync(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    destination.write(device.disk.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};
