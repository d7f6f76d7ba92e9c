import { FlashList } from '@shopify/flash-list';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PythonFailureNotice } from '@/components/console/python-failure-notice';
import { useAutoScroll } from '@/components/console/use-auto-scroll';
import { SPACING, TEXT_STYLES } from '@/constants/theme';
import { createNoticeItem, findOutcomeIndex, type TranscriptItem } from '@/domain/shell/transcript';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useShellSession, useShellState } from '@/hooks/use-shell-session';

import { describeResponse } from './shell-messages';
import { TranscriptItemView } from './transcript-item-view';

/** The entries and their responses. It is as tall as they are, so the next prompt follows them. */
export function ShellTranscript(): ReactNode {
  const { runner } = useShellSession();
  const { items, phase, submissionCount } = useShellState();
  const runnerState = useSyncExternalStore(runner.subscribe, runner.getState);
  const { listProps, footerProps } = useAutoScroll<TranscriptItem>({ scrollKey: submissionCount });
  const [contentHeight, setContentHeight] = useState(0);
  useAnnouncement(phase === 'running' ? null : describeResponse(items));

  // Scrolling keeps the start of the footer in view.
  const footerIndex = findOutcomeIndex(items);
  const footerItems = items.slice(footerIndex);
  if (runnerState === 'starting') footerItems.push(createNoticeItem('starting'));
  if (runnerState === 'ready' && items.length === 0) footerItems.push(createNoticeItem('empty'));

  return (
    <View style={[styles.transcript, { height: contentHeight }]}>
      <FlashList
        {...listProps}
        data={items.slice(0, footerIndex)}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <TranscriptItemView item={item} />}
        ListFooterComponent={
          <View {...footerProps}>
            {footerItems.map((item, index) => (
              <TranscriptItemView key={index} item={item} />
            ))}
            {runnerState === 'failed' && <PythonFailureNotice runner={runner} />}
          </View>
        }
        onContentSizeChange={(width, height) => {
          setContentHeight(height);
          listProps.onContentSizeChange?.(width, height);
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        indicatorStyle="white"
        keyboardShouldPersistTaps="always"
        tabIndex={0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // FlashList renders nothing until it has a height.
  transcript: { flexShrink: 1, minHeight: TEXT_STYLES.code.lineHeight },
  content: { paddingHorizontal: SPACING.lg },
});
