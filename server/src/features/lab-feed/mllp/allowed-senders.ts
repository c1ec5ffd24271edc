import { BlockList, isIPv6 } from 'node:net';
import { ExplainedError } from '../../../infra/explained-error';
import { isLoopback } from '../../../infra/loopback';
import type { Settings } from '../../../infra/settings';

const familyOf = (address: string): 'ipv4' | 'ipv6' => (isIPv6(address) ? 'ipv6' : 'ipv4');

/** MLLP has no sign-in, so an address is all that tells a sender. With no list, only this machine. */
export function allowedSenders({
  MLLP_HOST,
  MLLP_SENDERS,
}: Pick<Settings, 'MLLP_HOST' | 'MLLP_SENDERS'>): (address: string) => boolean {
  if (!MLLP_SENDERS) {
    if (isLoopback(MLLP_HOST)) return isLoopback;
    throw new ExplainedError('MLLP_SENDERS is required when MLLP_HOST is not a loopback address.');
  }
  const listed = new BlockList();
  for (const sender of MLLP_SENDERS) {
    const [address = '', prefix] = sender.split('/');
    if (prefix) listed.addSubnet(address, Number(prefix), familyOf(address));
    else listed.addAddress(address, familyOf(address));
  }
  return (address) => listed.check(address, familyOf(address));
}
