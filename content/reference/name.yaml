id: name
kind: builtin
topic: Modules
name: __name__
summary: The module's name, or `"__main__"` in the file that you ran.
example:
  code: |
    def main():
        print("Run, not imported")

    if __name__ == "__main__":
        main()
  expectedOutput: Run, not imported
mistake: Both `__name__` and `"__main__"` have two underscores on each side.
relatedIds: [import, module]
stepId: own-module/main-guard
aliases: [__main__, main guard, if name equals main, entry point, public static void main, run as a script]
