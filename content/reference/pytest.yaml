id: pytest
kind: term
topic: Testing
name: pytest
summary: A package on a computer that runs functions whose names start with `test_`.
example:
  code: |
    def test_title():
        assert "ely".title() == "Ely"

    # pytest would call it for you
    test_title()
    print("Passed")
  expectedOutput: Passed
mistake: It is not in the standard library, so it cannot be imported in this app.
relatedIds: [assert, unittest]
stepId: what-a-job-needs/pytest
aliases: [test runner]
