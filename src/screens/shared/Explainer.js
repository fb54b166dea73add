// The parts with which Video and Verification say what they are for and where things stand.
import { View } from 'react-native';
import { draftStrings } from '../../common/strings/video';
import { makeStyles } from '../../common/theme';
import { Appear } from '../../components/basics/Appear';
import { Card } from '../../components/layout/Card';
import { Icon } from '../../components/basics/Icon';
import { ListRow } from '../../components/lists/ListRow';
import { Photo } from '../../components/media/Photo';
import { Text } from '../../components/basics/Text';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/me/slice';

/** @import { IconName } from '../../components/basics/Icon' */

/**
 * The member's own portrait with an emblem, over a heading.
 * @param {object} props
 * @param {IconName} props.icon
 * @param {string} props.title
 * @param {string} props.message
 * @param {import('react').ReactNode} [props.status]
 * @param {string | null} [props.reason] why a moderator said no
 */
export function PortraitHero({ icon, title, message, status, reason }) {
  const styles = useStyles();
  const photo = useAppSelector(selectProfile)?.photos[0];
  const side = useIsShortScreen() ? 72 : 120;
  return (
    <Appear style={styles.hero}>
      <View style={styles.halo}>
        <Photo
          url={photo?.url}
          width={side}
          fallbackIcon="person"
          style={[styles.portrait, { width: side, height: side }]}
        />
        <View style={styles.emblem}>
          <Icon name={icon} color="onAccent" />
        </View>
      </View>
      <View aria-live="polite" style={styles.words}>
        {status}
        <Text variant="title" heading={2} align="center">
          {title}
        </Text>
        {Boolean(reason) && (
          <Card style={styles.reason}>
            <Text variant="label" color="textMuted">
              {draftStrings.reason}
            </Text>
            <Text>{reason}</Text>
          </Card>
        )}
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
    </Appear>
  );
}

/** @param {{ points: { icon: IconName, title: string, text: string }[] }} props */
export function Points({ points }) {
  const styles = useStyles();
  return (
    <Card padded={false} style={styles.points}>
      {points.map(({ icon, title, text }) => (
        <ListRow
          key={title}
          leading={<Icon name={icon} color="accent" />}
          title={title}
          subtitle={text}
        />
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  hero: { alignItems: 'center', gap: space.lg, paddingVertical: space.sm },
  halo: { padding: space.sm, borderRadius: radius.pill, backgroundColor: colors.accentSoft },
  reason: { alignSelf: 'stretch', gap: space.xs, marginVertical: space.xs },
  portrait: { borderRadius: radius.pill },
  emblem: {
    position: 'absolute',
    end: -space.xs,
    bottom: -space.xs,
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  words: { alignSelf: 'stretch', alignItems: 'center', gap: space.sm },
  points: { paddingVertical: space.xs },
}));
