id: terminal
kind: term
topic: Modules
name: terminal
summary: A window on a computer where you type commands, such as the one that runs a script.
example:
  code: |
    # Saved as hello.py, this runs with:
    # python3 hello.py
    print("Hello")
  expectedOutput: |
    Hello
mistake: Its commands are not Python. If you see `>>>`, type `exit()` first.
relatedIds: [shell, sys-argv, virtual-environment]
stepId: moving-to-a-computer/the-terminal
aliases: [command prompt, PowerShell, bash, run a py file]
