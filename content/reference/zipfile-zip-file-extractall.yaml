id: zipfile-zip-file-extractall
kind: method
topic: Files
name: extractall
owner: zipfile.ZipFile
signature: archive.extractall(path)
summary: Unpacks every member of an archive.
parameters:
  path: The directory to unpack into. It is made if need be.
example:
  code: |
    import os
    from zipfile import ZipFile
    with ZipFile("a.zip", "w") as box:
        box.writestr("hi.txt", "Hello")
        box.extractall("out")
    print(os.listdir("out"))
  expectedOutput: '[''hi.txt'']'
mistake: It replaces files of the same names without asking.
relatedIds: [zipfile-zip-file-read, zipfile-zip-file]
stepId: zip-archives/read-an-archive
aliases: [unzip, extract, decompress]
