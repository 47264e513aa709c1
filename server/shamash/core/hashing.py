import hmac
from typing import Literal

from shamash.core.settings import get_settings


def compute_keyed_hash(purpose: Literal["email", "email-code", "rate-limit"], value: str) -> str:
    """Return the HMAC-SHA-256 of `value`. Hashes for different purposes cannot be correlated."""
    secret = get_settings().hash_secret.get_secret_value()
    return hmac.new(secret.encode(), f"{purpose}:{value}".encode(), "sha256").hexdigest()
