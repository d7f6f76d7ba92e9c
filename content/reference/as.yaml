id: as
kind: keyword
topic: Modules
name: as
signature: import module as name
summary: Gives a name to an import, an open file or a caught exception.
example:
  code: |
    import statistics as stats
    print(stats.median([3, 9, 4]))
  expectedOutput: '4'
relatedIds: [import, with, except]
stepId: import/from-and-as
aliases: [import alias, rename a module, short name, import as]
concepts: ['syntax:import-alias']
