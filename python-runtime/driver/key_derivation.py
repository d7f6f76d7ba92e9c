"""`hashlib.pbkdf2_hmac` (RFC 8018), which CPython takes from OpenSSL. This build has no OpenSSL."""


def pbkdf2_hmac(
    hash_name: str, password: bytes, salt: bytes, iterations: int, dklen: int | None = None
) -> bytes:
    # Not at the top, because hmac imports hashlib, which imports this module.
    import hmac

    if iterations < 1:
        raise ValueError("iteration value must be greater than 0.")
    keyed_hash = hmac.new(password, digestmod=hash_name)
    key_length = keyed_hash.digest_size if dklen is None else dklen
    if key_length < 1:
        raise ValueError("key length must be greater than 0.")

    key = b""
    while len(key) < key_length:
        block_number = len(key) // keyed_hash.digest_size + 1
        digest = salt + block_number.to_bytes(4)
        block = 0
        for _ in range(iterations):
            round_hash = keyed_hash.copy()
            round_hash.update(digest)
            digest = round_hash.digest()
            block ^= int.from_bytes(digest)
        key += block.to_bytes(keyed_hash.digest_size)
    return key[:key_length]
