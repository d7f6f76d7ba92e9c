id: module
kind: term
topic: Modules
name: module
summary: A file of Python code that other programs can import.
example:
  code: |
    # kitchen.py says: CUP_ML = 250
    import kitchen
    print(kitchen.CUP_ML)
  inputFiles:
    kitchen.py: |
      CUP_ML = 250
  expectedOutput: '250'
mistake: 'Leave off the `.py`: write `import kitchen`.'
relatedIds: [import, name, package]
stepId: own-module/any-file-is-a-module
aliases: [library, standard library, import my own file, split code into files, script]
