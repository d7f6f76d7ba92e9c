id: basics
order: 1
title: Python Basics
topics: Values, variables, strings, input
summary: Write your first programs with text, numbers and questions.
modules:
  - id: first-programs
    title: First programs
    lessons:
      - first-program
      - printing-several-things
      - numbers-and-arithmetic
      - comments
      - reading-an-error
  - id: variables-and-input
    title: Variables and input
    lessons:
      - variables
      - changing-a-variable
      - naming-things
      - asking-with-input
      - types-of-values
  - id: numbers
    title: Numbers
    lessons:
      - converting-types
      - floats-and-rounding
      - division-and-remainders
      - powers-and-precedence
      - min-max-abs
  - id: strings
    title: Strings
    lessons:
      - joining-and-repeating
      - f-strings
      - length-and-indexing
      - slicing-strings
      - cleaning-up-text
      - finding-and-replacing
  - id: output
    title: Output
    lessons:
      - quotes-and-escapes
      - formatting-numbers
      - basics-checkpoint
  - id: basics-finale
    title: A program of your own
    lessons:
      - planning-ahead
      - basics-program
