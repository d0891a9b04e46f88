// `npm run dev`: starts the API, the phone's Metro server and the browser preview.
import concurrently from "concurrently";

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const expoEnvironment = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

console.log(`Browser preview   http://localhost:${PREVIEW_PORT}`);
console.log(`Metro for phones  http://localhost:${METRO_PORT}`);

// The commands are independent: without PostgreSQL the API exits, and the app runs on its bundled content.
const { result } = concurrently(
  [
    { name: "api", command: "tsx dev/server/main.ts" },
    {
      name: "metro",
      command: `npm start --silent --workspace mobile -- --port ${METRO_PORT}`,
      env: expoEnvironment,
    },
    {
      name: "preview",
      command: `npm start --silent --workspace dev -- --port ${PREVIEW_PORT}`,
      env: expoEnvironment,
    },
  ],
  { prefixColors: ["green", "magenta", "cyan"] },
);

// Each command has already printed its own failure.
result.catch(() => {
  process.exitCode = 1;
});
