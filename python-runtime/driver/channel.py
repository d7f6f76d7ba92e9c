"""Sends JSON messages to the worker."""

import json
import os

# A high number, so that a program's first file gets descriptor 3 as it does on a computer.
CHANNEL_DESCRIPTOR = 255

# Bound at import, so that a program that patches these modules does not break the channel.
_write_bytes = os.write
_encode_json = json.JSONEncoder(check_circular=False, separators=(",", ":")).encode


def open_channel() -> None:
    descriptor = os.open("/dev/driver", os.O_WRONLY)
    os.dup2(descriptor, CHANNEL_DESCRIPTOR)
    os.close(descriptor)


def send_message(message_type: str, **fields: object) -> None:
    _write_bytes(CHANNEL_DESCRIPTOR, _encode_json({"type": message_type, **fields}).encode())
