import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { TapGuard } from './TapGuard';
import { useReplacementGuard } from './useReplacementGuard';

let now = 0;
beforeEach(() => {
  now += 10_000;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
});
afterEach(() => jest.restoreAllMocks());

/** Whether a touch, `ms` after the last, gets past the guard to the button under it. */
function reaches(ms, pageX = 100) {
  now += ms;
  const { onStartShouldSetResponderCapture: takes } = screen.getByTestId('tap-guard').props;
  return !takes({ nativeEvent: { pageX, pageY: 700, timestamp: now } });
}

function Card({ id }) {
  useReplacementGuard(id);
  return null;
}

const showing = (id) => (
  <NavigationContainer>
    <TapGuard>
      <Card id={id} />
    </TapGuard>
  </NavigationContainer>
);

test.each([120, 250, 400, 490])('a second tap %i ms later reaches nothing', (ms) => {
  render(showing('ada'));
  expect([reaches(0), reaches(ms, 110)]).toEqual([true, false]);
});

test('a tap elsewhere or later is not held back, and steady tapping is never locked out', () => {
  render(showing('ada'));
  expect([reaches(0), reaches(120, 200), reaches(600, 200)]).toEqual([true, true, true]);
  expect([reaches(300, 200), reaches(300, 200)]).toEqual([false, true]);
});

test('a card that is replaced unprompted takes no tap for a moment', () => {
  render(showing('ada'));
  screen.rerender(showing('ben'));
  expect([reaches(200), reaches(400)]).toEqual([false, true]);

  screen.rerender(showing('cat'));
  expect(reaches(200, 200)).toBe(true);
});
