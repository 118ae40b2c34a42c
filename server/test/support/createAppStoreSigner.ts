import {generateKeyPairSync, X509Certificate} from 'node:crypto';
import {SignJWT} from 'jose';
import {KJUR} from 'jsrsasign';

const CA_EXTENSION = {extname: 'basicConstraints', cA: true};
// Apple's library requires these marker extensions. Their value is an ASN.1 NULL.
const INTERMEDIATE_EXTENSION = {
  extname: '1.2.840.113635.100.6.2.1',
  extn: '0500',
};
const LEAF_EXTENSION = {extname: '1.2.840.113635.100.6.11.1', extn: '0500'};

/** Without an `issuer`, the certificate is self-signed. */
function issueCertificate(name, extensions, issuer?) {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const signer = issuer ?? {name, privateKey};
  const pem = new KJUR.asn1.x509.Certificate({
    serial: {int: 1},
    subject: {str: `/CN=${name}`},
    issuer: {str: `/CN=${signer.name}`},
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({type: 'spki', format: 'pem'}),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKey.export({type: 'pkcs8', format: 'pem'}),
  }).getPEM();
  return {name, privateKey, der: new X509Certificate(pem).raw};
}

/** Generates a certificate chain with the structure of the App Store's. */
export function createAppStoreSigner() {
  const root = issueCertificate('Test Root', [CA_EXTENSION]);
  const intermediate = issueCertificate(
    'Test Intermediate',
    [CA_EXTENSION, INTERMEDIATE_EXTENSION],
    root,
  );
  const leaf = issueCertificate('Test Leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({der}) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    signPayload: payload =>
      new SignJWT(payload)
        .setProtectedHeader({alg: 'ES256', x5c})
        .sign(leaf.privateKey),
  };
}
