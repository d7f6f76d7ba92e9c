id: virtual-environment
kind: term
topic: Modules
name: virtual environment
signature: python3 -m venv .venv
summary: On a computer, a private directory for one project's packages.
example:
  code: |
    # Is this Python inside one?
    import sys
    print(sys.prefix != sys.base_prefix)
  expectedOutput: |
    False
mistake: Activate it in each new terminal, or `pip` and Python will not use it.
relatedIds: [package, terminal]
stepId: moving-to-a-computer/packages
aliases: [venv, virtualenv, activate]
