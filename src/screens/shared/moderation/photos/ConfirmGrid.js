import { useState } from 'react';
import { View } from 'react-native';
import { moderationStrings } from '../../../../common/strings/moderation';
import { photoReviewStrings as strings } from '../../../../common/strings/photoReview';
import { makeStyles } from '../../../../common/theme';
import { useShortcuts } from '../../../../components/browser/useShortcuts';
import { Button } from '../../../../components/buttons/Button';
import { Banner } from '../../../../components/feedback/Banner';
import { selectIsOnline } from '../../../../redux/connection/slice';
import { useAppSelector } from '../../../../redux/hooks';
import { toFailure } from '../../../../utils/network/errors';
import { KEYS } from '../keyMap';
import { KeyLegend } from '../Keys';
import { useLayout } from '../layout';

/** @import { PhotoVerdicts } from '../../../../common/rules' */

const LEGEND = [
  { name: '← → ↑ ↓', label: strings.move },
  { name: KEYS.approve, label: strings.keep },
  { name: KEYS.reject, label: strings.remove },
  { name: KEYS.reveal, label: strings.reveal },
  { name: KEYS.confirm, label: strings.confirm },
  { name: KEYS.member, label: moderationStrings.member },
  { name: KEYS.nextTab, label: moderationStrings.nextTab },
];

/**
 * @param {object} props
 * @param {PhotoVerdicts} props.verdicts
 * @param {boolean} props.takesKeys
 * @param {(verdicts: PhotoVerdicts) => Promise<unknown>} props.onDecide gives the failure, if any
 */
export function ConfirmGrid({ verdicts, takesKeys, onDecide }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const online = useAppSelector(selectIsOnline);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState(/** @type {unknown} */ (undefined));

  async function confirm() {
    setBusy(true);
    setFailure(await onDecide(verdicts));
    setBusy(false);
  }
  useShortcuts({ [KEYS.confirm]: confirm }, takesKeys && online && !busy);

  return (
    <View style={styles.footer}>
      <Banner tone="error" message={failure ? toFailure(failure).message : undefined} />
      <Button
        label={strings.summary(verdicts)}
        busy={busy}
        disabled={!online}
        onPress={confirm}
        style={wide && styles.centred}
      />
      {wide && <KeyLegend keys={LEGEND} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  footer: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  centred: { alignSelf: 'center', minWidth: 320 },
}));
