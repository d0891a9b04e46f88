// Testing Library accepts `aria-label` on any element, but these native views read only
// `accessibilityLabel`.
import { render, screen } from "@testing-library/react-native";

import { LoadingState } from "@/ui/EmptyState";
import { SwitchRow } from "@/ui/ListRow";

it("gives a switch its native label", () => {
  render(<SwitchRow title="Seal area" isOn onChange={jest.fn()} />);

  expect(screen.getByLabelText("Seal area")).toHaveProp("accessibilityLabel", "Seal area");
});

it("gives an activity indicator its native label", () => {
  render(<LoadingState message="Loading…" />);

  expect(screen.getByLabelText("Loading…")).toHaveProp("accessibilityLabel", "Loading…");
});
