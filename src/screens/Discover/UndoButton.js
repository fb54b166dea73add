import { StyleSheet, View } from 'react-native';
import { discoverStrings } from '../../common/strings/discover';
import { space } from '../../common/theme';
import { IconButton } from '../../components/buttons/IconButton';
import { undoLastPass } from '../../redux/discover/decide';
import { selectLastPassed } from '../../redux/discover/deckSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';

/**
 * Sits in the corner of the deck while the last decision was a pass.
 * @param {{ onPhoto: boolean }} props
 */
export function UndoButton({ onPhoto }) {
  const dispatch = useAppDispatch();
  const lastPassed = useAppSelector(selectLastPassed);
  if (!lastPassed) return null;
  return (
    <View style={[styles.corner, onPhoto && styles.belowPageMarks]}>
      <IconButton
        icon="arrow-undo"
        variant={onPhoto ? 'onPhoto' : 'raised'}
        label={discoverStrings.undo(lastPassed.displayName)}
        onPress={() => dispatch(undoLastPass())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.sm, left: space.lg },
  belowPageMarks: { top: space.xl + space.xs },
});
