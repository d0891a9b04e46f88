import "@/i18n/i18n";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Keyboard, Text } from "react-native";

import { Sheet } from "@/ui/Sheet";
import { SheetHost } from "@/ui/SheetHost";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("react-native-reanimated", () => jest.requireMock("react-native-reanimated/mock"));
jest.mock("react-native-safe-area-context", () => ({ useSafeAreaInsets: () => ({ bottom: 0 }) }));

const onClose = jest.fn();
const modalSheet = (
  <Sheet key="modal" onClose={onClose}>
    <Text>Modal content</Text>
  </Sheet>
);
const nonModalSheet = (
  <Sheet key="nonModal" hasBackdrop={false} onClose={onClose}>
    <Text>Non-modal content</Text>
  </Sheet>
);

beforeEach(() => {
  jest.useFakeTimers();
  onClose.mockClear();
  render(<SheetHost />);
});

async function renderSheets(sheets) {
  await screen.rerenderAsync(
    <SheetHost>
      <Text>Screen content</Text>
      {sheets}
    </SheetHost>,
  );
  await act(() => jest.advanceTimersByTimeAsync(50));
}

it("removes a sheet that is unmounted before its opening animation starts", async () => {
  await renderSheets([modalSheet]);
  expect(screen.getByText("Modal content")).toBeOnTheScreen();

  await renderSheets([]);

  expect(screen.queryByText("Modal content")).toBeNull();
});

it("does not call onClose on unmount", async () => {
  await renderSheets([modalSheet]);

  await renderSheets([]);

  expect(onClose).not.toHaveBeenCalled();
});

it("dismisses the keyboard, which would cover the sheet", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await renderSheets([modalSheet]);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it("closes a titled sheet with its only Close button", async () => {
  await renderSheets(
    <Sheet title="Map layers" onClose={onClose}>
      <Text>Modal content</Text>
    </Sheet>,
  );

  fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe("a screen reader", () => {
  it("reaches nothing behind a modal sheet", async () => {
    await renderSheets([nonModalSheet, modalSheet]);

    expect(screen.getByText(/content$/)).toHaveTextContent("Modal content");
  });

  it("reaches the screen and a non-modal sheet once the modal sheet has closed", async () => {
    await renderSheets([nonModalSheet, modalSheet]);

    await renderSheets([nonModalSheet]);

    expect(screen.getByText("Screen content")).toBeOnTheScreen();
    expect(screen.getByText("Non-modal content")).toBeOnTheScreen();
  });

  it("closes a sheet with the escape gesture", async () => {
    await renderSheets([modalSheet]);

    fireEvent(screen.getByText("Modal content"), "accessibilityEscape");

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
