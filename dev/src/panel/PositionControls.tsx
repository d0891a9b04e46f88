import { type ReactElement, useState } from "react";
import { useSnapshot } from "valtio";

import { device } from "../device";
import { DEFAULT_DEVICE_STATE, type SimulatedPosition } from "../deviceState";
import { PLACES } from "../places";
import { pausePlayback, playback, startPlayback, stopPlayback } from "../playback";

const PLACE_ACCURACY_M = 8;
const PLAYBACK_RATES = [1, 10, 30, 120];

const POSITION_FIELDS = [
  { name: "lat", label: "Latitude", min: -90, max: 90, decimalCount: 5 },
  { name: "lon", label: "Longitude", min: -180, max: 180, decimalCount: 5 },
  { name: "accuracyM", label: "Accuracy (m)", min: 1, max: 100_000, decimalCount: 0 },
] as const;

function moveDevice(position: SimulatedPosition): void {
  stopPlayback();
  device.position = position;
}

function moveDeviceToFormValues(form: FormData): void {
  const [lat, lon, accuracyM] = POSITION_FIELDS.map(({ name }) => Number(form.get(name)));
  moveDevice({ lat, lon, accuracyM });
}

function PlaybackControls(): ReactElement {
  const { isPlaying, rate } = useSnapshot(playback, { sync: true });
  return (
    <>
      <label>
        Playback speed
        <select
          value={rate}
          onChange={(event) => Object.assign(playback, { rate: Number(event.target.value) })}
        >
          {PLAYBACK_RATES.map((option) => (
            <option key={option} value={option}>{`${option}×`}</option>
          ))}
        </select>
      </label>
      <button onClick={isPlaying ? pausePlayback : startPlayback}>
        {isPlaying ? "Pause the paddle" : "Play a paddle from Martin’s Haven round Skomer"}
      </button>
    </>
  );
}

export function PositionControls(): ReactElement {
  const { position } = useSnapshot(device, { sync: true });
  const [positionBeforeLoss, setPositionBeforeLoss] = useState(DEFAULT_DEVICE_STATE.position);
  const placeIndex = PLACES.findIndex(
    ({ point }) => point.lat === position?.lat && point.lon === position.lon,
  );

  function setSignalLost(isLost: boolean): void {
    pausePlayback();
    if (isLost) setPositionBeforeLoss(device.position);
    Object.assign(device, { position: isLost ? null : positionBeforeLoss });
  }

  return (
    <section>
      <h2>Position</h2>
      <label>
        Place
        <select
          value={placeIndex}
          onChange={(event) =>
            moveDevice({ ...PLACES[Number(event.target.value)].point, accuracyM: PLACE_ACCURACY_M })
          }
        >
          <option disabled value={-1}>
            Elsewhere
          </option>
          {PLACES.map(({ label }, index) => (
            <option key={label} value={index}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <form
        key={JSON.stringify(position)}
        action={moveDeviceToFormValues}
        style={{ display: "contents" }}
      >
        {POSITION_FIELDS.map(({ label, decimalCount, ...input }) => (
          <label key={input.name}>
            {label}
            <input
              required
              type="number"
              step="any"
              defaultValue={position?.[input.name].toFixed(decimalCount)}
              {...input}
            />
          </label>
        ))}
        <button type="submit">Move here</button>
      </form>
      <label>
        GPS lost
        <input
          type="checkbox"
          checked={position === null}
          onChange={(event) => setSignalLost(event.target.checked)}
        />
      </label>
      <PlaybackControls />
    </section>
  );
}
