id: same-customer-twice
title: Who is the same customer?
track: work
topic: Cleaning data
difficulty: hard
lessonIds: [unpacking, set-operations, filtering]
body: |
  Write `group_customers(records)`. Each record is
  `(number, email, phone)`, and the numbers are all different.

  Two records belong to one customer if they share an email or a phone, or
  are linked through other records that do. Compare emails ignoring
  capitals and outer spaces, and phones by their digits alone. A value
  that is then empty matches nothing.

  Return a list with one group of numbers for each customer. Any order
  will do.

  ```python
  [(1, "jo@a.test", ""),
   (2, "", "555 01"),
   (3, "JO@a.test", "55501"),
   (4, "", "")]
  ```

  Here record 3 links 1 and 2, giving `[[1, 2, 3], [4]]`.
starterCode: |
  def group_customers(records):
solution: |
  def get_keys(email, phone):
      digits = [
          c for c in phone if c.isdigit()
      ]
      email = email.strip().lower()
      return {email, "".join(digits)} - {""}

  def group_customers(records):
      groups = []
      for number, email, phone in records:
          numbers = [number]
          keys = get_keys(email, phone)
          unrelated = []
          for group in groups:
              old_numbers, old_keys = group
              if keys & old_keys:
                  numbers += old_numbers
                  keys = keys | old_keys
              else:
                  unrelated.append(group)
          groups = unrelated
          groups.append((numbers, keys))
      return [group[0] for group in groups]
incorrectSolutions:
  - |
    def get_keys(email, phone):
        digits = [
            c for c in phone if c.isdigit()
        ]
        email = email.strip().lower()
        return {email, "".join(digits)}

    def group_customers(records):
        groups = []
        for number, email, phone in records:
            numbers = [number]
            keys = get_keys(email, phone)
            unrelated = []
            for group in groups:
                old_numbers, old_keys = group
                if keys & old_keys:
                    numbers += old_numbers
                    keys = keys | old_keys
                else:
                    unrelated.append(group)
            groups = unrelated
            groups.append((numbers, keys))
        return [group[0] for group in groups]
  - |
    def get_keys(email, phone):
        digits = [
            c for c in phone if c.isdigit()
        ]
        email = email.strip().lower()
        return {email, "".join(digits)} - {""}

    def group_customers(records):
        groups = []
        for number, email, phone in records:
            numbers = [number]
            keys = get_keys(email, phone)
            unrelated = []
            for group in groups:
                old_numbers, old_keys = group
                if keys & old_keys:
                    numbers += old_numbers
                    keys = old_keys
                else:
                    unrelated.append(group)
            groups = unrelated
            groups.append((numbers, keys))
        return [group[0] for group in groups]
tests:
  - testCode: |
      groups = group_customers([
          (1, "jo@a.test", ""),
          (2, "", "555 01"),
          (3, "JO@a.test", "55501"),
          (4, "", ""),
      ])
      print(sorted(map(sorted, groups)))
    expectedStdout: '[[1, 2, 3], [4]]'
  - testCode: |
      groups = group_customers([
          (1, "", "n/a"),
          (2, " ", "n/a"),
      ])
      print(sorted(map(sorted, groups)))
    expectedStdout: '[[1], [2]]'
  - testCode: |
      groups = group_customers([])
      print(sorted(map(sorted, groups)))
    expectedStdout: '[]'
  - testCode: |
      groups = group_customers([
          (9, "a@b.test", "1"),
          (7, "c@b.test", "2"),
          (5, " a@b.test ", "3"),
          (3, "d@b.test", "(1)"),
      ])
      print(sorted(map(sorted, groups)))
    expectedStdout: '[[3, 5, 9], [7]]'
    hidden: true
  - testCode: |
      groups = group_customers([
          (1, "a@b.test", "1"),
          (2, "c@b.test", "2"),
          (3, "e@b.test", "3"),
          (4, "a@b.test", "2"),
          (5, "e@b.test", "1"),
      ])
      print(sorted(map(sorted, groups)))
    expectedStdout: '[[1, 2, 3, 4, 5]]'
    hidden: true
  - testCode: |
      groups = group_customers([
          (1, "a@b.test", "12"),
          (2, "aa@b.test", "21"),
      ])
      print(sorted(map(sorted, groups)))
    expectedStdout: '[[1], [2]]'
    hidden: true
hints:
  - A new record can join two groups that had nothing in common until now.
  - For each group, keep its numbers and a set of all its tidied emails and phones.
  - For each record, absorb **every** group where `keys & old_keys` isn't empty, and keep the rest unchanged.
discussion:
  approach: Each group carries every contact detail known for that customer. A new record absorbs all the groups that it touches, so no two groups ever share a detail.
  cost: 'Every record is compared with every group, so twice the records can take four times as long: O(n²).'
  alternative: |
    For big lists, programmers use union-find. Each record and detail points
    towards a root, and linking two groups means pointing one root at the
    other.

    ```python
    import re

    def group_customers(records):
        parents = {}

        def find_root(key):
            while parents.get(key, key) != key:
                key = parents[key]
            return key

        for number, email, phone in records:
            email = email.strip().lower()
            phone = re.sub(r"\D", "", phone)
            for key in {email, phone} - {""}:
                parents[find_root(key)] = number
        groups = {}
        for number, _, _ in records:
            root = find_root(number)
            groups.setdefault(root, set())
            groups[root].add(number)
        return groups.values()
    ```
