import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import type { ResultStatus } from '@/domain/grading/requirements';

const STATUS_ICONS = {
  passed: { name: 'checkmark-circle', color: 'successText' },
  failed: { name: 'close-circle', color: 'dangerText' },
  'not run': { name: 'remove-circle-outline', color: 'textSecondary' },
} as const;

interface StatusIconProps {
  status: ResultStatus;
  size: number;
  isOutdated: boolean;
}

export function StatusIcon({ status, size, isOutdated }: StatusIconProps): ReactNode {
  const { name, color } = STATUS_ICONS[status];
  return <Icon name={name} size={size} color={isOutdated ? 'textSecondary' : color} />;
}
