"""Password hashing."""

import unicodedata
from functools import cache

from passlib.context import CryptContext

from kkachi.config import Settings

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200


@cache
def get_crypt_context(rounds: int) -> CryptContext:
    # Plain bcrypt refuses more than 72 bytes, which is 25 Korean characters.
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


def hash_password(password: str, settings: Settings) -> str:
    return get_crypt_context(settings.password_hash_rounds).hash(unicodedata.normalize("NFC", password))


def verify_password(password: str, password_hash: str | None, settings: Settings) -> bool:
    """With `password_hash=None`, take as long as a real check, so timing does not reveal usernames."""
    context = get_crypt_context(settings.password_hash_rounds)
    return context.verify(unicodedata.normalize("NFC", password), password_hash)
