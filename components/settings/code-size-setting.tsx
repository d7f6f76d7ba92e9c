import type { ReactNode } from 'react';

import { CodeCard } from '@/components/markdown/code-card';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/chip';
import { MAX_CODE_FONT_SIZE, MIN_CODE_FONT_SIZE } from '@/constants/limits';
import { announceMessage } from '@/hooks/use-announcement';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectSettings } from '@/store/selectors';
import { settingsChanged } from '@/store/slices/settings';

import { SettingRow } from './setting-row';

export function CodeSizeSetting(): ReactNode {
  const dispatch = useAppDispatch();
  const { fontSize } = useAppSelector(selectSettings);

  function changeFontSize(nextFontSize: number): void {
    dispatch(settingsChanged({ fontSize: nextFontSize }));
    announceMessage(`Code size ${nextFontSize}`);
  }

  return (
    <SettingRow
      title="Code size"
      controls={
        <>
          <IconButton
            label="Smaller code"
            icon="remove"
            isDisabled={fontSize <= MIN_CODE_FONT_SIZE}
            onPress={() => changeFontSize(fontSize - 1)}
          />
          <AppText variant="strong">{fontSize}</AppText>
          <IconButton
            label="Larger code"
            icon="add"
            isDisabled={fontSize >= MAX_CODE_FONT_SIZE}
            onPress={() => changeFontSize(fontSize + 1)}
          />
        </>
      }
    >
      <CodeCard code={'print("Hi", 42)'} isCopyable={false} />
    </SettingRow>
  );
}
