import { Switch } from 'react-native';
import { useTheme } from '../../common/theme';
import { Decoration } from '../basics/Decoration';
import { ListRow } from '../lists/ListRow';
import { webProps } from '../browser/webProps';

/**
 * A setting that is on or off. The whole row is the control.
 * @param {Pick<import('../lists/ListRow').RowContent, 'title' | 'subtitle' | 'icon'> & {
 *   value: boolean,
 *   onChange: (value: boolean) => void,
 *   disabled?: boolean,
 * }} props
 */
export function SwitchRow({ value, onChange, ...row }) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Decoration>
          <Switch
            value={value}
            trackColor={{ false: colors.borderStrong, true: colors.accent }}
            thumbColor={colors.onPhoto}
            {...webProps({ activeThumbColor: colors.onPhoto, style: { height: 24 } })}
          />
        </Decoration>
      }
    />
  );
}
