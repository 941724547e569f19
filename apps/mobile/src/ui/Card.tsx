import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { RADIUS } from "./theme";

/** A padded card for free-form content. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.segment, styles.top, styles.bottom, styles.padded]}>{children}</View>;
}

/** A card of rows, with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <CardSegment isFirst isLast>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </CardSegment>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, for virtualised lists, whose rows share no parent. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <View style={[styles.segment, isFirst && styles.top, isLast && styles.bottom]}>{children}</View>
  );
}

const styles = StyleSheet.create((theme) => ({
  segment: {
    overflow: "hidden",
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottom: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  padded: { padding: 16, gap: 12 },
  divider: { height: 1, backgroundColor: theme.colors.border },
}));
