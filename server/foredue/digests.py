import hmac

from foredue.config import Settings


def compute_digest(settings: Settings, *parts: object) -> str:
    """Hash `parts` with the server's secret, so that a database dump cannot be brute-forced."""
    message = "\0".join(str(part) for part in parts).encode()
    return hmac.digest(settings.jwt_secret.get_secret_value().encode(), message, "sha256").hex()
