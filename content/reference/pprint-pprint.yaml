id: pprint-pprint
kind: function
topic: Input and output
name: pprint
owner: pprint
signature: pprint(value, width=80, sort_dicts=True)
summary: Prints nested data, over several lines if it is too wide for one.
parameters:
  value: The data to show.
  width=80: The line length to aim for. Give it by name.
  sort_dicts=True: '`False` keeps dictionary keys in their own order.'
example:
  code: |
    from pprint import pprint
    rota = {"Mon": ["Ana", "Ben"],
            "Tue": ["Cy"]}
    pprint(rota, width=30)
  expectedOutput: |
    {'Mon': ['Ana', 'Ben'],
     'Tue': ['Cy']}
relatedIds: [print, json-dumps]
aliases: [pretty print, print a dictionary nicely, console.dir]
