"""A certificate chain shaped like the App Store's, under a root that only development trusts."""

import json
from base64 import b64decode, b64encode
from datetime import UTC, datetime
from hashlib import sha256
from typing import Any

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding
from jose import jws
from pydantic import BaseModel

from dev.keys import encode_private_key, generate_ec_key

SIGNER_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
ASN1_NULL = b"\x05\x00"

type NamedKey = tuple[str, EllipticCurvePrivateKey]


def create_certificate(subject: NamedKey, issuer: NamedKey, *, is_ca: bool, oid: str | None) -> str:
    builder = x509.CertificateBuilder(
        subject_name=x509.Name.from_rfc4514_string(f"CN={subject[0]}"),
        issuer_name=x509.Name.from_rfc4514_string(f"CN={issuer[0]}"),
        public_key=subject[1].public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=datetime(2020, 1, 1, tzinfo=UTC),
        not_valid_after=datetime(2100, 1, 1, tzinfo=UTC),
    ).add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), ASN1_NULL)
        builder = builder.add_extension(marker, critical=False)
    return b64encode(builder.sign(issuer[1], SHA256()).public_bytes(Encoding.DER)).decode()


class AppStoreSigner(BaseModel):
    private_key: str
    # Base64 DER certificates: signer, intermediate, root.
    chain: list[str]

    @property
    def root_fingerprint(self) -> str:
        return sha256(b64decode(self.chain[-1])).hexdigest()

    def sign(self, payload: dict[str, Any]) -> str:
        data = json.dumps(payload).encode()
        return str(jws.sign(data, self.private_key, {"x5c": self.chain}, "ES256"))


def create_signer(
    signer_oid: str | None = SIGNER_OID, intermediate_oid: str | None = INTERMEDIATE_OID
) -> AppStoreSigner:
    root = ("Development root", generate_ec_key())
    intermediate = ("Development intermediate", generate_ec_key())
    signer = ("Development signer", generate_ec_key())
    return AppStoreSigner(
        private_key=encode_private_key(signer[1]),
        chain=[
            create_certificate(signer, intermediate, is_ca=False, oid=signer_oid),
            create_certificate(intermediate, root, is_ca=True, oid=intermediate_oid),
            create_certificate(root, root, is_ca=True, oid=None),
        ],
    )
