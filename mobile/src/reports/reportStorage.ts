import AsyncStorage from "@react-native-async-storage/async-storage";

import { logFailure } from "@/logging/logFailure";
import { parseStoredValue, writeStoredValue } from "@/storage/storedValue";

import type { ReportStorage } from "./queue/reportRepository";
import { type Report, reportSchema } from "./report";

const KEY_PREFIX = "report:";

async function getReportKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(KEY_PREFIX));
}

/** Returns undefined if the value is corrupt or the read fails, so that the other reports load. */
async function readReport(key: string): Promise<Report | undefined> {
  try {
    return parseStoredValue((await AsyncStorage.getItem(key)) ?? "", reportSchema);
  } catch (error) {
    logFailure("read a stored report", error);
    return undefined;
  }
}

/** One AsyncStorage key per report, so that no write can damage another report. */
export const reportStorage: ReportStorage = {
  async readAll() {
    const keys = await getReportKeys();
    const results = await Promise.all(keys.map(readReport));
    const reports = results.filter((report) => report !== undefined);
    return { reports, unreadableCount: keys.length - reports.length };
  },
  write: (report) => writeStoredValue(KEY_PREFIX + report.localId, report),
  remove: (localId) => AsyncStorage.removeItem(KEY_PREFIX + localId),
  async removeAll() {
    const keys = await getReportKeys();
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
