import { View } from 'react-native';
import { discoverStrings } from '../../common/strings/discover';
import { makeStyles } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { useAppDispatch } from '../../redux/hooks';
import { useUpdateProfileMutation } from '../../redux/profile/profileApi';
import { errorShown } from '../../redux/toasts/slice';

const strings = discoverStrings.paused;

/** One row high, because the cards need the rest. */
export function PausedBanner() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [save, { isLoading }] = useUpdateProfileMutation();

  async function resume() {
    const { error } = await save({ paused: false });
    if (error) dispatch(errorShown(error));
  }

  return (
    <View style={styles.banner}>
      <Icon name="pause-circle-outline" size={20} />
      <Text variant="small" style={styles.words}>
        {strings.banner}
      </Text>
      <Button variant="quiet" compact label={strings.resume} busy={isLoading} onPress={resume} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  banner: {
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
