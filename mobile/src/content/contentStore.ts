import type { Content, ContentItem, ContentType } from "@glannau/core/content/content";
import { proxy, ref, useSnapshot } from "valtio";

import bundledContent from "../../assets/content/snapshot.json";

// ref() keeps the content a plain object: it is replaced whole, and native views freeze their props.
const state = proxy({ content: ref<Content>(bundledContent) });

export function getContent(): Content {
  return state.content;
}

export function setContent(content: Content): void {
  state.content = ref(content);
}

export function useContent(): Content {
  return useSnapshot(state).content;
}

export function useContentItem<Type extends ContentType>(
  type: Type,
  id: string | undefined,
): ContentItem<Type> | undefined {
  const items: ContentItem<Type>[] = useContent()[type];
  return items.find((item) => item.id === id);
}
