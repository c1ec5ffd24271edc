export { DeskTabs as default } from '../../../features/operator/desk-tabs';
