id: pathlib-path-suffix
kind: attribute
topic: Files
name: suffix
owner: pathlib.Path
signature: path.suffix
summary: A path's final extension, or `""` if it has none.
example:
  code: |
    from pathlib import Path
    print(Path("rome.txt").suffix)
    print(Path("old.tar.gz").suffix)
  expectedOutput: |
    .txt
    .gz
mistake: 'It includes the dot, and keeps any capitals: `".JPG"` is not `".jpg"`.'
relatedIds: [pathlib-path-stem, pathlib-path-with-suffix]
stepId: pathlib/parts-of-a-path
aliases: [file extension, file type, extname]
