import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";

import { imageCodec } from "../imageCodec";

jest.mock("expo-file-system", () => ({}));
jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

function mockNativeObjects() {
  const source = { release: jest.fn() };
  const imageRef = { width: 40, height: 30, saveAsync: jest.fn() };
  const context = { renderAsync: jest.fn(async () => imageRef), release: jest.fn() };
  Image.loadAsync.mockReset().mockResolvedValue(source);
  ImageManipulator.manipulate.mockReturnValue(context);
  return { source, imageRef, context };
}

test("subsamples through expo-image with equal bounds", async () => {
  mockNativeObjects();

  await imageCodec.decodeImage("file:///a.jpg", 2000);

  expect(Image.loadAsync).toHaveBeenCalledWith("file:///a.jpg", {
    maxWidth: 2000,
    maxHeight: 2000,
  });
});

test("bypasses the caching loader when there is no bound", async () => {
  mockNativeObjects();

  await imageCodec.decodeImage("file:///a.jpg");

  expect(Image.loadAsync).not.toHaveBeenCalled();
});

test("releases the source and the context when rendering fails", async () => {
  const { source, context } = mockNativeObjects();
  context.renderAsync.mockRejectedValue(new Error("out of memory"));

  await expect(imageCodec.decodeImage("file:///a.jpg", 2000)).rejects.toThrow("out of memory");

  expect(source.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test("passes JPEG quality as compress", async () => {
  const { imageRef } = mockNativeObjects();
  const image = await imageCodec.decodeImage("file:///a.jpg");

  await image.encode({ format: "jpeg", quality: 0.65 });

  expect(imageRef.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.65 });
});
