id: property-setter
kind: method
topic: Classes
name: setter
owner: property
signature: '@name.setter'
summary: Marks the method that runs when a property is assigned to.
example:
  code: |
    class Radio:
        @property
        def volume(self):
            return 5
        @volume.setter
        def volume(self, level):
            print("Asked for", level)
    Radio().volume = 11
  expectedOutput: Asked for 11
mistake: Store the value under another name, such as `_volume`, or the setter calls itself again and again.
relatedIds: [property]
stepId: properties/setter
aliases: [set a property, validate an attribute, mutator, getters and setters]
