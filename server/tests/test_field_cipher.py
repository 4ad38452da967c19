import json
from pathlib import Path
from uuid import uuid4

import pytest
from cryptography.exceptions import InvalidTag

from pebblestep.sync.field_cipher import FieldCipher
from pebblestep.sync.registry import decode_row

# Databases hold values in this format. Add a fixture for a new format; never regenerate this one.
FIXTURE = json.loads((Path(__file__).parent / "fixtures" / "encrypted_fields_v1.json").read_bytes())


def decode_fixture(**overrides):
    fixture = FIXTURE | overrides
    row = {"id": fixture["id"], "encrypted_fields": bytes.fromhex(fixture["encryptedFieldsHex"])}
    return decode_row(FieldCipher(fixture["secret"]), fixture["userId"], fixture["type"], row)


def test_version_1_value_decrypts():
    assert decode_fixture() == {"type": "task", "id": FIXTURE["id"], **FIXTURE["fields"]}


@pytest.mark.parametrize(
    "overrides",
    [{"secret": "another-secret"}, {"userId": uuid4()}, {"type": "habit"}, {"id": "another-task"}],
)
def test_value_is_bound_to_its_secret_user_type_and_id(overrides):
    with pytest.raises(InvalidTag):
        decode_fixture(**overrides)


def test_equal_plaintexts_give_different_values():
    cipher = FieldCipher(FIXTURE["secret"])

    assert cipher.encrypt_value(b"Short walk", b"") != cipher.encrypt_value(b"Short walk", b"")
