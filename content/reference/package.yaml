id: package
kind: term
topic: Modules
name: package
summary: A bundle of modules. On a computer, `pip` installs other people's.
example:
  code: |
    # urllib is a package of modules
    from urllib import parse
    print(parse.quote("green tea"))
  expectedOutput: green%20tea
mistake: This app has the standard library only, so packages such as `pandas` cannot be imported here.
relatedIds: [module, import, init-file, virtual-environment]
stepId: moving-to-a-computer/packages
aliases: [pip install, npm, PyPI, third party library, numpy, pandas]
