import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { translate } from "@/i18n";

import { navigateBack } from "./navigateBack";
import { Text } from "./Text";
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING } from "./theme";

/** The stack options of a route that renders a `Sheet`. */
export const SHEET_ROUTE_OPTIONS = {
  presentation: "containedTransparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
} as const;

const ANIMATION = { duration: 220 };

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={translate("common.close")}
      accessibilityHint=""
    />
  );
}

function Background({ pointerEvents }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[styles.background, { pointerEvents }]} />;
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

/** A bottom sheet as a route of its own, so the back button and links work as for any screen. */
export function Sheet({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <BottomSheet
      enablePanDownToClose
      onClose={navigateBack}
      topInset={top + MIN_TOUCH_SIZE}
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // By default, a screen reader treats the whole sheet as one slider.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView>
        <View style={styles.content(bottom)}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

interface SheetHeaderProps {
  leading: ReactNode;
  title: string;
  caption: string;
}

export function SheetHeader({ leading, title, caption }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.headerText}>
        <Text variant="heading" role="heading" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="muted" selectable>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  background: {
    position: "absolute",
    inset: 0,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: theme.colors.card,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: "center",
    marginTop: 10,
    marginBottom: 14,
    borderRadius: RADIUS.full,
    backgroundColor: theme.colors.muted,
    opacity: 0.4,
  },
  content: (bottomInset: number) => ({
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING + bottomInset,
  }),
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  headerText: { flex: 1 },
}));
