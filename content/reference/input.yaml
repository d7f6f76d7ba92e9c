id: input
kind: builtin
topic: Input and output
name: input
signature: input(prompt)
summary: Asks a question and returns what the user types.
parameters:
  prompt: The question to show. Optional.
example:
  code: |
    name = input("Name: ")
    print("Hello,", name)
  stdin: Ana
  expectedOutput: |
    Name: Ana
    Hello, Ana
mistake: 'The answer is always text. For a number, write `int(input("Age: "))`.'
relatedIds: [int, float, print]
stepId: asking-with-input/ask-a-question
aliases: [ask the user, user input, read from keyboard, prompt, scanf, Scanner, nextLine, InputBox, cin, ask a question]
