import { setServices } from "@/services/services";

import { createTestAlertServices } from "./alertServices";
import { createTestFiles } from "./files";
import { createTestMapServices } from "./mapServices";
import { createTestNetwork } from "./network";
import { createTestPhotoServices } from "./photoServices";
import { createTestViewerServices } from "./viewerServices";

/** Installs and returns a test double of every service. The server is unreachable unless `overrides` has a `fetch`. */
export function installTestServices(overrides = {}) {
  const services = {
    apiBaseUrl: "https://api.example.org",
    fetch: jest.fn().mockRejectedValue(new TypeError("Network request failed")),
    backgroundTask: { define: jest.fn(), schedule: jest.fn(async () => {}) },
    dialogs: {
      requestConfirmation: jest.fn(async () => true),
      openSystemSettings: jest.fn(async () => {}),
    },
    files: createTestFiles(),
    network: createTestNetwork(),
    DatePicker: jest.fn(() => null),
    ...createTestAlertServices(),
    ...createTestMapServices(),
    ...createTestPhotoServices(),
    ...createTestViewerServices(),
    ...overrides,
  };
  setServices(services);
  return services;
}
