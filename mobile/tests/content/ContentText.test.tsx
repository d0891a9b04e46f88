import { render, screen } from "@testing-library/react-native";

import { ContentText } from "@/content/components/ContentText";

it("shows text in the app's language without a marker", () => {
  render(<ContentText item={{ nameEn: "Puffin", nameCy: "Pâl" }} field="name" />);

  expect(screen.getByText("Puffin")).toBeOnTheScreen();
});

it("marks text that is shown in the other language", () => {
  render(<ContentText item={{ nameEn: "", nameCy: "Pâl" }} field="name" />);

  expect(screen.getByText("Pâl (CY)")).toBeOnTheScreen();
});
