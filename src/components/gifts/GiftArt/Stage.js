import { View } from 'react-native';

/**
 * A square for decoration: screen readers and touches pass it by.
 * @param {{ size: number, children: import('react').ReactNode }} props
 */
export function Stage({ size, children }) {
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      {children}
    </View>
  );
}
