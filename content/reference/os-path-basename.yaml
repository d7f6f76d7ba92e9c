id: os-path-basename
kind: function
topic: Files
name: basename
owner: os.path
signature: os.path.basename(path)
summary: Gives the last part of a path.
parameters:
  path: The path to take apart.
example:
  code: |
    from os.path import basename
    print(basename("trips/rome.txt"))
  expectedOutput: rome.txt
relatedIds: [os-path-dirname, pathlib-path-name]
aliases: [last part of a path]
