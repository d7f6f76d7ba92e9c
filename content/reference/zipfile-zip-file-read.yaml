id: zipfile-zip-file-read
kind: method
topic: Files
name: read
owner: zipfile.ZipFile
signature: archive.read(name)
summary: Returns one member of an archive, as bytes.
parameters:
  name: The member's name.
example:
  code: |
    from zipfile import ZipFile
    with ZipFile("a.zip", "w") as box:
        box.writestr("hi.txt", "Hello")
        data = box.read("hi.txt")
    print(data.decode())
  expectedOutput: Hello
mistake: The result is bytes. Call `decode()` to get text.
relatedIds: [bytes-decode, zipfile-zip-file-extractall]
stepId: zip-archives/read-an-archive
aliases: [read without unpacking]
