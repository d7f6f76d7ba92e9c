id: zipfile-zip-deflated
kind: attribute
topic: Files
name: ZIP_DEFLATED
owner: zipfile
signature: zipfile.ZIP_DEFLATED
summary: Asks `ZipFile` to compress its members.
example:
  code: |
    import os, zipfile
    with zipfile.ZipFile(
        "a.zip", "w", zipfile.ZIP_DEFLATED
    ) as box:
        box.writestr("z.txt", "z" * 9000)
    print(os.path.getsize("a.zip") < 200)
  expectedOutput: 'True'
relatedIds: [zipfile-zip-file]
stepId: zip-archives/compress
aliases: [compress files, compression]
