import { generate } from 'selfsigned';

/** A self-signed `{key, cert}` for 127.0.0.1. */
export async function localCertificate() {
  const extensions = [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }];
  const pems = await generate(null, { keyType: 'ec', algorithm: 'sha256', extensions });
  return { key: pems.private, cert: pems.cert };
}
