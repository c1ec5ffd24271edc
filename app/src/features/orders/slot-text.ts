/** A slot's window as it is printed: 07:00–08:00. */
export const slotText = (slotWindow: string): string => slotWindow.replace('-', '–');
