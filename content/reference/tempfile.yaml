id: tempfile
kind: module
topic: Files
name: tempfile
signature: import tempfile
summary: Makes temporary files and directories with unused names.
example:
  code: |
    from tempfile import TemporaryFile
    with TemporaryFile("w+") as file:
        file.write("draft")
        file.seek(0)
        print(file.read())
  expectedOutput: draft
relatedIds: [tempfile-mkdtemp, io-string-io]
aliases: [temporary file, scratch file, tmp]
