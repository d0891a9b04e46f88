import type { Content, ContentItem, ContentType } from "@glannau/core/content/content";
import { proxy, ref, useSnapshot } from "valtio";
import { subscribeKey } from "valtio/utils";

import type { Unsubscribe } from "@/services/subscription";

import { BUNDLED_STATE } from "./bundledContent";
import type { ContentState } from "./contentState";

// ref() keeps the content a plain object: it is replaced whole, and native views freeze their props.
const state = proxy<ContentState>({
  content: ref(BUNDLED_STATE.content),
  mediaSizes: ref(BUNDLED_STATE.mediaSizes),
});

export function getContent(): Content {
  return state.content;
}

export function setContent(content: Content): void {
  state.content = ref(content);
}

export function getContentState(): ContentState {
  return { ...state };
}

export function setContentState({ content, mediaSizes, lastSync }: ContentState): void {
  setContent(content);
  state.mediaSizes = ref(mediaSizes);
  state.lastSync = lastSync && ref(lastSync);
}

/** Calls `listener` after the content changes. The types that did not change keep their arrays. */
export function onContentChange(listener: () => void): Unsubscribe {
  return subscribeKey(state, "content", listener);
}

export function useContentState(): ContentState {
  return useSnapshot(state) as ContentState;
}

export function useContent(): Content {
  return useContentState().content;
}

export function useContentItem<Type extends ContentType>(
  type: Type,
  id: string | undefined,
): ContentItem<Type> | undefined {
  const items: ContentItem<Type>[] = useContent()[type];
  return items.find((item) => item.id === id);
}
