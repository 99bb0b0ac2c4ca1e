import tls from 'node:tls';
import { generate } from 'selfsigned';

/** A certificate for the loopback address. */
export async function makeCertificate() {
  const { private: key, cert } = await generate(
    [{ name: 'commonName', value: crypto.randomUUID() }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
    },
  );
  return { key, cert };
}

/** One that this process trusts from now on. */
export async function makeTrustedCertificate() {
  const certificate = await makeCertificate();
  tls.setDefaultCACertificates([...tls.getCACertificates(), certificate.cert]);
  return certificate;
}
