"""Encrypts the text of habits and tasks at rest with the server's key."""

import os

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

FORMAT_VERSION = b"\x01"
NONCE_LENGTH = 12
HEADER_LENGTH = len(FORMAT_VERSION) + NONCE_LENGTH


class FieldCipher:
    """AES-256-GCM. A stored value is the format version, the nonce, the ciphertext and the tag."""

    def __init__(self, secret: str) -> None:
        key = HKDF(SHA256(), length=32, salt=None, info=b"pebblestep record fields").derive(secret.encode())
        self._aes = AESGCM(key)

    def encrypt_value(self, plaintext: bytes, associated_data: bytes) -> bytes:
        nonce = os.urandom(NONCE_LENGTH)
        return FORMAT_VERSION + nonce + self._aes.encrypt(nonce, plaintext, associated_data)

    def decrypt_value(self, stored_value: bytes, associated_data: bytes) -> bytes:
        nonce = stored_value[len(FORMAT_VERSION) : HEADER_LENGTH]
        return self._aes.decrypt(nonce, stored_value[HEADER_LENGTH:], associated_data)
