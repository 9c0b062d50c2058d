import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { artwork } from "../../styles/artwork";
import { colors, illustrationColors, radii } from "../../styles/theme";
import { Icon } from "../common/Icon";
import { AppImage } from "../images/AppImage";
import { CardStack } from "../images/CardStack";

const PAGE_ASPECT_RATIO = 100 / 141;
const TEXT_LINES_PATH =
  "M17 35h64M17 41h66M17 47h52M17 53h62M17 59h38M17 108h64M17 114h56M17 120h65M17 126h34";
const BAR_HEIGHTS = [10, 16, 22, 19, 27];

interface PageIllustrationProps {
  width: number;
  figure: "barChart" | "lineChart" | "photo";
}

/** A drawn sheet of paper for cards and empty states. */
function PageIllustration({ width, figure }: PageIllustrationProps) {
  const size = { width, height: width / PAGE_ASPECT_RATIO };
  if (figure === "photo") {
    return (
      <View style={[styles.page, size]}>
        <AppImage source={artwork.balloons} style={styles.photo} />
      </View>
    );
  }

  return (
    <View style={[styles.page, size]}>
      <Svg {...size} viewBox="0 0 100 141">
        <Rect x={6} y={9} width={88} height={125} fill={illustrationColors.paper} />
        <Path
          d="M19 23h34"
          stroke={illustrationColors.heading}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
        <Path
          d={TEXT_LINES_PATH}
          stroke={illustrationColors.text}
          strokeWidth={1.7}
          strokeLinecap="round"
        />
        {figure === "lineChart" ? (
          <Path
            d="M17 96c8-24 16-6 28-12s12-12 22-9 10-2 16-6"
            fill="none"
            stroke={illustrationColors.line}
            strokeWidth={1.7}
          />
        ) : (
          BAR_HEIGHTS.map((height, index) => (
            <Rect
              key={index}
              x={19 + index * 13}
              y={97 - height}
              width={9}
              height={height}
              rx={1}
              fill={
                index === BAR_HEIGHTS.length - 1
                  ? illustrationColors.highlight
                  : illustrationColors.bar
              }
            />
          ))
        )}
      </Svg>
    </View>
  );
}

export function PageStackIllustration({ pageWidth }: { pageWidth: number }) {
  return (
    <CardStack
      cardWidth={pageWidth}
      left={<PageIllustration width={pageWidth} figure="lineChart" />}
      center={<PageIllustration width={pageWidth} figure="barChart" />}
      right={<PageIllustration width={pageWidth} figure="photo" />}
    />
  );
}

export function CompressionIllustration({ pageWidth }: { pageWidth: number }) {
  return (
    <View aria-hidden style={styles.compression}>
      <View style={styles.original}>
        <PageIllustration width={pageWidth} figure="barChart" />
      </View>
      <View style={styles.result}>
        <Icon name="arrow-forward" size={pageWidth / 4} color="success" />
        <View style={styles.resultOutline}>
          <PageIllustration width={pageWidth * 0.58} figure="barChart" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  compression: { flexDirection: "row", alignItems: "flex-end", gap: 4 },
  original: { opacity: 0.45 },
  result: { flexDirection: "row", alignItems: "center", gap: 4 },
  resultOutline: { borderWidth: 2, borderColor: colors.success, borderRadius: radii.page + 2 },
  page: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.page,
    backgroundColor: colors.white,
  },
  photo: { width: "88%", height: "52%" },
});
