import { View } from 'react-native';
import { discoverStrings } from '../../common/strings/discover';
import { makeStyles } from '../../common/theme';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../redux/hooks';
import { useUpdateProfileMutation } from '../../redux/profile/profileApi';
import { errorShown } from '../../redux/toasts/slice';

const strings = discoverStrings.paused;

/** One row high, because the cards need the rest. */
export function PausedNotice() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [save, { isLoading }] = useUpdateProfileMutation();

  async function resume() {
    const { error } = await save({ paused: false });
    if (error) dispatch(errorShown(error));
  }

  return (
    <View style={styles.notice}>
      <Icon name="pause-circle-outline" size={20} />
      <Text variant="small" style={styles.words}>
        {strings.notice}
      </Text>
      <Button variant="quiet" compact label={strings.resume} busy={isLoading} onPress={resume} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    paddingStart: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  words: { flex: 1, paddingVertical: space.xs },
}));
