import { CART_PROGRAM } from './sample-programs';
import type { ScreenState } from './screen-state';

const COLOR_PROGRAM = String.raw`for percent in (0, 50, 100):
    print(f"\rReading {'█' * (percent // 10):10} {percent}%", end="")
print("\n\033[1;37mTest\tResult\033[0m")
print("sums\t\033[32mpassed\033[0m")
print("dates\t\033[41;97m FAILED \033[0m \033[2mline 4\033[0m")
print("".join(f"\033[{code}mAb " for code in range(30, 38)))
print("".join(f"\033[48;2;{red};90;200m " for red in range(0, 240, 10)) + "\033[0m")`;

const FILE_PROGRAM = String.raw`with open("squares.csv", "w") as file:
    for number in range(1000):
        file.write(f"{number},{number ** 2}\n")
print("Saved 1,000 squares")`;

const CLASS_PROGRAM = `def feed(pet):
    print("Feeding", pet)

days = list(range(1, 32))
days[30] = 0

class Dog:
    legs = 4
    def bark(self):
        print("Woof")`;

const MODULE_PROGRAM = String.raw`with open("tax.py", "w") as file:
    file.write("RATE = 1.2\n\ndef add_tax(price):\n    return prise * RATE")
import tax
print(tax.add_tax(10))`;

function runProgram(code, ...buttonNames) {
  return async (app) => {
    await app.openTab('Playground');
    await app.runCode(code);
    await app.press(...buttonNames);
  };
}

function stepThrough(code, stepCount = 0) {
  return async (app) => {
    await app.openTab('Playground');
    await app.getEditor().fill(code);
    await app.press('Hide keyboard', 'Step', ...Array(stepCount).fill('Next'));
  };
}

export const CONSOLE_STATES: Record<string, ScreenState> = {
  'console-colors': { performActions: runProgram(COLOR_PROGRAM), expectedText: 'Finished' },
  'console-files': { performActions: runProgram(FILE_PROGRAM), expectedText: 'Finished' },
  'console-long-file': { performActions: runProgram(FILE_PROGRAM, /^Open squares\.csv/) },
  'step-through': { performActions: stepThrough(CART_PROGRAM, 12) },
  'step-through-changed-item': { performActions: stepThrough(CLASS_PROGRAM, 3) },
  'step-through-class': { performActions: stepThrough(CLASS_PROGRAM, 6) },
  'step-through-module': { performActions: stepThrough(MODULE_PROGRAM, 7) },
  'step-through-module-error': { performActions: stepThrough(MODULE_PROGRAM, 10) },
  'step-through-error': {
    performActions: stepThrough('guests = 0\nprint("Each pays")\nprint(10 / guests)', 4),
  },
  'step-through-syntax-error': {
    performActions: stepThrough('age = 20\nif age >= 18\n    print("Welcome")'),
    expectedText: 'Fix line 2 first',
  },
  'step-through-empty': {
    performActions: stepThrough('# To do'),
    expectedText: 'Nothing to step through yet',
  },
  'step-through-time-limit': {
    query: 'learner=mid-course&runTimeoutMs=500',
    performActions: stepThrough('import time\nprint("Waiting")\ntime.sleep(60)', 2),
    expectedText: 'Stopped: time limit',
  },
  'step-through-python-failed': {
    query: 'learner=onboarded&fault=python',
    performActions: stepThrough('print(1)'),
    expectedText: 'Nothing was recorded',
  },
  'step-through-recording': {
    performActions: stepThrough('import time\ntime.sleep(60)'),
    expectedText: 'Recording…',
  },
};
