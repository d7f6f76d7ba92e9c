id: shell
kind: term
topic: Input and output
name: shell
summary: A `>>>` prompt that runs each line at once and shows its value.
example:
  code: |
    # In the shell, leave out print()
    print(17 // 5)
  expectedOutput: '3'
mistake: A program shows only what it prints. A value alone on a line appears only in the shell.
relatedIds: [help, dir, repr]
stepId: asking-for-help/the-shell
aliases: [REPL, interactive prompt, interpreter]
