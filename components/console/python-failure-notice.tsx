import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useServices } from '@/hooks/use-services';

import { PYTHON_FAILURE_MESSAGE } from './run-messages';

export function PythonFailureNotice(): ReactNode {
  const { pythonRunner } = useServices();
  return (
    <Notice
      tone="error"
      message={PYTHON_FAILURE_MESSAGE}
      action={{ label: 'Retry', onPress: () => pythonRunner.start() }}
    />
  );
}
