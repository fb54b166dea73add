import { Text } from '../../../components/basics/Text';
import { Card } from '../../../components/layout/Card';

/** @param {{ title: string, children: import('react').ReactNode }} props */
export function StoryCard({ title, children }) {
  return (
    <Card>
      <Text variant="label" color="textMuted" heading={3}>
        {title}
      </Text>
      {children}
    </Card>
  );
}
