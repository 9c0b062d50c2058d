import type { ComponentProps } from "react";
import { Linking, Platform, StyleSheet, Text } from "react-native";

import { AppText } from "../../../components/common/AppText";
import { showErrorToast } from "../../../components/feedback/toasts";
import type { TextSpan } from "../../../lib/feeds/postBody";
import { colors, fonts, monospaceFonts, typography } from "../../../styles/theme";

export const CODE_FONT = {
  fontFamily: Platform.select(monospaceFonts),
  fontSize: typography.body.fontSize,
};

type PostTextProps = ComponentProps<typeof AppText> & { spans: TextSpan[] };

export function PostText({ spans, ...textProps }: PostTextProps) {
  // On Android, selectable text can consume the tap on a nested link.
  const isSelectable = spans.every((span) => !span.href);

  return (
    <AppText selectable={isSelectable} {...textProps}>
      {spans.map(({ text, marks, href }, index) => {
        const markStyles = marks.map((mark) => styles[mark]);
        return href ? (
          <Text
            key={index}
            role="link"
            onPress={() => openLink(href)}
            style={[markStyles, styles.link]}
          >
            {text}
          </Text>
        ) : (
          <Text key={index} style={markStyles}>
            {text}
          </Text>
        );
      })}
    </AppText>
  );
}

function openLink(url: string): void {
  Linking.openURL(url).catch(() => showErrorToast("No app on this phone opens links"));
}

const styles = StyleSheet.create({
  strong: { fontFamily: fonts.bold, color: colors.text },
  // The font has no italic face and iOS does not synthesize one, so the color changes too.
  emphasis: { fontStyle: "italic", color: colors.violet },
  code: { ...CODE_FONT, color: colors.sky },
  strikethrough: { textDecorationLine: "line-through" },
  link: { color: colors.primary, textDecorationLine: "underline" },
});
