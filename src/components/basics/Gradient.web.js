import { View } from 'react-native';

/** @type {typeof import('./Gradient').Gradient} */
export const Gradient = ({ colors, locations, style, ...rest }) => {
  const stops = colors.map((color, at) => (locations ? `${color} ${locations[at] * 100}%` : color));
  const blend = /** @type {{}} */ ({ backgroundImage: `linear-gradient(${stops.join(', ')})` });
  return <View {...rest} style={[blend, style]} />;
};
