import { act, render, screen } from '@testing-library/react-native';
import { Activity } from 'react';
import { Text, View } from 'react-native';

import { HideableView } from '@/components/ui/hideable-view';
import { useSubscribedValue } from '@/hooks/use-subscribed-value';

describe('HideableView', () => {
  function Label({ isVisible, text }) {
    return (
      <HideableView isVisible={isVisible}>
        <Text>{text}</Text>
      </HideableView>
    );
  }

  it('mounts nothing before it is first visible', () => {
    render(<Label isVisible={false} text="first" />);
    expect(screen.toJSON()).toBeNull();
  });

  it('shows the latest children when it reappears', () => {
    render(<Label isVisible text="first" />);
    screen.rerender(<Label isVisible={false} text="second" />);
    screen.rerender(<Label isVisible text="second" />);
    expect(screen.getByText('second')).toBeVisible();
  });
});

describe('useSubscribedValue', () => {
  function Status({ label, store }) {
    return <Text>{`${label}: ${useSubscribedValue(store.subscribe, store.getValue)}`}</Text>;
  }

  it('reads a change that happened while its Activity was hidden', async () => {
    const store = { subscribe: () => () => {}, getValue: jest.fn(() => 'starting') };
    const renderActivity = (mode, content) =>
      act(async () => screen.rerender(<Activity mode={mode}>{content}</Activity>));
    const status = <Status label="Python" store={store} />;
    render(<Activity mode="hidden" />, { wrapper: View });
    await renderActivity('hidden', <Status label="Shell" store={store} />);
    await renderActivity('hidden', status);
    store.getValue.mockReturnValue('ready');
    await renderActivity('visible', status);
    expect(screen.getByText('Python: ready')).toBeOnTheScreen();
  });
});
