import { Buffer } from "node:buffer";

export function createTestFiles() {
  const contents = new Map();
  const listNames = (directory) =>
    [...contents.keys()].filter((name) => name.startsWith(`${directory}/`));
  const readBuffer = (name) => {
    if (!contents.has(name)) throw new Error(`File "${name}" does not exist`);
    return Buffer.from(contents.get(name));
  };

  return {
    contents,
    getUri: jest.fn((name) => `file:///documents/${name}`),
    getBlob: jest.fn((name) => new Blob([readBuffer(name)], { type: "image/jpeg" })),
    hasFile: jest.fn((name) => contents.has(name)),
    listFiles: jest.fn((directory) =>
      listNames(directory).map((name) => name.slice(directory.length + 1)),
    ),
    readText: jest.fn(async (name) => readBuffer(name).toString()),
    readBase64: jest.fn(async (name) => readBuffer(name).toString("base64")),
    writeFile: jest.fn(async (name, data) => void contents.set(name, data)),
    moveFile: jest.fn(async (sourceUri, name) => void contents.set(name, `bytes of ${sourceUri}`)),
    deleteFile: jest.fn(async (name) => void contents.delete(name)),
    deleteDirectory: jest.fn(async (directory) =>
      listNames(directory).forEach((name) => contents.delete(name)),
    ),
    readAsset: jest.fn(async () => new Uint8Array()),
  };
}
