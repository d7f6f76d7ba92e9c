id: difflib-unified-diff
kind: function
topic: Strings
name: unified_diff
owner: difflib
signature: difflib.unified_diff(old, new)
summary: Gives the lines of a diff between two versions, after three heading lines.
parameters:
  old: A list of the old lines.
  new: A list of the new lines.
example:
  code: |
    from difflib import unified_diff
    old = ["tea", "cake"]
    new = ["pie", "cake"]
    diff = list(unified_diff(old, new))
    print(diff[3:])
  expectedOutput: '[''-tea'', ''+pie'', '' cake'']'
relatedIds: [difflib, git]
stepId: version-control/diffs
aliases: [compare two files, what changed]
