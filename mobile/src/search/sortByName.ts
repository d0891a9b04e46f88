// Intl.Collator depends on the OS having Welsh locale data, so the order is computed here.
import {
  type Bilingual,
  getLocalizedText,
  type Language,
} from "@glannau/core/content/localizedText";

import { splitWords } from "./splitWords";

const WELSH_DIGRAPHS = /ch|dd|ff|ng|ll|ph|rh|th/g;

/** A digraph is the letter after its first character, except that ng follows g. "~" sorts after "z". */
function getDigraphSortKey(digraph: string): string {
  return digraph === "ng" ? "g~" : `${digraph[0]}~`;
}

function getSortKey(name: string, language: Language): string {
  const foldedName = splitWords(name).join(" ");
  return language === "cy" ? foldedName.replace(WELSH_DIGRAPHS, getDigraphSortKey) : foldedName;
}

/** Returns a copy of `items`, ordered by their name in `language` under that language's alphabet. */
export function sortByName<Item extends Bilingual<"name">>(
  items: readonly Item[],
  language: Language,
): Item[] {
  return items
    .map((item) => ({
      item,
      key: getSortKey(getLocalizedText(item, "name", language).text, language),
    }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
