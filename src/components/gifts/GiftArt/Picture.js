import Svg, { Path } from 'react-native-svg';
import { CANVAS } from './shapes';

/** @param {{ shapes: import('./shapes').Shape[], size: number }} props */
export function Picture({ shapes, size }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${CANVAS} ${CANVAS}`}>
      {shapes.map((shape, index) => (
        <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...shape} />
      ))}
    </Svg>
  );
}
