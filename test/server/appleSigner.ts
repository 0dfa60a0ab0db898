import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { SignJWT } from 'jose';

const CHAIN = [
  { name: 'root', extensions: 'basicConstraints=CA:true' },
  { name: 'intermediate', issuer: 'root', extensions: 'basicConstraints=CA:true\n1.2.840.113635.100.6.2.1=ASN1:NULL' },
  { name: 'leaf', issuer: 'intermediate', extensions: '1.2.840.113635.100.6.11.1=ASN1:NULL' },
];

/** Generates a certificate chain with the App Store's extensions, and signs payloads with its leaf. */
export function createAppleSigner() {
  const directory = mkdtempSync(join(tmpdir(), 'chopwax-certificates-'));
  const runOpenssl = (command) => execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });
  try {
    const certificates = CHAIN.map(({ name, issuer, extensions }) => {
      const signer = issuer ? `-CA ${issuer}.pem -CAkey ${issuer}.key -set_serial 2` : `-signkey ${name}.key`;
      writeFileSync(join(directory, 'extensions'), extensions);
      runOpenssl(`ecparam -genkey -name prime256v1 -noout -out ${name}.key`);
      runOpenssl(`req -new -key ${name}.key -subj /CN=${name} -out request`);
      runOpenssl(`x509 -req -in request -days 2 -extfile extensions ${signer} -out ${name}.pem`);
      return new X509Certificate(readFileSync(join(directory, `${name}.pem`))).raw;
    });
    const key = createPrivateKey(readFileSync(join(directory, 'leaf.key')));
    const x5c = certificates.map((certificate) => certificate.toString('base64')).reverse();
    return {
      rootCertificate: certificates[0],
      signPayload: (payload) => new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(key),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
