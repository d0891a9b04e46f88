import type { ReactElement } from "react";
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

const rules: RenderRules = {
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
export function MarkdownView({ markdown }: { markdown: string }): ReactElement {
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
  list_item: { marginBottom: 8 },
  bullet_list_icon: { marginLeft: 2, color: colors.primary, fontFamily: fonts.bold },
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
