id: data-structures
order: 3
title: Data Structures
topics: Lists, dictionaries, sets
summary: Keep many values together and find them again.
modules:
  - id: lists
    title: Lists
    lessons:
      - lists
      - changing-a-list
      - looping-with-enumerate
      - slicing-lists
      - split-and-join
      - searching-and-summing
      - sorting
      - aliases-and-copies
  - id: tuples
    title: Tuples
    lessons:
      - tuples
      - unpacking
      - zip
  - id: dictionaries
    title: Dictionaries
    lessons:
      - dictionaries
      - missing-keys
      - looping-over-items
      - counting-things
      - nested-data
  - id: sets
    title: Sets
    lessons:
      - sets
      - set-operations
      - choosing-a-structure
  - id: comprehensions
    title: Comprehensions
    lessons:
      - list-comprehensions
      - filtering
      - dict-and-set-comprehensions
      - any-and-all
      - grids
      - args-and-kwargs
      - data-structures-checkpoint
  - id: faster-programs
    title: Faster programs
    lessons:
      - how-work-grows
      - binary-search
      - two-pointers
      - memoisation
      - dynamic-programming
  - id: stacks-to-graphs
    title: From stacks to graphs
    lessons:
      - stacks
      - queues
      - heaps
      - graphs
      - searching-a-graph
  - id: more-tools
    title: More tools
    lessons:
      - map-and-filter
      - itertools
      - character-codes
      - number-bases
  - id: data-structures-finale
    title: A program of your own
    lessons:
      - time-tracker-program
