id: os-path-join
kind: function
topic: Files
name: join
owner: os.path
signature: os.path.join(*parts)
summary: Joins the pieces of a path with the system's separator.
parameters:
  '*parts': The pieces, in order.
example:
  code: |
    from os.path import join
    print(join("trips", "rome.txt"))
  expectedOutput: trips/rome.txt
relatedIds: [pathlib-path, os-path-dirname]
aliases: [build a path, combine folder and file name]
