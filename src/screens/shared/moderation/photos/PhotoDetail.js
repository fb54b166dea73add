import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { moderationStrings } from '../../../../common/strings/moderation';
import { photoReviewStrings as strings } from '../../../../common/strings/photoReview';
import { makeStyles } from '../../../../common/theme';
import { Text } from '../../../../components/basics/Text';
import { useShortcuts } from '../../../../components/browser/useShortcuts';
import { Button } from '../../../../components/buttons/Button';
import { KEYS } from '../keyMap';
import { Section } from '../Section';
import { ReviewedPhoto } from './ReviewedPhoto';

export const DETAIL_WIDTH = 360;

/**
 * One photo of the grid, with why it waits and what can be done with it.
 * @param {object} props
 * @param {import('../../../../common/rules').PhotoItem} props.item
 * @param {boolean} props.blurred
 * @param {boolean} props.takesKeys
 * @param {() => void} props.onReveal
 * @param {() => void} props.onKeep
 * @param {() => void} props.onRemove
 * @param {() => void} props.onLeave
 */
export function PhotoDetail({ item, blurred, takesKeys, onReveal, onKeep, onRemove, onLeave }) {
  const styles = useStyles();
  /** @type {import('../../../../common/routes').Navigation} */
  const navigation = useNavigation();
  const { photo, displayName, userId, findings, verifiedPhotos } = item;

  function openMember() {
    onLeave();
    navigation.navigate('ModeratorMember', { userId });
  }
  useShortcuts({ [KEYS.member]: openMember }, takesKeys);

  return (
    <View style={styles.detail}>
      <ReviewedPhoto
        photo={photo}
        width={DETAIL_WIDTH}
        blurred={blurred}
        label={strings.photoOf(displayName)}
        style={[styles.photo, verifiedPhotos.length > 0 && styles.compared]}
      />
      {verifiedPhotos.length > 0 && (
        <Section title={strings.verifiedPhotos}>
          <View style={styles.row}>
            {verifiedPhotos.map((verified, index) => (
              <ReviewedPhoto
                key={verified.path}
                photo={verified}
                width={DETAIL_WIDTH / 2}
                label={strings.verifiedPhoto(index + 1)}
                style={styles.verified}
              />
            ))}
          </View>
        </Section>
      )}
      {findings.map((kind) => (
        <Text key={kind} variant="small">
          {moderationStrings.flagKinds[kind]}
        </Text>
      ))}
      <View style={styles.row}>
        <Button
          compact
          variant="danger"
          label={strings.remove}
          onPress={onRemove}
          style={styles.button}
        />
        <Button
          compact
          variant="secondary"
          label={blurred ? strings.reveal : strings.keep}
          onPress={blurred ? onReveal : onKeep}
          style={styles.button}
        />
      </View>
      <Button
        compact
        variant="quiet"
        label={strings.memberPage(displayName)}
        onPress={openMember}
      />
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  detail: { gap: space.sm },
  photo: { height: 340, borderRadius: radius.md },
  compared: { height: 230 },
  verified: { width: 110, height: 140, borderRadius: radius.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
}));
