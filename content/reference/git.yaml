id: git
kind: term
topic: Modules
name: Git
summary: A tool on a computer that keeps a project's history as commits.
example:
  code: |
    # git diff shows changes like this
    from difflib import unified_diff
    old = ["tea", "cake"]
    new = ["pie", "cake"]
    diff = list(unified_diff(old, new))
    print(diff[3:])
  expectedOutput: '[''-tea'', ''+pie'', '' cake'']'
mistake: Never commit a password. Deleting it later leaves it in the history.
relatedIds: [terminal, difflib-unified-diff]
stepId: version-control/commits
aliases: [version control, GitHub, repository, pull request, merge conflict]
