// The server pushes only to phones. In a browser, new results are marked at the next open.
import type * as phone from './push';

export const offerPush: typeof phone.offerPush = () => Promise.resolve();

export const usePushPermission: typeof phone.usePushPermission = () => undefined;

export const usePush: typeof phone.usePush = () => undefined;
