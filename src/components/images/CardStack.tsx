import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, shadows } from "../../styles/theme";

interface CardStackProps {
  /** The width that each card gives itself. */
  cardWidth: number;
  cornerRadius?: number;
  center: ReactNode;
  left?: ReactNode;
  right?: ReactNode;
}

/** Shows one card in front of up to two rotated ones. */
export function CardStack({
  cardWidth,
  cornerRadius = radii.page,
  center,
  left,
  right,
}: CardStackProps) {
  const cardStyle = { borderRadius: cornerRadius, boxShadow: shadows.floating };

  function renderSideCard(card: ReactNode, direction: -1 | 1) {
    const transform = [
      { translateX: direction * cardWidth * 0.44 },
      { translateY: cardWidth * 0.12 },
      { rotate: `${direction * 10}deg` },
      { scale: 0.95 },
    ];
    return card && <View style={[styles.sideCard, cardStyle, { transform }]}>{card}</View>;
  }

  return (
    <View
      aria-hidden
      style={[styles.stack, { width: cardWidth * 2.05, paddingBottom: cardWidth * 0.16 }]}
    >
      {renderSideCard(left, -1)}
      {renderSideCard(right, 1)}
      <View style={cardStyle}>{center}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: "center" },
  sideCard: { position: "absolute", top: 0 },
});
