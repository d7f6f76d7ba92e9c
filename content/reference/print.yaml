id: print
kind: builtin
topic: Input and output
name: print
signature: print(*values, sep=" ", end="\n", file=None)
summary: Shows values as a line of output.
parameters:
  '*values': What to show, with commas between.
  sep=" ": What goes between the values.
  end="\n": What follows the last value. Use `""` to stay on the line.
  file=None: An open file to write to instead of the screen.
example:
  code: |
    print("Total:", 12)
    print(9, 30, sep=":")
    print("Wait", end="...")
    print("done")
  expectedOutput: |
    Total: 12
    9:30
    Wait...done
mistake: 'Text needs quotes: `print("Hello")`, not `print(Hello)`.'
relatedIds: [input, f-string, return]
stepId: first-program/parts-of-print
aliases: [console.log, System.out.println, printf, echo, puts, show, display, output, hello world, print without a newline, same line]
