import { View } from 'react-native';
import { overviewStrings as strings } from '../../../common/strings/overview';
import { profileStrings } from '../../../common/strings/profile';
import { makeStyles } from '../../../common/theme';
import { Text } from '../../../components/basics/Text';
import { Card } from '../../../components/layout/Card';

const { sought } = profileStrings;

/**
 * A bar for each group, as its share of the city's members.
 * @param {{ city: import('../../../common/rules').CityFigures, style: import('react-native').ViewStyle }} props
 */
export function CityCard({ city, style }) {
  const styles = useStyles();
  const groups = city.groups
    .filter(({ gender, seeks }) => Object.hasOwn(sought, gender) && Object.hasOwn(sought, seeks))
    .sort((a, b) => b.members - a.members);
  return (
    <Card style={style}>
      <View>
        <Text variant="heading" heading={3}>
          {city.name}
        </Text>
        <Text variant="small" color="textMuted">
          {strings.members(city.members)}
        </Text>
      </View>
      {groups.length === 0 && <Text color="textMuted">{strings.noGroups}</Text>}
      {groups.map(({ gender, seeks, members }) => (
        <View key={`${gender} ${seeks}`} accessible style={styles.group}>
          <View style={styles.line}>
            <Text variant="small" style={styles.label}>
              {strings.seeking(sought[gender], sought[seeks])}
            </Text>
            <Text variant="small">{strings.number(members)}</Text>
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * members) / city.members}%` }]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  group: { gap: space.xs },
  line: { flexDirection: 'row', gap: space.md },
  label: { flex: 1 },
  track: { borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: 8, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
