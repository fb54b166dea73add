import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { photoReviewStrings as strings } from '../../../../common/strings/photoReview';
import { makeStyles } from '../../../../common/theme';
import { hasKeyboard } from '../../../../components/browser/useShortcuts';
import { Chip } from '../../../../components/buttons/Chip';
import { Touchable } from '../../../../components/buttons/Touchable';
import { isBlurred, stateOf } from './marks';
import { ReviewedPhoto } from './ReviewedPhoto';

const TONES = /** @type {const} */ ({
  keep: 'success',
  remove: 'danger',
  held: 'neutral',
  blurred: 'neutral',
  unloaded: 'neutral',
});
const TILE_WIDTH = 120;

/**
 * @param {object} props
 * @param {import('../../../../common/rules').PhotoItem} props.item
 * @param {import('./marks').Mark} [props.mark]
 * @param {number} props.number
 * @param {number} props.columns
 * @param {boolean} props.current
 * @param {() => void} props.onLoad
 * @param {() => void} props.onPress
 */
export function ReviewTile({ item, mark, number, columns, current, onLoad, onPress }) {
  const styles = useStyles();
  const state = stateOf(item, mark);
  const tile = useRef(/** @type {View | null} */ (null));
  // Focus scrolls the tile into view, and has a screen reader say it.
  useEffect(() => void (current && hasKeyboard && tile.current?.focus()), [current]);

  return (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <Touchable
        ref={tile}
        aria-label={strings.tile(number, item.displayName, strings.states[state])}
        onPress={onPress}
        style={[styles.tile, current && styles.current]}
      >
        <ReviewedPhoto
          photo={item.photo}
          width={TILE_WIDTH}
          blurred={isBlurred(item, mark)}
          onLoad={onLoad}
          style={[StyleSheet.absoluteFill, styles.photo, state === 'remove' && styles.removed]}
        />
        {(state !== 'keep' || mark?.verdict) && (
          <Chip tone={TONES[state]} label={strings.states[state]} />
        )}
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  cell: { padding: space.xxs },
  tile: {
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.xs,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: radius.md,
  },
  current: { borderColor: colors.accent },
  photo: { borderRadius: radius.md - 3 },
  removed: { opacity: 0.35 },
}));
