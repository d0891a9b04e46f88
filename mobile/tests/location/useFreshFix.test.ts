import { act, renderHook } from "@testing-library/react-native";

import { useFreshFix } from "@/location/hooks/useFreshFix";
import { refreshLocationPermission, requestLocationAccess } from "@/location/locationStore";

import { installTestServices } from "../support/services";

it("ignores a cached fix that is 20 minutes old", async () => {
  const { location } = installTestServices();
  await refreshLocationPermission();
  const { result } = renderHook(() => useFreshFix());

  act(() => location.emitFix({ lat: 52, lon: -5, timestampMs: Date.now() - 20 * 60_000 }));

  expect(result.current).toBeUndefined();
});

it("starts watching when permission is granted", async () => {
  const { location } = installTestServices();
  location.setPermission({ access: "undetermined" });
  location.emitFix({ lat: 52, lon: -5 });
  await refreshLocationPermission();
  const { result } = renderHook(() => useFreshFix());
  expect(result.current).toBeUndefined();

  await act(() => requestLocationAccess("whileUsing"));

  expect(result.current).toMatchObject({ lat: 52, lon: -5 });
});
