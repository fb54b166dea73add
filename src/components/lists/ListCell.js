import { View } from 'react-native';
import { webProps } from '../browser/webProps';

/**
 * A list reuses its cells in any order. A browser's Tab key and screen reader go by the page's
 * order unless each cell names its place; page.css has the other half.
 * @param {import('react-native').ViewProps & { index: number }} props
 */
export function ListCell({ index, ...cell }) {
  const place = { dataSet: { cell: '' }, style: [cell.style, { readingOrder: String(index) }] };
  return <View {...cell} {...webProps(place)} />;
}
