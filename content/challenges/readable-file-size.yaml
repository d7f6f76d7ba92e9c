id: readable-file-size
title: File sizes for people
track: work
topic: Files and folders
difficulty: easy
lessonIds: [formatting-numbers, else-and-elif]
body: |
  Write a program that reads a file's size in bytes, a whole number of
  zero or more, and prints it in a friendlier unit.

  A `kB` is 1,000 bytes, an `MB` is 1,000 kB and a `GB` is 1,000 MB.
  Choose the largest of these that the size reaches, **before** any
  rounding, and show one decimal place. Below 1,000, print the whole
  number and `B`.

  For `2460000`, print `2.5 MB`. For `640`, print `640 B`.
starterCode: ''
solution: |
  KB = 1000
  MB = KB * KB
  GB = MB * KB

  size = int(input("Bytes: "))
  if size >= GB:
      print(f"{size / GB:.1f} GB")
  elif size >= MB:
      print(f"{size / MB:.1f} MB")
  elif size >= KB:
      print(f"{size / KB:.1f} kB")
  else:
      print(size, "B")
incorrectSolutions:
  - |
    KB = 1024
    MB = KB * KB
    GB = MB * KB

    size = int(input("Bytes: "))
    if size >= GB:
        print(f"{size / GB:.1f} GB")
    elif size >= MB:
        print(f"{size / MB:.1f} MB")
    elif size >= KB:
        print(f"{size / KB:.1f} kB")
    else:
        print(size, "B")
tests:
  - stdin: '2460000'
    expectedStdout: 2.5 MB
  - stdin: '640'
    expectedStdout: 640 B
  - stdin: '1000'
    expectedStdout: 1.0 kB
  - stdin: '999'
    expectedStdout: 999 B
    hidden: true
  - stdin: '999940'
    expectedStdout: 999.9 kB
    hidden: true
  - stdin: '1000000'
    expectedStdout: 1.0 MB
    hidden: true
  - stdin: '1000000000'
    expectedStdout: 1.0 GB
    hidden: true
  - stdin: '1500300000000'
    expectedStdout: 1500.3 GB
    hidden: true
hints:
  - Ask about the biggest unit first, and work downwards.
  - Use `if`, `elif` and `else`, dividing by the unit in each branch.
  - One branch is `elif size >= 1000:`, which prints `f"{size / 1000:.1f} kB"`.
discussion:
  approach: Going from largest to smallest means that each branch needs only one comparison. Naming the units saves you from counting zeros.
  cost: At most three comparisons, whatever the size.
  alternative: |
    A loop can keep dividing until the number is small enough. Adding `TB`
    would then take one more word.

    ```python
    size = int(input())
    label = f"{size} B"
    for unit in ("kB", "MB", "GB"):
        if size >= 1000:
            size /= 1000
            label = f"{size:.1f} {unit}"
    print(label)
    ```
