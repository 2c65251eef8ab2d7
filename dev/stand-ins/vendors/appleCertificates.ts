// @peculiar/x509 needs this loaded before it.
import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { type JWTPayload, SignJWT } from 'jose';

const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

// Apple's library looks for these two marks in a chain, whatever their value.
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const RECEIPT_SIGNER_MARK = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([0x05, 0x00]);

export interface AppleSigner {
  rootCertificate: Buffer;
  sign: (payload: JWTPayload) => Promise<string>;
}

interface Holder {
  name: string;
  privateKey: CryptoKey;
  certificate: Buffer;
}

async function certify(name: string, extensions: Extension[], issuer?: Holder): Promise<Holder> {
  const { privateKey, publicKey } = await crypto.subtle.generateKey(ECDSA, false, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    // Wide enough for any clock that a test sets.
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: ECDSA,
    signingKey: issuer?.privateKey ?? privateKey,
    publicKey,
    extensions,
  });
  return { name, privateKey, certificate: Buffer.from(certificate.rawData) };
}

/** A new chain shaped like the App Store's. Only a verifier that is handed its root trusts it. */
export async function makeAppleSigner(): Promise<AppleSigner> {
  const isAuthority = new BasicConstraintsExtension(true);
  const mark = (id: string) => new Extension(id, false, DER_NULL);

  const root = await certify('CN=Stand-in Root', [isAuthority]);
  const intermediate = await certify(
    'CN=Stand-in Intermediate',
    [isAuthority, mark(INTERMEDIATE_MARK)],
    root,
  );
  const leaf = await certify(
    'CN=Stand-in Receipt Signer',
    [mark(RECEIPT_SIGNER_MARK)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootCertificate: root.certificate,
    sign: (payload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
