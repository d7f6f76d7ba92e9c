id: zipfile-zip-file-writestr
kind: method
topic: Files
name: writestr
owner: zipfile.ZipFile
signature: archive.writestr(name, data)
summary: Makes a member of an archive from a string or bytes.
parameters:
  name: The member's name.
  data: Its contents.
example:
  code: |
    from zipfile import ZipFile
    with ZipFile("a.zip", "w") as box:
        box.writestr("hi.txt", "Hello")
        print(box.namelist())
  expectedOutput: '[''hi.txt'']'
relatedIds: [zipfile-zip-file-write, zipfile-zip-file-read]
stepId: zip-archives/make-an-archive
aliases: [add text to an archive]
