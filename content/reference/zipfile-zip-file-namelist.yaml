id: zipfile-zip-file-namelist
kind: method
topic: Files
name: namelist
owner: zipfile.ZipFile
signature: archive.namelist()
summary: Lists the names of an archive's members.
example:
  code: |
    from zipfile import ZipFile
    with ZipFile("a.zip", "w") as box:
        box.writestr("hi.txt", "Hello")
        box.writestr("old/b.txt", "Bye")
        print(box.namelist())
  expectedOutput: '[''hi.txt'', ''old/b.txt'']'
relatedIds: [zipfile-zip-file-read, zipfile-zip-file]
stepId: zip-archives/make-an-archive
aliases: [contents of an archive]
