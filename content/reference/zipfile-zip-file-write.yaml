id: zipfile-zip-file-write
kind: method
topic: Files
name: write
owner: zipfile.ZipFile
signature: archive.write(path, arcname=None)
summary: Adds an existing file to an archive.
parameters:
  path: The file to add.
  arcname=None: Its name inside the archive. Leave it out to keep the whole path.
example:
  code: |
    from zipfile import ZipFile
    with ZipFile("a.zip", "w") as box:
        box.write("note.txt", "cat.txt")
        print(box.namelist())
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: '[''cat.txt'']'
relatedIds: [zipfile-zip-file-writestr, zipfile-zip-file]
stepId: zip-archives/make-an-archive
aliases: [add to an archive]
