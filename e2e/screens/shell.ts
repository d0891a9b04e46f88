import { defineScreen } from "../support/defineScreen";

defineScreen("not-found", { path: "/no-such-page" });
