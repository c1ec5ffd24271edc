import { generate } from 'selfsigned';

/** A self-signed certificate for 127.0.0.1. */
export async function localCertificate(): Promise<{ key: string; cert: string }> {
  const pems = await generate(undefined, {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  return { key: pems.private, cert: pems.cert };
}
