import { Text } from './Text';

const SHORT = 110;

/**
 * A member's own words: set large when they are few, and as plain text when they are many.
 * @param {Omit<Parameters<typeof Text>[0], 'children'> & { children: string }} props
 */
export function Quote(props) {
  return <Text variant={props.children.length > SHORT ? 'body' : 'heading'} {...props} />;
}
