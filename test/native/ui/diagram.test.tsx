import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import Svg from 'react-native-svg';

import { DiagramCard } from '@/components/diagram/diagram-card';

function renderCells({ pointers = [], fontScale = 1 }) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  const cells = ['a', 'b'].map((text) => ({ text, pointers }));
  const figure = { kind: 'cells', direction: 'right', indexes: 'positive', cells };
  render(<DiagramCard diagram={{ panels: [{ figure }], caption: 'Two letters.' }} />);
}

it('is one image with a text alternative, above its caption', () => {
  renderCells({});
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Diagram of a sequence. Index 0: a. Index 1: b.',
  );
  expect(screen.getByText('Two letters.')).toBeOnTheScreen();
});

it("applies the system's font scale once", () => {
  renderCells({ fontScale: 2 });
  expect(screen.getByText('a')).toHaveStyle({ fontSize: 30 });
  expect(screen.getByText('a')).toHaveProp('allowFontScaling', false);
});

it.each([
  [[], 0],
  [['i'], 1],
])('with the pointers %j on each cell mounts %i Svg', (pointers, expectedCount) => {
  renderCells({ pointers });
  expect(screen.UNSAFE_queryAllByType(Svg)).toHaveLength(expectedCount);
});
