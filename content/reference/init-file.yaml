id: init-file
kind: term
topic: Modules
name: __init__.py
summary: The file that runs when its package is first imported.
example:
  code: |
    import farm
    print(farm.EGGS)
  inputFiles:
    farm/__init__.py: from .hens import EGGS
    farm/hens.py: EGGS = 6
  expectedOutput: '6'
mistake: A relative import, with a leading dot, fails in the script that you run.
relatedIds: [package, module, from]
stepId: packages/init-file
aliases: [make a package, relative import]
