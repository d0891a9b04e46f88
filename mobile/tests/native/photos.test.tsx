import { render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { createRef } from "react";

import { NativeCameraView } from "@/native/NativeCameraView";
import { nativePhotos } from "@/native/photos";

jest.mock("expo-image-picker");

/** Mocks the native context of an image that decodes, upright, to `width` by `height`. */
function mockDecodedImage(width, height) {
  const release = jest.fn();
  let scale = 1;
  const context = {
    release,
    resize: (size) => void (scale = size.width ? size.width / width : size.height / height),
    async renderAsync() {
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      return {
        ...size,
        release,
        saveAsync: async ({ format }) => ({ uri: `${size.width}x${size.height}.${format}` }),
      };
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

describe("encodeJpeg", () => {
  it.each([
    ["a 4032×3024 JPEG with orientation 6", 3024, 4032, "1536x2048.jpeg"],
    ["a 4032×3024 landscape", 4032, 3024, "2048x1536.jpeg"],
    ["an 800×600 photo, without enlarging it", 800, 600, "800x600.jpeg"],
  ])("encodes %s", async (_description, width, height, expectedUri) => {
    mockDecodedImage(width, height);

    expect(await nativePhotos.encodeJpeg("file:///cache/a.heic", 2048)).toBe(expectedUri);
  });

  it("releases the context and both bitmaps", async () => {
    const { release } = mockDecodedImage(4032, 3024);

    await nativePhotos.encodeJpeg("file:///cache/a.heic", 2048);

    expect(release).toHaveBeenCalledTimes(3);
  });

  it.each([
    ["deletes a source in the cache", Paths.cache, false],
    ["keeps a source outside the cache", Paths.document, true],
  ])("%s", async (_description, directory, isExpectedToExist) => {
    mockDecodedImage(800, 600);
    const source = new File(directory, "source.heic");
    source.write("HEIC");

    await nativePhotos.encodeJpeg(source.uri, 2048);

    expect(source.exists).toBe(isExpectedToExist);
  });
});

describe("the library", () => {
  it("returns no photos if the user cancels", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativePhotos.pickPhotos(3)).toEqual([]);
  });

  it("asks for up to maxCount images", async () => {
    launchImageLibraryAsync.mockClear().mockResolvedValue({ canceled: true, assets: null });

    await nativePhotos.pickPhotos(3);

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({
        mediaTypes: ["images"],
        allowsMultipleSelection: true,
        selectionLimit: 3,
      }),
    );
  });

  it.each([
    [{ DateTimeOriginal: "2027:07:01 00:30:12" }, new Date("2027-06-30T23:30:00Z")],
    [{ DateTimeOriginal: "0000:00:00 00:00:00" }, undefined],
    [null, undefined],
  ])("reads the capture time of EXIF %j", async (exif, takenAt) => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: "file:///a.heic", exif }],
    });

    expect(await nativePhotos.pickPhotos(1)).toEqual([{ uri: "file:///a.heic", takenAt }]);
  });

  it.each([
    [null, []],
    [{ canceled: false, assets: [{ uri: "file:///a.jpg" }] }, [{ uri: "file:///a.jpg" }]],
  ])("converts the pending result %j", async (result, expectedPhotos) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await nativePhotos.getPendingPhotos()).toEqual(expectedPhotos);
  });
});

describe("the camera", () => {
  function renderCamera() {
    const props = { ref: createRef(), zoom: 0.3, onReady: jest.fn(), onError: jest.fn() };
    render(<NativeCameraView {...props} />);
    return props;
  }

  it.each([true, false])("reports a permission of %s", async (granted) => {
    jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue({ granted });

    expect(await nativePhotos.requestCameraAccess()).toBe(granted);
  });

  it("shows the back camera at the given zoom, with the flash off", () => {
    renderCamera();

    expect(screen.root.props).toMatchObject({ facing: "back", flashMode: "off", zoom: 0.3 });
  });

  it("passes on the native ready event", () => {
    const { onReady } = renderCamera();

    screen.root.props.onCameraReady();

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  it("passes on the native mount error", () => {
    const { onError } = renderCamera();

    screen.root.props.onMountError({ nativeEvent: { message: "In use" } });

    expect(onError).toHaveBeenCalledWith(new Error("In use"));
  });

  it("returns the URI of a picture", async () => {
    jest
      .spyOn(CameraView.prototype, "takePictureAsync")
      .mockResolvedValue({ uri: "file:///cache/a.jpg" });
    const { ref } = renderCamera();

    expect(await ref.current.takePhoto()).toBe("file:///cache/a.jpg");
  });
});
