import CheckBox from '@react-native-community/checkbox';
import Slider from '@react-native-community/slider';
import { Picker } from '@react-native-picker/picker';
import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { configureStore } from '@reduxjs/toolkit';
import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import * as Keychain from 'react-native-keychain';
import LinearGradient from 'react-native-linear-gradient';
import DatePicker from 'react-native-modal-datetime-picker';
import { Bar } from 'react-native-progress';
import Animated, { setUpTests, useAnimatedStyle } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';
import Svg, { Circle } from 'react-native-svg';
import Video from 'react-native-video';
import { Camera } from 'react-native-vision-camera';
import { Provider } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { datePicker, videoPlayers } from '.';

setUpTests();

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();
const onDate = jest.fn();
const onEnd = jest.fn();
const renderItem = ({ item }) => <Text>{item}</Text>;

function EveryLibrary() {
  const pan = usePanGesture({});
  const faded = useAnimatedStyle(() => ({ opacity: 0.5 }));
  return (
    <LinearGradient colors={['black', 'white']}>
      <GestureDetector gesture={pan}>
        <Animated.View testID="card" style={faded} />
      </GestureDetector>
      <FlashList data={['In a list']} renderItem={renderItem} />
      <Carousel data={['In a pager']} renderItem={renderItem} style={{ width: 90, height: 90 }} />
      <Picker>
        <Picker.Item label="One" value="one" />
      </Picker>
      <Slider />
      <CheckBox />
      <Ionicons name="heart" />
      <Bar progress={0.5} />
      <Svg>
        <Circle r={1} />
      </Svg>
      <DatePicker isVisible onConfirm={onDate} />
      <Video onEnd={onEnd} />
      <Camera isActive />
    </LinearGradient>
  );
}

const Home = () => (
  <Tabs.Navigator>
    <Tabs.Screen name="Libraries" component={EveryLibrary} />
  </Tabs.Navigator>
);

test('modules resolve as one platform', () => {
  expect(require.resolve('react-native/Libraries/Utilities/BackHandler')).toContain(
    `.${Platform.OS}.js`,
  );
});

test('every library with a native view renders', async () => {
  render(
    <Provider store={configureStore({ reducer: () => ({}) })}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Home" component={Home} />
            </Stack.Navigator>
          </NavigationContainer>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </Provider>,
  );

  expect(await screen.findByText('In a list')).toBeOnTheScreen();
  expect(screen.getByTestId('card')).toHaveAnimatedStyle({ opacity: 0.5 });
  act(() => datePicker.choose(new Date(0)));
  act(() => void videoPlayers.end());
  expect(onDate).toHaveBeenCalledWith(new Date(0));
  expect(onEnd).toHaveBeenCalled();
});

test('the keychain keeps what it is given', async () => {
  const secret = uuid();
  await Keychain.setGenericPassword('member', secret, { service: 'tokens' });
  expect(await Keychain.getGenericPassword({ service: 'tokens' })).toMatchObject({
    password: secret,
  });
  expect(await Keychain.getGenericPassword()).toBe(false);
});
