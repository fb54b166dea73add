import { View } from 'react-native';
import { onboardingStrings } from '../../common/strings/onboarding';
import { makeStyles } from '../../common/theme';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';

/** @param {{ step: (typeof import('./steps').STEPS)[number] }} props */
export function StepHeading({ step }) {
  const styles = useStyles();
  const roomy = !useIsShortScreen();
  const { title, lead } = onboardingStrings.steps[step.name];
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      {roomy && (
        <View style={styles.medallion}>
          <Icon name={step.icon} size={24} color="accent" />
        </View>
      )}
      <Text variant={roomy ? 'display' : 'title'} heading={1}>
        {title}
      </Text>
      <Text color="textMuted">{lead}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  heading: { gap: space.sm, paddingBottom: space.xs },
  medallion: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
}));
