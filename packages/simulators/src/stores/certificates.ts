import { Buffer } from 'node:buffer'
import type { KeyObject } from 'node:crypto'
import { generateKeyPairSync, sign } from 'node:crypto'

import { AsnConvert, OctetString } from '@peculiar/asn1-schema'
import * as x509 from '@peculiar/asn1-x509'
import { SignJWT } from 'jose'

const ECDSA_WITH_SHA256 = new x509.AlgorithmIdentifier({ algorithm: '1.2.840.10045.4.3.2' })
const COMMON_NAME = '2.5.4.3'
const ASN1_NULL = new Uint8Array([5, 0])

export interface Authority {
  name: x509.Name
  key: KeyObject
  /** Its certificate and those above it, as base64 DER. */
  chain: string[]
}

interface CertificateRequest {
  commonName: string
  issuer?: Authority
  isAuthority: boolean
  /** The id of an extension that says what the certificate is for. */
  mark?: string
  validUntil?: Date
}

function certify({
  commonName,
  issuer,
  isAuthority,
  mark,
  validUntil = new Date('2049-01-01'),
}: CertificateRequest): Authority {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const name = new x509.Name([
    new x509.RelativeDistinguishedName([
      new x509.AttributeTypeAndValue({ type: COMMON_NAME, value: new x509.AttributeValue({ utf8String: commonName }) }),
    ]),
  ])
  const constraints = AsnConvert.serialize(new x509.BasicConstraints({ cA: isAuthority }))
  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    serialNumber: new Uint8Array([1]).buffer,
    signature: ECDSA_WITH_SHA256,
    issuer: issuer?.name ?? name,
    subject: name,
    validity: new x509.Validity({ notBefore: new Date('2020-01-01'), notAfter: validUntil }),
    subjectPublicKeyInfo: AsnConvert.parse(
      publicKey.export({ type: 'spki', format: 'der' }),
      x509.SubjectPublicKeyInfo,
    ),
    extensions: new x509.Extensions([
      new x509.Extension({
        extnID: x509.id_ce_basicConstraints,
        critical: true,
        extnValue: new OctetString(constraints),
      }),
      ...(mark ? [new x509.Extension({ extnID: mark, extnValue: new OctetString(ASN1_NULL) })] : []),
    ]),
  })
  const signature = sign('sha256', Buffer.from(AsnConvert.serialize(tbsCertificate)), issuer?.key ?? privateKey)
  const certificate = new x509.Certificate({
    tbsCertificate,
    signatureAlgorithm: ECDSA_WITH_SHA256,
    signatureValue: new Uint8Array(signature).buffer,
  })
  return {
    name,
    key: privateKey,
    chain: [Buffer.from(AsnConvert.serialize(certificate)).toString('base64'), ...(issuer?.chain ?? [])],
  }
}

export function createRoot(): Authority {
  return certify({ commonName: 'Simulated Root', isAuthority: true })
}

/** Overrides that spoil one of the two certificates, to see the receipt refused. */
export type SignerFlaws = Partial<Record<'intermediate' | 'leaf', Partial<CertificateRequest>>>

export function createReceiptSigner(root: Authority, flaws: SignerFlaws = {}): Authority {
  const intermediate = certify({
    commonName: 'Simulated Intermediate',
    issuer: root,
    isAuthority: true,
    mark: '1.2.840.113635.100.6.2.1',
    ...flaws.intermediate,
  })
  return certify({
    commonName: 'Simulated Receipt Signing',
    issuer: intermediate,
    isAuthority: false,
    mark: '1.2.840.113635.100.6.11.1',
    ...flaws.leaf,
  })
}

export function signAs({ key, chain }: Authority, payload: Record<string, unknown>): Promise<string> {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c: chain }).sign(key)
}
