import { render, screen } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';

import { Overlay } from '@/components/ui/overlay';
import { advanceTime } from '@/test/support/render-app';

const timingSpy = jest.spyOn(Animated, 'timing');

function TestOverlay({ isVisible }) {
  return <Overlay title="Hints" position="bottom" isVisible={isVisible} onClose={() => {}} />;
}

/** Returns the configuration of each animation that the change starts, shortest first. */
async function setVisible(isVisible) {
  timingSpy.mockClear();
  screen.rerender(<TestOverlay isVisible={isVisible} />);
  await advanceTime();
  return timingSpy.mock.calls.map(([, config]) => config).sort((a, b) => a.duration - b.duration);
}

beforeEach(() => {
  render(<TestOverlay isVisible={false} />);
});

it('animates the backdrop and the content on the native driver', async () => {
  expect(await setVisible(true)).toMatchObject([
    { useNativeDriver: true },
    { useNativeDriver: true },
  ]);
});

it('ends the backdrop’s exit before the content’s', async () => {
  await setVisible(true);
  expect(await setVisible(false)).toMatchObject([{ duration: 140 }, { duration: 260 }]);
});

it('omits the content from the render that follows the exit', async () => {
  await setVisible(true);
  expect(screen.UNSAFE_getByType(ReactNativeModal).props.hideModalContentWhileAnimating).toBe(true);
});
