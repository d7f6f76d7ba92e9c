id: staticmethod
kind: builtin
topic: Classes
name: staticmethod
signature: '@staticmethod'
summary: Makes a method that needs neither `self` nor `cls`.
example:
  code: |
    class Alarm:
        @staticmethod
        def is_valid(hour):
            return 0 <= hour < 24

    print(Alarm.is_valid(25))
  expectedOutput: 'False'
relatedIds: [classmethod, decorator]
stepId: class-and-static-methods/static-method
aliases: [static method, static, method without self, utility method]
