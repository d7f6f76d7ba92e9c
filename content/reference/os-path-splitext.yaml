id: os-path-splitext
kind: function
topic: Files
name: splitext
owner: os.path
signature: os.path.splitext(path)
summary: Splits a path in two, just before its extension.
parameters:
  path: The path to take apart.
example:
  code: |
    from os.path import splitext
    print(splitext("rome.txt"))
  expectedOutput: ('rome', '.txt')
relatedIds: [pathlib-path-suffix, os-path-basename]
aliases: [split off the extension]
