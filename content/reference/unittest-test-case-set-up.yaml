id: unittest-test-case-set-up
kind: method
topic: Testing
name: setUp
owner: unittest.TestCase
signature: self.setUp()
summary: A method that you write, which runs before each test of its class.
example:
  code: |
    from unittest import TestCase
    class Tests(TestCase):
        def setUp(self):
            self.basket = ["tea"]
        def test_basket(self):
            print(self.basket)

    Tests("test_basket").run()
  expectedOutput: '[''tea'']'
mistake: It needs its capital U. A method called `setup` is ignored.
relatedIds: [unittest-test-case]
stepId: library-loans-tests/arrange-act-assert
aliases: [beforeEach, test fixture, prepare a test]
