import { readFileSync, writeFileSync } from 'node:fs';
import { device } from './device';

/** Copies the phone's keychain and files into a JSON file. */
export function saveImage(file) {
  const disk = [...device.disk].map(([uri, content]) => [
    uri,
    content && content.toString('base64'),
  ]);
  const image = { keychain: Object.fromEntries(device.keychain), disk: Object.fromEntries(disk) };
  writeFileSync(file, `${JSON.stringify(image, null, 2)}\n`);
}

export function loadImage(file) {
  const { keychain, disk } = JSON.parse(readFileSync(file, 'utf8'));
  device.keychain = new Map(Object.entries(keychain));
  device.disk = new Map(
    Object.entries(disk).map(([uri, content]) => [uri, content && Buffer.from(content, 'base64')]),
  );
}
