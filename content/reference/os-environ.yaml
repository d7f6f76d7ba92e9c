id: os-environ
kind: attribute
topic: Modules
name: environ
owner: os
signature: os.environ
summary: 'The environment variables: settings that the computer hands to a program.'
example:
  code: |
    import os
    print(os.environ.get("KEY", "unset"))
  expectedOutput: unset
mistake: Every value is a string, and a missing name in square brackets raises `KeyError`.
relatedIds: [os, dict-get]
stepId: web-apis/api-keys
aliases: [environment variable, getenv, API key, process.env]
