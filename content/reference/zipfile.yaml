id: zipfile
kind: module
topic: Files
name: zipfile
signature: import zipfile
summary: Reads and writes zip archives.
example:
  code: |
    from zipfile import ZipFile
    with ZipFile("a.zip", "w") as box:
        box.writestr("hi.txt", "Hello")
        print(box.namelist())
  expectedOutput: '[''hi.txt'']'
relatedIds: [zipfile-zip-file, shutil-make-archive]
stepId: zip-archives/make-an-archive
aliases: [compressed folder, archive]
