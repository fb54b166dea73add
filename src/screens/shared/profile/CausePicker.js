import { Fragment, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { CAUSES, CAUSE_COUNT } from '../../../common/rules';
import { commonStrings } from '../../../common/strings/common';
import { profileStrings } from '../../../common/strings/profile';
import { makeStyles } from '../../../common/theme';
import { CharityLogo } from '../../../components/gifts/CharityLogo';
import { Icon } from '../../../components/basics/Icon';
import { Banner } from '../../../components/feedback/Banner';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Text } from '../../../components/basics/Text';
import { Touchable } from '../../../components/buttons/Touchable';
import { useGetCharitiesQuery } from '../../../redux/charities/charitiesApi';
import { toggled } from './toggled';

/** @import { CauseId } from '../../../common/rules' */

/** @typedef {{ control: import('../../../common/forms/profile').ProfileControl }} Props */

/**
 * Every cause with its charities. A cause can be chosen even when its charities did not load.
 * @param {Props & { below?: (id: CauseId) => import('react').ReactNode }} props `below` follows a chosen cause
 */
export function CausePicker({ control, below }) {
  const styles = useStyles();
  const { field } = useController({ control, name: 'causeIds' });
  const { data: charities = [], isLoading, isError, refetch } = useGetCharitiesQuery();
  const full = field.value.length >= CAUSE_COUNT.max;
  // Earlier choices lead, or a full list could open on nothing but disabled rows. Nothing moves later.
  const [causes] = useState(() => [
    ...CAUSES.filter(({ id }) => field.value.includes(id)),
    ...CAUSES.filter(({ id }) => !field.value.includes(id)),
  ]);

  return (
    <View role="group" aria-label={profileStrings.causes.label} style={styles.list}>
      <Banner
        message={isError && !charities.length ? profileStrings.causes.charitiesMissing : undefined}
        action={{ label: commonStrings.retry, onPress: refetch }}
      />
      {causes.map(({ id, name }) => {
        const chosen = field.value.includes(id);
        return (
          <Fragment key={id}>
            <Touchable
              role="checkbox"
              aria-checked={chosen}
              disabled={full && !chosen}
              onPress={() => field.onChange(toggled(field.value, id))}
              style={[styles.cause, chosen && styles.chosen]}
            >
              <View style={styles.words}>
                <Text variant="heading" color={chosen ? 'accent' : 'text'}>
                  {name}
                </Text>
                {isLoading && <Skeleton width="60%" height={22} />}
                {charities
                  .filter((charity) => charity.cause === id)
                  .map((charity) => (
                    <View key={charity.id} style={styles.charity}>
                      <CharityLogo charity={charity} size={22} />
                      <Text variant="small" color="textMuted" style={styles.charityName}>
                        {charity.name}
                      </Text>
                    </View>
                  ))}
              </View>
              <Icon
                name={chosen ? 'heart' : 'heart-outline'}
                size={26}
                color={chosen ? 'accent' : 'borderStrong'}
              />
            </Touchable>
            {chosen && below?.(id)}
          </Fragment>
        );
      })}
    </View>
  );
}

/**
 * For a footer, where it stays in view while the list scrolls.
 * @param {Props} props
 */
export function CauseCount({ control }) {
  const { length } = useWatch({ control, name: 'causeIds' });
  return (
    <Text variant="small" color="textMuted" align="center" aria-live="polite">
      {profileStrings.causes.chosen(length)}
    </Text>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  list: { gap: space.sm },
  cause: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  words: { flex: 1, gap: space.xs },
  charity: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  charityName: { flex: 1 },
}));
