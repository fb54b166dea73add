import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { NameLine } from './NameLine';

function sizeOfName(window) {
  Dimensions.set({ window: { height: 640, scale: 2, ...window } });
  const { unmount } = render(<NameLine card={{ displayName: 'Maya', age: 29, verified: true }} />);
  const { fontSize } = StyleSheet.flatten(screen.getByText('Maya').props.style);
  unmount();
  return fontSize;
}

test('a name is set smaller where large text on a narrow screen would break it in two', () => {
  expect(sizeOfName({ width: 320, fontScale: 1 })).toBe(34);
  expect(sizeOfName({ width: 390, fontScale: 1.5 })).toBe(34);
  expect(sizeOfName({ width: 320, fontScale: 2 })).toBe(20);
});
