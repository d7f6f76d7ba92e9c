id: zipfile-zip-file
kind: class
topic: Files
name: ZipFile
owner: zipfile
signature: ZipFile(file, mode="r", compression=ZIP_STORED)
summary: Opens a zip archive.
parameters:
  file: The archive's name or path.
  mode="r": '`"r"` reads, `"w"` starts afresh and `"a"` adds members.'
  compression=ZIP_STORED: Give `ZIP_DEFLATED` to make the members smaller.
example:
  code: |
    from zipfile import ZipFile
    with ZipFile("a.zip", "w") as box:
        box.writestr("hi.txt", "Hello")
    with ZipFile("a.zip") as box:
        print(box.namelist())
  expectedOutput: '[''hi.txt'']'
mistake: An archive is incomplete until it is closed, so use `with`.
relatedIds: [zipfile-zip-file-write, zipfile-zip-file-read, zipfile-zip-file-namelist, zipfile-zip-file-extractall, zipfile-zip-deflated]
stepId: zip-archives/make-an-archive
aliases: [open an archive, create an archive]
