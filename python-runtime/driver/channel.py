"""Exchanges JSON with the worker."""

import json
import os
from typing import Any

REQUEST_PATH = "/tmp/request.json"
# A high number, so that a program's first file gets descriptor 3 as it does on a computer.
CHANNEL_DESCRIPTOR = 255

_encode_json = json.JSONEncoder(separators=(",", ":")).encode


def open_channel() -> None:
    descriptor = os.open("/dev/driver", os.O_WRONLY)
    os.dup2(descriptor, CHANNEL_DESCRIPTOR)
    os.close(descriptor)


def read_request() -> dict[str, Any]:
    with open(REQUEST_PATH, encoding="utf-8") as request_file:
        request = json.load(request_file)
    os.remove(REQUEST_PATH)
    return request


def send_message(message_type: str, **fields: object) -> None:
    os.write(CHANNEL_DESCRIPTOR, _encode_json({"type": message_type, **fields}).encode())
