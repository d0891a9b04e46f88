import snapshot from "../../assets/content/snapshot.json";
import snapshotInfo from "../../assets/content/snapshotInfo.json";
import type { ContentState } from "./contentState";

export const BUNDLED_STATE: ContentState = { content: snapshot, mediaSizes: {} };
export const SNAPSHOT_GENERATED_AT = snapshotInfo.generatedAt;
