import { getLondonDate, getLondonInstant, getLondonTime } from "@glannau/core/time/londonTime";
import { clear as clearStoredFiles } from "idb-keyval";
import type { ReactElement } from "react";

import { runInBackground } from "@/logging/logFailure";

import { device } from "../device";
import { SERVER_MODES } from "../deviceState";
import { runPeriodicTask } from "../standIns/backgroundTask";
import { DeviceCheckbox, DeviceSelect } from "./DeviceFields";

function restartAtTime(form: FormData): void {
  const [date, time] = String(form.get("dateTime")).split("T");
  device.clockOffsetMs += getLondonInstant(date, time).getTime() - Date.now();
  window.location.reload();
}

async function reinstallApp(): Promise<void> {
  await clearStoredFiles();
  localStorage.clear();
  window.location.assign("/");
}

function restartAtRealTime(): void {
  device.clockOffsetMs = 0;
  window.location.reload();
}

export function PhoneControls(): ReactElement {
  const now = new Date();
  return (
    <section>
      <h2>Phone</h2>
      <DeviceCheckbox label="Network" field="isOnline" />
      <DeviceSelect label="Server" field="serverMode" options={SERVER_MODES} />
      <form action={restartAtTime} style={{ display: "contents" }}>
        <label>
          Date in Wales
          <input
            required
            type="datetime-local"
            name="dateTime"
            defaultValue={`${getLondonDate(now)}T${getLondonTime(now)}`}
          />
        </label>
        <button type="submit">Restart at this date</button>
      </form>
      <p>The real server refuses a report dated in the future, so pick last September for seals.</p>
      <button onClick={restartAtRealTime}>Restart at the real date</button>
      <button onClick={runPeriodicTask}>Run the background task</button>
      <button onClick={() => runInBackground("reinstall the app", reinstallApp())}>
        Reinstall
      </button>
    </section>
  );
}
