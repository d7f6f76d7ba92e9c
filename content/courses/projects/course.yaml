id: projects
order: 6
title: Real Projects
topics: Whole programs, step by step
summary: Build complete programs for fun and for work, then plan your own.
modules:
  - id: guessing-game
    title: Guessing game
    lessons:
      - guessing-game-one-guess
      - guessing-game-loop
      - guessing-game-rounds
  - id: word-game
    title: Word game
    lessons:
      - word-game-clues
      - word-game-turns
      - word-game-finish
  - id: tic-tac-toe
    title: Tic-tac-toe
    lessons:
      - tic-tac-toe-board
      - tic-tac-toe-winner
      - tic-tac-toe-match
  - id: adventure
    title: Text adventure
    lessons:
      - adventure-rooms
      - adventure-items
      - adventure-quest
  - id: expense-report
    title: Expense report
    lessons:
      - expense-report-loading
      - expense-report-totals
      - expense-report-layout
  - id: file-organiser
    title: File organiser
    lessons:
      - file-organiser-sorting
      - file-organiser-planning
      - file-organiser-moving
  - id: log-analyser
    title: Log analyser
    lessons:
      - log-analyser-parsing
      - log-analyser-counting
      - log-analyser-report
  - id: contact-book
    title: Contact book
    lessons:
      - contact-book-records
      - contact-book-saving
      - contact-book-commands
  - id: library-loans
    title: Library loans
    lessons:
      - library-loans-classes
      - library-loans-rules
      - library-loans-tests
  - id: inventory
    title: Inventory in SQLite
    lessons:
      - inventory-tables
      - inventory-queries
      - inventory-commands
  - id: travel-poster
    title: Travel poster
    lessons:
      - travel-poster-sky
      - travel-poster-hills
      - travel-poster-finish
  - id: own-project
    title: A project of your own
    lessons:
      - idea-to-requirements
      - projects-program
