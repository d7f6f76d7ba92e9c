id: os-getcwd
kind: function
topic: Files
name: getcwd
owner: os
signature: os.getcwd()
summary: Gives the working directory, where plain file names are looked for.
example:
  code: |
    import os
    here = os.getcwd()
    print(os.path.isdir(here))
  expectedOutput: 'True'
relatedIds: [os-listdir, os-path-abspath]
aliases: [current folder, working directory, pwd, cwd]
