import { StyleSheet, View } from 'react-native';
import { space } from '../../common/theme';
import { Avatar } from '../../components/people/Avatar';
import { Button } from '../../components/buttons/Button';
import { ListRow } from '../../components/lists/ListRow';
import { PagedList } from '../../components/lists/PagedList';
import { Text } from '../../components/basics/Text';

/**
 * People, each with one action.
 * @template {{ userId: string, displayName: string, thumbnailUrl?: string | null }} Person
 * @param {object} props
 * @param {import('../../components/lists/PagedList').PagedSource<Person>} props.query
 * @param {string} props.intro
 * @param {import('react').ReactElement} props.empty
 * @param {(person: Person) => string} props.describe
 * @param {string} props.actionLabel
 * @param {(person: Person) => void} props.onAction
 */
export function PeopleList({ query, intro, empty, describe, actionLabel, onAction }) {
  const hasPeople = Boolean(query.currentData?.pages[0].items.length);
  return (
    <PagedList
      query={query}
      empty={empty}
      keyExtractor={(person) => person.userId}
      ListHeaderComponent={
        hasPeople ? (
          <View style={styles.intro}>
            <Text color="textMuted">{intro}</Text>
          </View>
        ) : null
      }
      renderItem={({ item }) => (
        <ListRow
          leading={<Avatar photo={{ thumbnailUrl: item.thumbnailUrl ?? null }} size={52} />}
          title={item.displayName}
          subtitle={describe(item)}
          trailing={
            <Button
              variant="secondary"
              compact
              label={actionLabel}
              spokenLabel={`${actionLabel} ${item.displayName}`}
              onPress={() => onAction(item)}
            />
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
