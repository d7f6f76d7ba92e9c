import takeRightWhile from 'lodash/takeRightWhile';

import { PYTHON_STARTING_MESSAGE, STOP_MESSAGES } from '@/components/console/run-messages';
import type { ColorName } from '@/constants/colors';
import { joinRows } from '@/domain/console/terminal';
import type { ShellNotice, TranscriptItem } from '@/domain/shell/transcript';
import type { IconName } from '@/types/icon';

const MAX_ANNOUNCED_ITEMS = 5;

export const NOTICES: Record<ShellNotice, { text: string; icon: IconName; color: ColorName }> = {
  starting: { text: PYTHON_STARTING_MESSAGE, icon: 'hourglass-outline', color: 'consoleSecondary' },
  empty: {
    text: 'Try a line of Python, such as 6 * 7.',
    icon: 'bulb-outline',
    color: 'consoleSecondary',
  },
  loading: { text: 'Running main.py', icon: 'play', color: 'consoleSecondary' },
  loaded: {
    text: 'Loaded. Try its functions and variables.',
    icon: 'checkmark-circle',
    color: 'consoleSecondary',
  },
  exitIgnored: {
    text: 'The shell stays open. Tap Output to leave it.',
    icon: 'information-circle',
    color: 'consoleSecondary',
  },
  stopped: { text: 'Stopped', icon: 'stop-circle', color: 'consoleError' },
  undone: {
    text: 'Your variables are back as they were before this entry.',
    icon: 'arrow-undo',
    color: 'consoleSecondary',
  },
  lost: {
    text: 'Python had to restart, so your variables are gone. What you typed is still in the history.',
    icon: 'warning',
    color: 'reward',
  },
  restarted: {
    text: 'Restarted with no variables. The history is still there.',
    icon: 'refresh',
    color: 'consoleSecondary',
  },
  unavailable: {
    text: 'This did not run, because Python could not start.',
    icon: 'alert-circle',
    color: 'consoleError',
  },
};

function describeItem(item: TranscriptItem): string {
  switch (item.type) {
    case 'code':
      return item.text;
    case 'output':
      return joinRows([item.row]).trimEnd();
    case 'drawing':
      return 'The drawing changed.';
    case 'failure': {
      const { status, error } = item.result;
      return STOP_MESSAGES[status] ?? (error ? `${error.typeName}: ${error.message}` : 'Error');
    }
    case 'notice':
      return NOTICES[item.notice].text;
  }
}

/** What a screen reader says about the response to the latest entry. */
export function describeResponse(items: TranscriptItem[]): string {
  return takeRightWhile(items.slice(-MAX_ANNOUNCED_ITEMS), ({ type }) => type !== 'code')
    .map(describeItem)
    .join('\n');
}
