export { PlainStack as default } from '../../../../ui/plain-stack';

export const unstable_settings = { anchor: 'index' };
