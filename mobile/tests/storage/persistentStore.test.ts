import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { createPersistentStore } from "@/storage/persistentStore";

jest.mock("@/logging/logFailure");

const STORED_TEXT = '{"version":1,"data":{"name":"Skomer","count":3}}';

function createStore() {
  return createPersistentStore(
    "test",
    z.object({ name: z.string().default(""), count: z.number().default(0) }),
  );
}

it("loads a value in format version 1", async () => {
  await AsyncStorage.setItem("test", STORED_TEXT);
  const store = createStore();

  await store.load();

  expect(store.state).toEqual({ name: "Skomer", count: 3 });
});

it("has stored an update by the time it resolves", async () => {
  await createStore().update({ name: "Skomer", count: 3 });

  expect(await AsyncStorage.getItem("test")).toBe(STORED_TEXT);
});

it("keeps the stored fields when an update follows a failed read", async () => {
  await AsyncStorage.setItem("test", STORED_TEXT);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("I/O error"));
  const store = createStore();
  await expect(store.load()).rejects.toThrow("I/O error");

  await store.update({ count: 4 });

  expect(JSON.parse(await AsyncStorage.getItem("test")).data).toEqual({ name: "Skomer", count: 4 });
});

it("keeps a copy of a corrupt value", async () => {
  await AsyncStorage.setItem("test", '{"version":1,"da');

  await createStore().update({ count: 1 });

  expect(await AsyncStorage.getItem("test.corrupt")).toBe('{"version":1,"da');
});

it("rejects an update that storage refuses", async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));

  await expect(createStore().update({ count: 1 })).rejects.toThrow("Disk full");
});

it("restores the defaults on reset", async () => {
  const store = createStore();
  await store.update({ count: 1 });

  await store.reset();

  expect(store.state.count).toBe(0);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
