import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import Markdown, {
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from "react-native-markdown-display";

import { AppText } from "./AppText";
import { isAllowedLink, openLink } from "./openLink";
import { createThemedStyles, fonts, radii, typography } from "./theme";

// Images are disabled because loading one would contact a third party.
const parser = MarkdownIt({ html: false, typographer: true }).disable([
  "image",
  "code",
  "fence",
  "backticks",
  "table",
]);
parser.validateLink = isAllowedLink;

const renderHeading: RenderFunction = (node, children, _parents, styles) => (
  <AppText key={node.key} role="heading" variant="heading" style={styles.headingBlock}>
    {children}
  </AppText>
);

const renderListItem: RenderFunction = (node, children, [list], styles) => {
  const isOrdered = list.type === "ordered_list";
  const marker = isOrdered ? `${Number(list.attributes.start ?? 1) + node.index}.` : "•";
  return (
    <View key={node.key} style={styles.listRow}>
      <AppText aria-hidden={!isOrdered} variant="bodyStrong" color="primary">
        {marker}
      </AppText>
      <View style={styles.listContent}>{children}</View>
    </View>
  );
};

const renderTextGroup: RenderFunction = (node, children, [parent]) => {
  const Container = parent.type.startsWith("heading") ? Fragment : AppText;
  return <Container key={node.key}>{children}</Container>;
};

// The library's own rules set no maximum text scale, and draw a bullet as a middle dot on iOS.
const rules: RenderRules = {
  textgroup: renderTextGroup,
  list_item: renderListItem,
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  link: (node, children) => (
    <AppText key={node.key} role="link" onPress={() => openLink(String(node.attributes.href))}>
      {children}
    </AppText>
  ),
};

/** Renders an editor's Markdown. HTML and links that `isAllowedLink` rejects stay plain text. */
export function MarkdownText({ markdown }: { markdown: string }): ReactElement {
  const styles = useStyles();
  return (
    <Markdown markdownit={parser} rules={rules} style={styles}>
      {markdown}
    </Markdown>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { ...typography.body, color: colors.text },
  paragraph: { marginTop: 0, marginBottom: 10 },
  headingBlock: { marginTop: 16, marginBottom: 10 },
  heading1: typography.heading,
  heading2: typography.heading,
  heading3: typography.name,
  strong: { fontFamily: fonts.semiBold, fontWeight: "normal" },
  em: { fontFamily: fonts.italic, fontStyle: "normal" },
  link: { color: colors.primary, fontFamily: fonts.semiBold },
  listRow: { flexDirection: "row", gap: 10, marginBottom: 8, marginLeft: 2 },
  listContent: { flex: 1 },
  blockquote: {
    marginLeft: 0,
    paddingTop: 10,
    paddingHorizontal: 14,
    borderLeftWidth: 0,
    borderRadius: radii.button,
    backgroundColor: colors.primaryContainer,
  },
  hr: { backgroundColor: colors.border },
}));
