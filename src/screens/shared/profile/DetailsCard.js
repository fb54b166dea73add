import { View } from 'react-native';
import { detailStrings as strings } from '../../../common/strings/profileDetails';
import { makeStyles } from '../../../common/theme';
import { Icon } from '../../../components/basics/Icon';
import { Text } from '../../../components/basics/Text';
import { Card } from '../../../components/layout/Card';

/** @import { ChoiceName, OptionalDetails } from '../../../common/rules' */
/** @import { IconName } from '../../../components/basics/Icon' */

/**
 * What someone is looking for, and the facts that they chose to give. Nothing, if there are none.
 * @param {{ details: Partial<OptionalDetails> }} props
 */
export function DetailsCard({ details }) {
  const styles = useStyles();
  /** @param {ChoiceName} name */
  const answerTo = (name) =>
    /** @type {Record<string, string | undefined>} */ (strings.answers[name])[details[name] ?? ''];
  const goal = answerTo('lookingFor');
  /** @type {[IconName, string | undefined][]} */
  const all = [
    ['briefcase-outline', details.work],
    ['people-outline', answerTo('children')],
    ['resize-outline', details.heightCm ? strings.heightOf(details.heightCm) : undefined],
    ['wine-outline', answerTo('drinking')],
    ['flame-outline', answerTo('smoking')],
  ];
  const facts = all.filter(([, fact]) => fact);
  if (!goal && facts.length === 0) return null;

  return (
    <Card>
      {goal && (
        <View style={styles.goal}>
          <Text variant="label" color="textMuted" heading={3}>
            {strings.questions.lookingFor}
          </Text>
          <Text variant="heading">{goal}</Text>
        </View>
      )}
      {/* Without the line, the facts read as what they look for in someone else. */}
      {goal && facts.length > 0 && <View style={styles.line} />}
      {facts.map(([icon, fact]) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={20} color="textMuted" />
          <Text style={styles.words}>{fact}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  line: { height: 1, backgroundColor: colors.border },
  goal: { gap: space.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexShrink: 1 },
}));
