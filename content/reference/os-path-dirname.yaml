id: os-path-dirname
kind: function
topic: Files
name: dirname
owner: os.path
signature: os.path.dirname(path)
summary: Gives a path without its last part.
parameters:
  path: The path to take apart.
example:
  code: |
    from os.path import dirname
    print(dirname("trips/rome.txt"))
  expectedOutput: trips
relatedIds: [os-path-basename, pathlib-path-parent]
aliases: [folder of a file]
