import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

/** The format version in every AsyncStorage value. Raising it requires a migration in `parseStoredValue`. */
const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), data: z.unknown() });

/** Parses text that `writeStoredValue` wrote. Throws if it is corrupt or does not match `schema`. */
export function parseStoredValue<Value>(text: string, schema: z.ZodType<Value>): Value {
  return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
}

export function writeStoredValue(key: string, data: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, data }));
}
