import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '../../common/theme';
import { ErrorScrollContext, useErrorScroll } from './errorScroll';
import { Header } from './Header';
import { KeyboardAvoider, KeyboardFooter, KeyboardScrollView, keyboardHeight } from './keyboard';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { useScrollEdge } from './useScrollEdge';

/** @import { ReactNode } from 'react' */

/** Goes to the screen under this one in the stack, if there is one. */
function useStackBack() {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const state = navigation?.getState();
  const hasScreenBelow = state?.type === 'stack' && state.routes[0].key !== route?.key;
  return hasScreenBelow ? () => navigation?.goBack() : undefined;
}

/**
 * The frame of every screen. It owns the safe area, the keyboard, scrolling (also to an error),
 * the offline banner and the centred column on a desktop.
 * @param {object} props
 * @param {ReactNode} props.children
 * @param {ReactNode} [props.title]
 * @param {ReactNode} [props.actions] at the end of the header
 * @param {(() => void) | null} [props.onBack] replaces going back in the stack; null hides the button
 * @param {ReactNode} [props.footer] stays in view, above the keyboard
 * @param {boolean} [props.scroll] false when the content scrolls itself or must fit
 * @param {boolean} [props.padded] false when the content runs to the edges
 * @param {boolean} [props.wide] uses a desktop's width
 */
export function Screen({
  children,
  title,
  actions,
  onBack,
  footer,
  scroll = true,
  padded = true,
  wide,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const stackBack = useStackBack();
  const errors = useErrorScroll(keyboardHeight);
  const edge = useScrollEdge(errors.onScroll);
  const [footerHeight, setFooterHeight] = useState(0);

  const back = onBack === undefined ? stackBack : (onBack ?? undefined);
  // A tab bar already keeps clear of the home indicator.
  const inset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const column = [styles.column, wide && styles.wide];
  const sides = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const footerContent = footer && (
    <View style={[column, styles.footer, Boolean(title) && styles.ruled]}>{footer}</View>
  );

  return (
    <View style={[styles.screen, sides]}>
      <View style={column}>
        {Boolean(title || back || actions) && (
          <Header title={title} onBack={back} actions={actions} />
        )}
        <OfflineBanner />
      </View>
      {scroll ? (
        <>
          <KeyboardScrollView
            ref={errors.scroller}
            clearance={footerHeight + space.xxxl}
            {...edge}
            style={[styles.fill, edge.style]}
            contentContainerStyle={[styles.grow, !footer && { paddingBottom: inset }]}
          >
            <View style={[column, styles.grow, padded && styles.padded]}>
              <ErrorScrollContext value={errors.track}>{children}</ErrorScrollContext>
            </View>
          </KeyboardScrollView>
          {footerContent && (
            <KeyboardFooter
              {...errors.footerProps}
              inset={inset}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={[styles.ground, { paddingBottom: inset }]}
            >
              {footerContent}
            </KeyboardFooter>
          )}
        </>
      ) : (
        <KeyboardAvoider inset={inset} style={styles.fill}>
          <View style={[styles.fill, { paddingBottom: inset }]}>
            <View style={[column, styles.fill, padded && styles.padded]}>{children}</View>
            {footerContent}
          </View>
        </KeyboardAvoider>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  ground: { backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  wide: { maxWidth: size.wideColumn },
  padded: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  ruled: { borderTopWidth: 1, borderColor: colors.border },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
}));
