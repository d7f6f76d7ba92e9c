id: difflib-unified-diff
kind: function
topic: Strings
name: unified_diff
owner: difflib
signature: difflib.unified_diff(old, new, lineterm="\n")
summary: Gives the lines of a diff between two versions, after three heading lines.
parameters:
  old: A list of the old lines.
  new: A list of the new lines.
  lineterm="\n": Give `lineterm=""` when your lines have no newlines.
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
