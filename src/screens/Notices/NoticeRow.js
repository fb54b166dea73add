import { View } from 'react-native';
import { describeNotice, noticesStrings } from '../../common/strings/notices';
import { makeStyles } from '../../common/theme';
import { Icon } from '../../components/basics/Icon';
import { ListRow } from '../../components/lists/ListRow';
import { formatWhen } from '../../utils/format';
import { useNow } from '../../utils/useNow';

/** @param {{ notice: import('../../common/rules').Notice, isNew: boolean, onPress?: () => void }} props */
export function NoticeRow({ notice, isNew, onPress }) {
  const styles = useStyles();
  const { icon, text } = describeNotice(notice);
  const when = formatWhen(notice.createdAt, useNow());
  return (
    <ListRow
      leading={
        <View style={[styles.medallion, isNew && styles.new]}>
          <Icon name={icon} size={22} color={isNew ? 'onAccent' : 'textMuted'} />
        </View>
      }
      title={text}
      subtitle={isNew ? noticesStrings.newSince(when) : when}
      onPress={onPress}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  medallion: {
    width: size.touch,
    height: size.touch,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  new: { backgroundColor: colors.accent },
}));
