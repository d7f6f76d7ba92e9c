id: f-string
kind: syntax
topic: Strings
name: f-string
signature: f"text {value}"
summary: Text with gaps in curly brackets that Python fills with values.
example:
  code: |
    name = "Ana"
    nights = 3
    print(f"{name} pays {nights * 80}")
  expectedOutput: Ana pays 240
mistake: Without the `f`, the curly brackets are printed as they are.
relatedIds: [format-spec, f-string-conversion, str-format]
stepId: f-strings/fill-the-gaps
aliases: [fstring, template literal, string interpolation, put a variable in a string, formatted string, sprintf, curly brackets in text]
concepts: ['syntax:f-string']
