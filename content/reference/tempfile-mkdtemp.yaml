id: tempfile-mkdtemp
kind: function
topic: Files
name: mkdtemp
owner: tempfile
signature: tempfile.mkdtemp(suffix=None, prefix=None, dir=None)
summary: Makes a new directory with an unused name, and returns its path.
parameters:
  suffix=None: How its name should end.
  prefix=None: How its name should start.
  dir=None: The directory to make it in.
example:
  code: |
    import os, tempfile
    path = tempfile.mkdtemp(dir=".")
    print(os.listdir(path))
    os.rmdir(path)
  expectedOutput: '[]'
mistake: It is not removed for you.
relatedIds: [tempfile, pathlib-path-rmdir]
aliases: [temporary folder, temporary directory]
