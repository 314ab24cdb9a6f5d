"""A self-signed certificate for the development FTP server."""

from datetime import UTC, datetime, timedelta
from ipaddress import ip_address
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from dev.keys import encode_private_key, generate_rsa_key, write_once


def describe_host(host: str) -> x509.GeneralName:
    try:
        return x509.IPAddress(ip_address(host))
    except ValueError:
        return x509.DNSName(host)


def create_ftp_certificate(host: str, directory: Path) -> tuple[Path, Path]:
    """Return the paths of the certificate and its key, which are created once for each host."""
    certificate_path = directory / f"{host}.crt"
    key_path = directory / f"{host}.key"
    if not certificate_path.exists():
        key = generate_rsa_key()
        name = x509.Name.from_rfc4514_string(f"CN={host}")
        now = datetime.now(UTC)
        certificate = (
            x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
            .not_valid_before(now - timedelta(days=1))
            .not_valid_after(now + timedelta(days=3650))
            .add_extension(x509.SubjectAlternativeName([describe_host(host)]), critical=False)
            .sign(key, SHA256())
        )
        key_path.unlink(missing_ok=True)
        write_once(key_path, encode_private_key(key))
        write_once(certificate_path, certificate.public_bytes(Encoding.PEM).decode())
    return certificate_path, key_path
