import type { Content } from "@glannau/core/content/content";

declare const snapshot: Content;
export default snapshot;
