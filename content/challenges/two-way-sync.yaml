id: two-way-sync
title: Sync the laptop and the drive
track: work
topic: Files and folders
difficulty: hard
lessonIds: [missing-keys, set-operations]
body: |
  Write `plan_sync(last, laptop, drive)`. Each is a dictionary from file
  names to text. `last` is how both sides looked after the previous sync.

  Return a dictionary with an action for each file that now differs
  between the two sides:

  - If only the laptop changed it: `"upload"`, or `"delete from drive"` if
    it was deleted.
  - If only the drive changed it: `"download"`, or `"delete from laptop"`.
  - If both did: `"conflict"`. But an edit beats a deletion, so upload or
    download the surviving file.

  Creating a file is a change. An empty file still exists.

  `{"a": "v1"}`, `{"a": "v2"}` and `{"a": "v1"}` give `{"a": "upload"}`.
starterCode: |
  def plan_sync(last, laptop, drive):
solution: |
  def choose_action(old, local, remote):
      if local is None:
          if remote == old:
              return "delete from drive"
          return "download"
      if remote is None:
          if local == old:
              return "delete from laptop"
          return "upload"
      if remote == old:
          return "upload"
      if local == old:
          return "download"
      return "conflict"

  def plan_sync(last, laptop, drive):
      actions = {}
      for name in set(laptop) | set(drive):
          local = laptop.get(name)
          remote = drive.get(name)
          if local != remote:
              actions[name] = choose_action(
                  last.get(name), local, remote
              )
      return actions
incorrectSolutions:
  - |
    def choose_action(old, local, remote):
        if not local:
            if remote == old:
                return "delete from drive"
            return "download"
        if remote is None:
            if local == old:
                return "delete from laptop"
            return "upload"
        if remote == old:
            return "upload"
        if local == old:
            return "download"
        return "conflict"

    def plan_sync(last, laptop, drive):
        actions = {}
        for name in set(laptop) | set(drive):
            local = laptop.get(name)
            remote = drive.get(name)
            if local != remote:
                actions[name] = choose_action(
                    last.get(name), local, remote
                )
        return actions
tests:
  - testCode: |
      actions = plan_sync(
          {"a": "v1"},
          {"a": "v2"},
          {"a": "v1"},
      )
      for name in sorted(actions):
          print(name, actions[name])
    expectedStdout: a upload
  - testCode: |
      actions = plan_sync(
          {"a": "v1", "b": "v1"},
          {"a": "v1", "c": "new"},
          {"b": "v1", "d": "new"},
      )
      for name in sorted(actions):
          print(name, actions[name])
    expectedStdout: |
      a delete from laptop
      b delete from drive
      c upload
      d download
  - testCode: |
      actions = plan_sync(
          {"a": "v1", "b": "v1"},
          {"a": "v2", "b": "v2"},
          {"a": "v3", "b": "v2"},
      )
      for name in sorted(actions):
          print(name, actions[name])
    expectedStdout: a conflict
  - testCode: |
      actions = plan_sync(
          {"a": "v1", "b": "v1", "c": "v1"},
          {"a": "v2"},
          {"b": "v2"},
      )
      for name in sorted(actions):
          print(name, actions[name])
    expectedStdout: |
      a upload
      b download
    hidden: true
  - testCode: |
      actions = plan_sync(
          {"a": "v1", "b": "v1"},
          {"a": "", "b": "v1", "c": ""},
          {"a": "v1", "b": "", "c": "x"},
      )
      for name in sorted(actions):
          print(name, actions[name])
    expectedStdout: |
      a upload
      b download
      c conflict
    hidden: true
  - testCode: |
      print(dict(plan_sync(
          {},
          {"a": "x"},
          {"a": "x"},
      )))
    expectedStdout: '{}'
    hidden: true
hints:
  - A file that is on one side only might be new there, or deleted from the other. Only `last` can tell you which.
  - Go through every name on either side. `get()` gives its three versions, with `None` for "doesn't exist".
  - Skip a file if both sides agree. If `remote == old`, only the laptop changed it, and if `local == old`, only the drive did.
discussion:
  approach: Two versions tell you that something differs, and the third tells you who changed it. This three-way comparison is at the heart of cloud drives and of Git. Returning a plan lets someone review it before anything is deleted.
  cost: 'A few comparisons for each file, so twice the files take twice the time: O(n).'
  alternative: |
    Count the new versions of each file. Two make a conflict, one gets
    copied across, and none means that the difference is a deletion.

    ```python
    def plan_sync(last, laptop, drive):
        actions = {}
        changes = laptop.items() ^ drive.items()
        for name, _ in changes:
            old = last.get(name)
            local = laptop.get(name)
            remote = drive.get(name)
            edits = {local, remote} - {old, None}
            if len(edits) == 2:
                action = "conflict"
            elif local in edits:
                action = "upload"
            elif remote in edits:
                action = "download"
            elif local is None:
                action = "delete from drive"
            else:
                action = "delete from laptop"
            actions[name] = action
        return actions
    ```
