id: property
kind: builtin
topic: Classes
name: property
signature: '@property'
summary: Lets a method be read like an attribute.
example:
  code: |
    class Tile:
        side = 3
        @property
        def area(self):
            return self.side ** 2

    print(Tile().area)
  expectedOutput: '9'
mistake: 'Read it without brackets: `tile.area`, not `tile.area()`.'
relatedIds: [property-setter, decorator, attribute]
stepId: properties/first-property
aliases: [getter, computed attribute, read-only attribute, accessor, calculated field]
