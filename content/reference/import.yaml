id: import
kind: keyword
topic: Modules
name: import
signature: import module
summary: Loads a module so that you can use its tools.
example:
  code: |
    import math
    print(math.sqrt(81))
  expectedOutput: '9.0'
mistake: 'Don''t give your own file a module''s name, such as `random.py`: Python may import yours instead.'
relatedIds: [from, as, module]
stepId: random-numbers/borrow-a-module
aliases: [require, include, '#include', using, load a library, use a module]
concepts: ['syntax:import']
