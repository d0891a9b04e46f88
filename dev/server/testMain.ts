// The browser tests' entry point. Unlike main.ts, it writes nothing into content/.
import { startDevServer } from "./startDevServer";

void startDevServer();
