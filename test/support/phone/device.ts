/** A phone as it comes out of its box. Tests read and set these fields through `phone.device`. */
export const newDevice = () => ({
  language: 'en',
  /** Or `none`, or `server down`. */
  network: 'up',
  /** By URI; a folder's content is null. */
  disk: new Map(),
  keychain: new Map(),
  /** What the share sheet was given: `{ uri, mimeType, content }`. */
  shared: [],
  openedLinks: [],
  /** The phone's own lock, whether its holder passes it, and how often they were asked. */
  lock: { set: true, passes: true, prompts: 0 },
  hiddenFromSwitcher: false,
  /** `answer` is what the holder says to the system's question. */
  push: { permission: 'undetermined', answer: 'granted', token: 'device-token', tapped: null },
  location: { on: true, permission: 'undetermined', answer: 'granted', position: null },
  mapRegion: null,
  datePicker: null,
  listeners: new Set(),
});

// A restart loads every module anew, and the device must outlast that.
export const device = (globalThis.device ??= newDevice());

export function listen(event, handle) {
  const listener = { event, handle };
  device.listeners.add(listener);
  return { remove: () => void device.listeners.delete(listener) };
}

export function emit(event, value) {
  for (const listener of [...device.listeners])
    if (listener.event === event) listener.handle(value);
}
