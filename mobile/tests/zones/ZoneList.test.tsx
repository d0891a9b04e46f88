import { fireEvent, renderAsync, screen } from "@testing-library/react-native";

import { ZoneList } from "@/zones/components/ZoneList";

import { createZone } from "./factories";

it("reveals the rows after the first 25 on request", async () => {
  const zones = Array.from({ length: 26 }, (_value, index) =>
    createZone({ id: `zone-${index + 1}`, nameEn: `Zone ${index + 1}` }),
  );
  await renderAsync(<ZoneList zones={zones} onSelect={jest.fn()} />);
  expect(screen.queryByText("Zone 26")).toBeNull();

  fireEvent.press(screen.getByLabelText("Show more (1)"));

  expect(screen.getByText("Zone 26")).toBeOnTheScreen();
});
