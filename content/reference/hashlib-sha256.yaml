id: hashlib-sha256
kind: function
topic: Data formats
name: sha256
owner: hashlib
signature: hashlib.sha256(data)
summary: Fingerprints data. Read the result as text with `hexdigest()`, or as bytes with `digest()`.
parameters:
  data: The bytes to fingerprint.
example:
  code: |
    from hashlib import sha256
    for word in ["tea", "Tea"]:
        result = sha256(word.encode())
        print(result.hexdigest()[:12])
  expectedOutput: |
    a9f74d1ec36e
    017979e82990
mistake: It needs bytes, so `encode()` text first.
relatedIds: [hashlib, str-encode]
aliases: [SHA-256, digest, hexdigest, hash a string, find duplicate files]
