export { DeskLayout as default } from '../../features/operator/desk-layout';

export const unstable_settings = { anchor: '(sections)' };
