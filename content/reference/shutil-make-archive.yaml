id: shutil-make-archive
kind: function
topic: Files
name: make_archive
owner: shutil
signature: shutil.make_archive(name, format, directory)
summary: Packs a whole directory into an archive.
parameters:
  name: The archive's name, without its extension.
  format: Usually `"zip"`.
  directory: The directory whose contents are packed.
example:
  code: |
    import os
    from shutil import make_archive
    make_archive("all", "zip", "trips")
    print(os.path.exists("all.zip"))
  inputFiles:
    trips/rome.txt: May
  expectedOutput: 'True'
relatedIds: [zipfile-zip-file, shutil]
stepId: zip-archives/compress
aliases: [zip a folder]
