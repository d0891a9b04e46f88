// Runs a photo upload through the FormData, File and fetch that a phone uses. Node's accept parts
// that these refuse, and the reverse.
import { fetch } from "expo/fetch";

import { nativeFiles } from "@/native/files";
import { createReportApi } from "@/reports/queue/reportApi";

import { createPhoto } from "../reports/factories";
import { installTestServices } from "../support/services";

const { NativeRequest, NativeResponse } = globalThis.expo.modules.ExpoFetchModule;

/** Does what Expo's runtime does at start-up, which the Jest preset skips. */
function installNativeFormData() {
  const { installFormDataPatch } = jest.requireActual("expo/src/winter/FormData");
  const { default: NativeFormData } = jest.requireActual("react-native/Libraries/Network/FormData");
  globalThis.FormData = installFormDataPatch(NativeFormData);
}

it("posts a stored photo as a file part named by its photoId", async () => {
  installNativeFormData();
  installTestServices({ fetch, files: nativeFiles });
  const startRequest = jest.spyOn(NativeRequest.prototype, "start");
  Object.assign(NativeResponse.prototype, {
    status: 200,
    _rawHeaders: [["content-type", "application/json; charset=utf-8"]],
    text: async () => '{"photoIds":["p1"]}',
  });
  await nativeFiles.writeFile("report-photos/p1.jpg", "JPEG");

  await createReportApi().postPhoto("s1", createPhoto("p1"), new AbortController().signal);

  const [url, { headers }, body] = startRequest.mock.lastCall;
  const [, boundary] = new Headers(headers).get("content-type").split("; boundary=");
  expect(url).toBe("https://api.example.org/reports/s1/photos");
  expect(new TextDecoder().decode(body).split("\r\n")).toEqual([
    `--${boundary}`,
    'content-disposition: form-data; name="p1"; filename="p1.jpg"',
    "",
    "JPEG",
    `--${boundary}--`,
    "",
  ]);
});
