import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform, Text } from 'react-native';
import { Overlay } from './Overlay';

const Stack = createStackNavigator();

function Question({ onClose }) {
  const [presses, setPresses] = useState(0);
  return (
    <Overlay visible label="Question" place="center" onClose={onClose}>
      <Text onPress={() => setPresses(presses + 1)}>Pressed {presses}</Text>
      <Text onPress={onClose}>Cancel</Text>
    </Overlay>
  );
}

function Menu() {
  const [asking, setAsking] = useState(false);
  return (
    <Overlay visible label="Menu" place="flex-end" onClose={() => {}}>
      <Text onPress={() => setAsking(true)}>Ask</Text>
      {asking && <Question onClose={() => setAsking(false)} />}
    </Overlay>
  );
}

test('an overlay within another stays live, and on iOS needs no second modal', () => {
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Menu" component={Menu} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  fireEvent.press(screen.getByText('Ask'));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);

  fireEvent.press(screen.getByText('Pressed 0'));
  expect(screen.getByText('Pressed 1')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Cancel'));
  expect(screen.queryByText('Cancel')).not.toBeOnTheScreen();
  expect(screen.getByText('Ask')).toBeOnTheScreen();
});
