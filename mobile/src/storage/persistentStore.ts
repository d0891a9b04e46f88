import AsyncStorage from "@react-native-async-storage/async-storage";
import { proxy } from "valtio";
import type { z } from "zod";

import { logFailure } from "@/logging/logFailure";

import { createSerialQueue } from "./serialQueue";
import { parseStoredValue, writeStoredValue } from "./storedValue";

interface PersistentStore<State> {
  /** A valtio proxy. Change it only through `update`. */
  state: State;
  /** Reads the stored state. Rejects if storage cannot be read. */
  load(): Promise<void>;
  /** Applies `changes` and resolves once they are stored. If storage fails, it rejects and they last until exit. */
  update(changes: Partial<State>): Promise<void>;
  /** Restores the defaults and removes the stored state. */
  reset(): Promise<void>;
}

/** Creates state kept under the AsyncStorage `key`. Every field of `schema` needs a default. */
export function createPersistentStore<State extends object>(
  key: string,
  schema: z.ZodType<State>,
): PersistentStore<State> {
  const state = proxy(schema.parse({}));
  const backupKey = `${key}.corrupt`;
  const enqueueTask = createSerialQueue();
  let isLoaded = false;
  let changesBeforeLoad: Partial<State> = {};

  async function loadState(): Promise<void> {
    const text = await AsyncStorage.getItem(key);
    let storedState = schema.parse({});
    if (text !== null) {
      try {
        storedState = parseStoredValue(text, schema);
      } catch (error) {
        logFailure(`parse the stored value "${key}"`, error);
        await AsyncStorage.setItem(backupKey, text);
      }
    }
    Object.assign(state, storedState, changesBeforeLoad);
    changesBeforeLoad = {};
    isLoaded = true;
  }

  async function saveState(): Promise<void> {
    // Writing before a successful read would replace the stored state with the defaults.
    if (!isLoaded) await loadState();
    await writeStoredValue(key, state);
  }

  async function resetState(): Promise<void> {
    await AsyncStorage.multiRemove([key, backupKey]);
    changesBeforeLoad = {};
    Object.assign(state, schema.parse({}));
  }

  return {
    state,
    load: () => enqueueTask(loadState),
    reset: () => enqueueTask(resetState),
    update: (changes) => {
      Object.assign(state, changes);
      if (!isLoaded) Object.assign(changesBeforeLoad, changes);
      return enqueueTask(saveState);
    },
  };
}
