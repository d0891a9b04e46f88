import { fireEvent, render, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { router } from "expo-router";
import { Image } from "react-native";

import { MarkdownText } from "@/ui/MarkdownText";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));
jest.mock("expo-router", () => ({ router: { push: jest.fn() } }));

it.each(["https://example.org/", "tel:999", "mailto:editor@example.org"])(
  "opens the link %s",
  (url) => {
    render(<MarkdownText markdown={`[Link](${url})`} />);

    fireEvent.press(screen.getByRole("link"));

    expect(openURL).toHaveBeenLastCalledWith(url);
  },
);

it("opens an in-app link with the router", () => {
  render(<MarkdownText markdown="[Paddling](/codes/paddling)" />);

  fireEvent.press(screen.getByRole("link"));

  expect(router.push).toHaveBeenCalledWith("/codes/paddling");
});

it.each(["javascript:alert(1)", "http://example.org", "//example.org", "file:///notes.txt"])(
  "renders a link to %s as text",
  (url) => {
    render(<MarkdownText markdown={`[Link](${url})`} />);

    expect(screen.getByText(/Link/)).toBeOnTheScreen();
    expect(screen.queryByRole("link")).toBeNull();
  },
);

it("renders HTML as text", () => {
  render(<MarkdownText markdown="<b>Seals</b>" />);

  expect(screen.getByText("<b>Seals</b>")).toBeOnTheScreen();
});

it("loads no image", () => {
  render(<MarkdownText markdown="![Seal](https://example.org/seal.png)" />);

  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

it.each([
  ["- Seals", "•"],
  ["3. Seals\n4. Gulls", "4."],
])("limits the scale of the marker in %j", (markdown, marker) => {
  render(<MarkdownText markdown={markdown} />);

  expect(screen.getByText(marker, { includeHiddenElements: true })).toHaveProp(
    "maxFontSizeMultiplier",
    2,
  );
});
