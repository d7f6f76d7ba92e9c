id: still-needs-a-pdf
title: Which letters still need a PDF?
track: work
topic: Files and folders
difficulty: easy
lessonIds: [sets, pathlib]
body: |
  Every Word letter should have a PDF copy beside it. Write
  `find_unconverted(directory)`, which is given the name of a folder that
  holds only files.

  Return the names of the `.docx` files that have no `.pdf` with the same
  stem, in any order. Ignore capitals when you compare stems and
  extensions, but return each name as it is spelt.

  Leave out names that start with `~$`, which are Word's temporary files.

  The sample folder has `offer.docx`, `offer.pdf` and `rent.docx`, so it
  gives `["rent.docx"]`.
inputFiles:
  letters/offer.docx: Offer
  letters/offer.pdf: Offer
  letters/rent.docx: Rent
starterCode: |
  def find_unconverted(directory):
solution: |
  from pathlib import Path

  def find_unconverted(directory):
      paths = list(Path(directory).iterdir())
      pdf_stems = {
          path.stem.lower() for path in paths
          if path.suffix.lower() == ".pdf"
      }
      return [
          path.name for path in paths
          if path.suffix.lower() == ".docx"
          and path.stem.lower() not in pdf_stems
          and not path.name.startswith("~$")
      ]
incorrectSolutions:
  - |
    from pathlib import Path

    def find_unconverted(directory):
        paths = list(Path(directory).iterdir())
        pdf_stems = {
            path.name.lower().split(".")[0] for path in paths
            if path.suffix.lower() == ".pdf"
        }
        return [
            path.name for path in paths
            if path.suffix.lower() == ".docx"
            and path.name.lower().split(".")[0] not in pdf_stems
            and not path.name.startswith("~$")
        ]
tests:
  - testCode: |
      names = find_unconverted("letters")
      print(sorted(names))
    expectedStdout: '[''rent.docx'']'
  - testCode: |
      names = find_unconverted("hr")
      print(sorted(names))
    inputFiles:
      hr/Leave.docx: Leave
      hr/LEAVE.PDF: Leave
      hr/~$Leave.docx: Lock
    expectedStdout: '[]'
  - testCode: |
      names = find_unconverted("tax")
      print(sorted(names))
    inputFiles:
      tax/VAT.DOCX: VAT
      tax/vat.txt: Notes
    expectedStdout: '[''VAT.DOCX'']'
  - testCode: |
      names = find_unconverted("bids")
      print(sorted(names))
    inputFiles:
      bids/bid.v1.pdf: Old
      bids/bid.v2.docx: New
      bids/cv.docx: CV
      bids/old cv.pdf: CV
    expectedStdout: '[''bid.v2.docx'', ''cv.docx'']'
    hidden: true
  - testCode: |
      names = find_unconverted("misc")
      print(sorted(names))
    inputFiles:
      misc/plan.docx.bak: Plan
      misc/scan.pdf: Scan
    expectedStdout: '[]'
    hidden: true
hints:
  - Find out which PDFs exist first. Then check each letter against them.
  - '`Path(directory).iterdir()` gives paths, each with a `name`, a `stem` and a `suffix`.'
  - Build a set of `path.stem.lower()` for the paths where `path.suffix.lower() == ".pdf"`.
discussion:
  approach: The lower-case stem is the key that links a letter to its copy. `stem` removes only the last extension, so `bid.v1` and `bid.v2` stay different.
  cost: 'Two passes through the folder, so twice the files take twice the time: O(n).'
  alternative: |
    Work out the name that each letter's PDF would have, using
    `with_suffix()`, and see whether it is there.

    ```python
    import os
    from pathlib import Path

    def find_unconverted(directory):
        names = os.listdir(directory)
        known = {name.lower() for name in names}
        for name in names:
            path = Path(name.lower())
            if name.startswith("~$"):
                continue
            if path.suffix == ".docx":
                pdf = path.with_suffix(".pdf")
                if pdf.name not in known:
                    yield name
    ```
