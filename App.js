import { Text, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from './src/common/theme';

export default function App() {
  const { colors, type } = useTheme();
  return (
    <View>
      <Animated.View />
      <Text style={[type.display, { color: colors.text }]}>Gift Based Dating</Text>
    </View>
  );
}
