import { skipToken } from '@reduxjs/toolkit/query';
import { View } from 'react-native';
import { chatStrings } from '../../common/strings/chat';
import { makeStyles } from '../../common/theme';
import { Text } from '../../components/basics/Text';
import { Touchable } from '../../components/buttons/Touchable';
import { useGetCharityQuery } from '../../redux/charities/charitiesApi';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/me/slice';
import { suggestOpeners } from './suggestOpeners';

/** @param {{ match: import('../../common/rules').Match, onChoose: (text: string) => void }} props */
export function Openers({ match, onChoose }) {
  const styles = useStyles();
  const myCauseIds = useAppSelector((state) => selectProfile(state)?.causeIds);
  const { currentData: favourite } = useGetCharityQuery(
    match.profile.favouriteCharityId ?? skipToken,
  );
  return (
    <View role="group" aria-label={chatStrings.openersTitle} style={styles.openers}>
      <Text variant="caption" color="textMuted">
        {chatStrings.openersTitle}
      </Text>
      {suggestOpeners(match, myCauseIds ?? [], favourite?.name).map((opener) => (
        <Touchable key={opener} onPress={() => onChoose(opener)} style={styles.opener}>
          <Text variant="small" color="accent">
            {opener}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  openers: {
    alignItems: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  opener: {
    maxWidth: '92%',
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderBottomRightRadius: space.xs,
    // An outline, so that a suggestion is not taken for a message.
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
}));
