import { Buffer } from 'node:buffer'
import { X509Certificate } from 'node:crypto'

import { AsnConvert } from '@peculiar/asn1-schema'
import { Certificate } from '@peculiar/asn1-x509'
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose'
import { z } from 'zod'

// Apple's root also vouches for developers' own certificates. Only these marks single out the App Store's.
const RECEIPT_SIGNER_MARK = '1.2.840.113635.100.6.11.1'
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1'

const certificateSchema = z.string().transform(der => new X509Certificate(Buffer.from(der, 'base64')))
const chainSchema = z.tuple([certificateSchema, certificateSchema, z.string()])

function hasMark(certificate: X509Certificate, mark: string): boolean {
  return (
    AsnConvert.parse(certificate.raw, Certificate).tbsCertificate.extensions?.some(({ extnID }) => extnID === mark) ??
    false
  )
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey)
}

/** The payload of something that the App Store signed; throws otherwise. The root that the JWS carries is ignored. */
export async function readAppleSigned(jws: string, root: X509Certificate): Promise<unknown> {
  const [leaf, intermediate] = chainSchema.parse(decodeProtectedHeader(jws).x5c)
  const payload = decodeJwt(jws)
  const signedAt = new Date(z.number().parse(payload.signedDate))
  const isTrusted =
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasMark(intermediate, INTERMEDIATE_MARK) &&
    hasMark(leaf, RECEIPT_SIGNER_MARK) &&
    [leaf, intermediate, root].every(
      ({ validFromDate, validToDate }) => validFromDate <= signedAt && signedAt <= validToDate,
    )
  if (!isTrusted) throw new Error("The certificates are not the App Store's")
  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] })
  return payload
}
