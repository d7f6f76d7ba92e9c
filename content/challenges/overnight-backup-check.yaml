id: overnight-backup-check
title: Did the backups run?
track: work
topic: Logs
difficulty: easy
lessonIds: [looping-over-items, line-by-line]
body: |
  Each line of `backup.log` has a time, a job name and `OK` or `FAILED`,
  separated by one or more spaces. A note may follow. The lines are in
  time order, and some are blank.

  Failed jobs are often tried again, so only a job's **last** line counts.

  Write a program that prints the jobs that ended in failure, one on each
  line in alphabetical order, or `All clear` if there are none.

  For the sample file, print `payroll`.
inputFiles:
  backup.log: |
    01:00 mail FAILED timeout
    01:05 payroll FAILED disk full

    02:00 mail OK
starterCode: ''
solution: |
  results = {}
  with open("backup.log") as file:
      for line in file:
          words = line.split()
          if words:
              results[words[1]] = words[2]

  failed_jobs = []
  for job, result in results.items():
      if result == "FAILED":
          failed_jobs.append(job)
  if failed_jobs:
      print("\n".join(sorted(failed_jobs)))
  else:
      print("All clear")
incorrectSolutions:
  - |
    results = {}
    with open("backup.log") as file:
        for line in file:
            words = line.split()
            if words:
                results[words[1]] = words[-1]

    failed_jobs = []
    for job, result in results.items():
        if result == "FAILED":
            failed_jobs.append(job)
    if failed_jobs:
        print("\n".join(sorted(failed_jobs)))
    else:
        print("All clear")
tests:
  - expectedStdout: payroll
  - inputFiles:
      backup.log: |
        01:00 wiki   OK
        01:30 sales  OK
    expectedStdout: All clear
  - inputFiles:
      backup.log: |
        01:00 wiki OK
        02:00 crm FAILED
        03:00 wiki FAILED
    expectedStdout: |
      crm
      wiki
  - inputFiles:
      backup.log: ''
    expectedStdout: All clear
    hidden: true
  - inputFiles:
      backup.log: "23:50 mail FAILED\n23:55 mail2 FAILED\n  \n00:10 mail OK after FAILED run"
    expectedStdout: mail2
    hidden: true
hints:
  - You can't know how a job ended until you have read the whole file.
  - Keep a dictionary from job to result. Storing a key again replaces its old value.
  - With `words = line.split()`, store `results[words[1]] = words[2]` unless `words` is empty.
discussion:
  approach: A dictionary keeps only the latest value for each key, which is exactly what "the last line counts" needs. Reading the result by position stops a word in the note from fooling you.
  cost: One pass through the file, and one dictionary entry for each job, however long the log is.
  alternative: |
    Keep a set of the jobs that are failing, and take a job out when it
    succeeds.

    ```python
    failed_jobs = set()
    with open("backup.log") as file:
        for line in file:
            match line.split():
                case [_, job, "FAILED", *_]:
                    failed_jobs.add(job)
                case [_, job, "OK", *_]:
                    failed_jobs.discard(job)
    report = "\n".join(sorted(failed_jobs))
    print(report or "All clear")
    ```
