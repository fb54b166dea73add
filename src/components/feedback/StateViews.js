// What a screen shows in place of its content.
import { View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { makeStyles } from '../../common/theme';
import { toFailure } from '../../utils/network/errors';
import { Button } from '../buttons/Button';
import { Icon } from '../basics/Icon';
import { Spinner } from './Spinner';
import { Text } from '../basics/Text';

/** @import { ReactNode } from 'react' */

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {import('../basics/Icon').IconName} [props.icon]
 * @param {ReactNode} [props.art] in place of an icon
 * @param {{ label: string, onPress: () => void }} [props.action] what to do next
 * @param {ReactNode} [props.children] further actions
 */
export function EmptyState({ title, message, icon = 'heart-outline', art, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {art ?? (
        <View style={styles.medallion}>
          <Icon name={icon} size={34} color="accent" />
        </View>
      )}
      <Text variant="heading" heading={2} align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

/** @param {{ error: unknown, onRetry?: () => void, children?: ReactNode }} props */
export function ErrorState({ error, onRetry, children }) {
  const { code, message } = toFailure(error);
  const offline = code === 'offline';
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={offline ? commonStrings.offlineTitle : commonStrings.loadFailedTitle}
      message={message}
      action={onRetry && { label: commonStrings.retry, onPress: onRetry }}
    >
      {children}
    </EmptyState>
  );
}

export function LoadingState() {
  return (
    <View style={useStyles().state}>
      <Spinner size="large" />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  medallion: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
  action: { marginTop: space.sm },
}));
