const TEXT_HOLDERS = ['Text', 'TextInput'];

/** What would crash or freeze a real phone in a drawn tree, though Jest lets it pass. */
export function nativeFaults(tree) {
  const faults = [];
  let modals = 0;
  function inspect({ type, children }) {
    if (type === 'Modal') modals++;
    for (const child of children ?? []) {
      if (typeof child !== 'string') inspect(child);
      else if (!TEXT_HOLDERS.includes(type)) faults.push(`"${child}" is outside a <Text>`);
    }
  }
  [tree ?? []].flat().forEach(inspect);
  if (modals > 1 && process.env.EXPO_OS === 'ios') faults.push('Two native modals are open');
  return faults;
}
