import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativeDatePicker } from "@/native/NativeDatePicker";

const mockOpenDateDialog = jest.fn();
const mockOpenTimeDialog = jest.fn();

jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({
  open: (options) => mockOpenDateDialog(options),
}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({
  open: (options) => mockOpenTimeDialog(options),
}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);
// The real sheet needs a navigator.
jest.mock("@/ui/Sheet", () => ({ Sheet: "Sheet" }));

const MINIMUM_DATE = new Date("2026-09-11T08:41:00Z");
const MAXIMUM_DATE = new Date("2027-09-11T08:41:00Z");
const SELECTED_DATE = new Date("2027-07-01T08:41:00Z");
const SELECTED_DATE_TIME = new Date("2027-06-30T23:30:00Z");

async function renderPicker(mode = "datetime") {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <NativeDatePicker
      mode={mode}
      title="Date and time"
      value={MAXIMUM_DATE}
      minimumDate={MINIMUM_DATE}
      maximumDate={MAXIMUM_DATE}
      {...callbacks}
    />,
  );
  await act(async () => {});
  return callbacks;
}

function defineAndroidTests() {
  beforeEach(() => {
    mockOpenDateDialog
      .mockReset()
      .mockResolvedValue({ action: "dateSetAction", timestamp: SELECTED_DATE.getTime() });
    mockOpenTimeDialog
      .mockReset()
      .mockResolvedValue({ action: "timeSetAction", timestamp: SELECTED_DATE_TIME.getTime() });
  });

  it("opens the date dialog in Europe/London, with its limits", async () => {
    await renderPicker();

    expect(mockOpenDateDialog.mock.lastCall[0]).toMatchObject({
      timeZoneName: "Europe/London",
      minimumDate: MINIMUM_DATE.getTime(),
      maximumDate: MAXIMUM_DATE.getTime(),
    });
  });

  it("then opens a 24-hour time dialog in Europe/London, on the selected date", async () => {
    await renderPicker();

    expect(mockOpenTimeDialog.mock.lastCall[0]).toMatchObject({
      timeZoneName: "Europe/London",
      is24Hour: true,
      value: SELECTED_DATE.getTime(),
    });
  });

  it.each([
    ["date", SELECTED_DATE],
    ["datetime", SELECTED_DATE_TIME],
  ])("confirms mode %s with the result of its last dialog", async (mode, expectedValue) => {
    const { onConfirm } = await renderPicker(mode);

    expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
  });

  it.each([
    ["date", mockOpenDateDialog],
    ["time", mockOpenTimeDialog],
  ])("cancels if the %s dialog is dismissed", async (_name, openDialog) => {
    openDialog.mockResolvedValue({ action: "dismissedAction" });

    const { onConfirm, onCancel } = await renderPicker();

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it("cancels if a dialog fails to open", async () => {
    mockOpenDateDialog.mockRejectedValue(new Error("No activity"));

    const { onCancel } = await renderPicker();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
}

function defineIosTests() {
  const getNativePicker = () => screen.UNSAFE_getByType("RNDateTimePicker");

  it("shows the picker in Europe/London, with its limits", async () => {
    await renderPicker();

    expect(getNativePicker().props).toMatchObject({
      mode: "datetime",
      locale: "en-GB",
      timeZoneName: "Europe/London",
      minimumDate: MINIMUM_DATE.getTime(),
      maximumDate: MAXIMUM_DATE.getTime(),
    });
  });

  it("confirms the selected value once, on Done", async () => {
    const { onConfirm } = await renderPicker();

    fireEvent(getNativePicker(), "change", {
      nativeEvent: { timestamp: SELECTED_DATE_TIME.getTime() },
    });
    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE_TIME]]);
  });

  it("cancels when the sheet closes", async () => {
    const { onCancel } = await renderPicker();

    fireEvent(screen.root, "close");

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
}

describe(
  `on ${Platform.OS}`,
  Platform.select({ android: defineAndroidTests, ios: defineIosTests }),
);
