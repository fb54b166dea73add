import { useState } from 'react';
import { View } from 'react-native';
import { causeName } from '../../common/rules';
import { sendGiftStrings as strings } from '../../common/strings/gifts';
import { makeStyles } from '../../common/theme';
import { Card } from '../../components/layout/Card';
import { CharityLogo } from '../../components/gifts/CharityLogo';
import { Icon } from '../../components/basics/Icon';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/basics/Text';
import { Touchable } from '../../components/buttons/Touchable';
import { useIsCramped } from '../../components/layout/useIsCramped';

/** @import { RankedCharity } from './rankCharities' */

const SUGGESTIONS = 2;

/** @param {{ ranked: RankedCharity[], value: string, disabled: boolean, onChange: (id: string) => void }} props */
export function CharityPicker({ ranked, value, disabled, onChange }) {
  const styles = useStyles();
  const [browsing, setBrowsing] = useState(false);
  const shown = ranked.filter(({ charity }, index) => index < SUGGESTIONS || charity.id === value);

  /** @type {(detailed: boolean) => (option: RankedCharity) => import('react').ReactNode} */
  const toOption = (detailed) =>
    function option({ charity, reason }) {
      return (
        <CharityOption
          key={charity.id}
          charity={charity}
          reason={reason}
          detailed={detailed}
          chosen={charity.id === value}
          disabled={disabled}
          onPress={() => {
            onChange(charity.id);
            setBrowsing(false);
          }}
        />
      );
    };

  return (
    <View>
      <View style={styles.labelRow}>
        <Text variant="label">{strings.charity}</Text>
        <Touchable disabled={disabled} onPress={() => setBrowsing(true)} style={styles.all}>
          <Text variant="label" color="accent">
            {strings.allCharities}
          </Text>
        </Touchable>
      </View>
      <Card padded={false} role="radiogroup" aria-label={strings.charity}>
        {shown.map(toOption(false))}
      </Card>
      <Sheet
        visible={browsing}
        title={strings.pickerTitle}
        padded={false}
        onClose={() => setBrowsing(false)}
      >
        <View role="radiogroup" aria-label={strings.pickerTitle}>
          {ranked.map(toOption(true))}
        </View>
      </Sheet>
    </View>
  );
}

/** @param {RankedCharity & { detailed: boolean, chosen: boolean, disabled: boolean, onPress: () => void }} props */
function CharityOption({ charity, reason, detailed, chosen, disabled, onPress }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={styles.option}
    >
      {!isCramped && <CharityLogo charity={charity} />}
      <View style={styles.words}>
        <Text variant="bodyStrong" align="left">
          {charity.name}
        </Text>
        <Text variant="small" color={reason === 'none' ? 'textMuted' : 'accent'}>
          {strings.charityReasons[reason](causeName(charity.cause))}
        </Text>
        {detailed && (
          <Text variant="small" color="textMuted">
            {charity.description}
          </Text>
        )}
      </View>
      <Icon
        name={chosen ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={chosen ? 'accent' : 'borderStrong'}
      />
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    marginTop: -space.sm,
  },
  all: { minHeight: size.touch, justifyContent: 'center', borderRadius: radius.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
  },
  words: { flex: 1 },
}));
