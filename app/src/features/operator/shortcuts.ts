type Shortcut =
  'Enter' | 'Shift+Enter' | 'Ctrl+Enter' | 'Escape' | 'ArrowUp' | 'ArrowDown' | 'Slash' | 'Digit';

/** What holds the focus when a key is pressed. */
export type Focus = 'search' | 'field' | 'control' | 'nothing';

/** A handler that returns false leaves the key to the browser. */
export type Shortcuts = Partial<Record<Shortcut, (focus: Focus) => unknown>>;

export type UseShortcuts = (shortcuts: Shortcuts, where?: 'screen' | 'sheet') => void;
