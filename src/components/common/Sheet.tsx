import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetView,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { useIsFocused } from "expo-router";
import { createContext, type ReactNode, useEffect, useId, useRef, useState } from "react";
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useApp } from "../../hooks/useApp";
import { useBackHandler } from "../../hooks/useBackHandler";
import { colors, durationsMs, radii, spacing } from "../../styles/theme";
import { AppText } from "./AppText";
import { RoundButton } from "./RoundButton";
import { SheetScrollView } from "./SheetScrollView";

/** True inside a sheet, where a text field must use the sheet's own input component. */
export const IsInSheetContext = createContext(false);

const HANDLE_HEIGHT = 16;
const ANIMATION_CONFIG = { duration: durationsMs.normal, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  /** Adds a header with a close button. */
  title?: string;
  /** Stays visible below the scrolling children, and above the keyboard. */
  footer?: ReactNode;
  /** Set when the child is a list: it gets a fixed height and does its own scrolling. */
  hasList?: boolean;
  children?: ReactNode;
}

/**
 * A bottom sheet sized to its content. It is unmounted while closed, so the state of its children
 * resets. Props cross the portal one commit late, which moves the caret of a controlled input:
 * hold the text's state in a component inside the sheet.
 */
export function Sheet({ isOpen, ...props }: SheetProps) {
  // The portal host adds no keys, so without one a closing sheet would remount the next sheet.
  const overlayKey = useId();
  const isVisible = useIsFocused() && isOpen;
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useBackHandler(isVisible, props.onClose);
  useOpenSheetRegistration(isVisible);
  useEffect(() => {
    if (!isMounted) return;
    Keyboard.dismiss();
    if (isVisible) return;
    const unmountTimer = setTimeout(() => setIsMounted(false), durationsMs.normal);
    return () => clearTimeout(unmountTimer);
  }, [isVisible, isMounted]);

  if (!isMounted) return null;
  return (
    <Portal>
      <SheetOverlay key={overlayKey} isOpen={isVisible} {...props} />
    </Portal>
  );
}

function useOpenSheetRegistration(isOpen: boolean): void {
  const { session } = useApp().stores;

  useEffect(() => {
    if (!isOpen) return;
    const changeCount = (delta: number) =>
      session.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + delta }));
    changeCount(1);
    return () => changeCount(-1);
  }, [isOpen, session]);
}

function SheetOverlay({ isOpen, onClose, title, footer, hasList, children }: SheetProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const topInset = insets.top + spacing.small;
  const maxHeight = useWindowDimensions().height - topInset - HANDLE_HEIGHT - keyboardHeight;
  const paddingBottom = Math.max(keyboardHeight > 0 ? 0 : insets.bottom, spacing.screen);

  useEffect(() => {
    if (isOpen) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close();
  }, [isOpen]);

  return (
    <View
      aria-modal={isOpen}
      onAccessibilityEscape={onClose}
      aria-hidden={!isOpen}
      style={isOpen ? styles.overlay : styles.closingOverlay}
    >
      {/* The library skips `onClose` when a drag ends exactly at the closed position. */}
      <Pressable aria-hidden accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      <BottomSheet
        ref={sheetRef}
        // When accessible, the sheet is one element and iOS hides its controls from VoiceOver.
        accessible={false}
        enablePanDownToClose
        enableContentPanningGesture={!hasList}
        keyboardBlurBehavior="restore"
        topInset={topInset}
        animationConfigs={ANIMATION_CONFIG}
        onClose={isOpen ? onClose : undefined}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleStyle={styles.handle}
        handleIndicatorStyle={styles.handleIndicator}
      >
        <BottomSheetView>
          <IsInSheetContext value>
            <View style={[{ maxHeight, paddingBottom }, hasList && { height: maxHeight * 0.92 }]}>
              {title !== undefined && (
                <View style={styles.header}>
                  <AppText variant="heading" role="heading" style={styles.fill}>
                    {title}
                  </AppText>
                  <RoundButton label="Close" icon="close" onPress={onClose} />
                </View>
              )}
              {hasList ? (
                <View style={styles.fill}>{children}</View>
              ) : (
                <SheetScrollView>{children}</SheetScrollView>
              )}
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </IsInSheetContext>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, overflow: "hidden" },
  closingOverlay: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  background: { backgroundColor: colors.panel, borderRadius: radii.sheet },
  handle: { height: HANDLE_HEIGHT, paddingTop: spacing.small, paddingBottom: 0 },
  handleIndicator: { width: 38, height: 5, backgroundColor: colors.outline },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.large,
    paddingHorizontal: spacing.screen,
    paddingTop: 4,
    paddingBottom: spacing.medium,
  },
  fill: { flex: 1 },
  footer: { gap: spacing.small, paddingHorizontal: spacing.screen, paddingTop: spacing.screen },
});
