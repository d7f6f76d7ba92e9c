id: control-flow
order: 2
title: Control Flow & Functions
topics: Conditionals, loops, scope
summary: Make programs that decide, repeat and reuse their own steps.
modules:
  - id: conditionals
    title: Conditionals
    lessons:
      - comparisons
      - if-statements
      - else-and-elif
      - and-or-not
      - testing-text
      - truthy-values
  - id: loops
    title: Loops
    lessons:
      - for-and-range
      - looping-over-text
      - totals-and-counters
      - while-loops
      - break-and-continue
      - validating-input
      - nested-loops
      - random-numbers
  - id: functions
    title: Functions
    lessons:
      - defining-a-function
      - parameters
      - return-values
      - print-or-return
      - defaults-and-keywords
      - docstrings-and-type-hints
      - splitting-up-a-program
  - id: scope
    title: Scope
    lessons:
      - local-and-global
      - recursion
      - functions-as-values
      - tracking-down-a-bug
      - control-flow-checkpoint
  - id: finding-out
    title: Finding things out
    lessons:
      - asking-for-help
  - id: drawing
    title: Drawing
    lessons:
      - lines-and-turns
      - drawing-with-loops
      - drawing-with-functions
  - id: control-flow-finale
    title: A program of your own
    lessons:
      - control-flow-program
