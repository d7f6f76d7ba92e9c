id: hashlib
kind: module
topic: Data formats
name: hashlib
signature: import hashlib
summary: Makes a short fingerprint, called a hash, of any data.
example:
  code: |
    import hashlib
    result = hashlib.sha256(b"tea")
    print(result.hexdigest()[:12])
  expectedOutput: a9f74d1ec36e
relatedIds: [hashlib-sha256, secrets]
aliases: [hashing, checksum, md5, fingerprint]
