import type { InterpreterOptions } from '@/python-runtime/pyodide-adapter';

import { BOOT_COMMAND, WORKING_DIRECTORY } from './driver-protocol';

type BootOptions = Pick<InterpreterOptions, 'workingDirectory' | 'bootCommand' | 'environment'>;

export function createBootOptions(hashSeed: number | null): BootOptions {
  return {
    workingDirectory: WORKING_DIRECTORY,
    bootCommand: BOOT_COMMAND,
    environment: {
      HOME: WORKING_DIRECTORY,
      USER: 'learner',
      LOGNAME: 'learner',
      LANG: 'C.UTF-8',
      PYTHONUNBUFFERED: '1',
      PYTHONDONTWRITEBYTECODE: '1',
      PYTHONHASHSEED: String(hashSeed ?? 'random'),
    },
  };
}
