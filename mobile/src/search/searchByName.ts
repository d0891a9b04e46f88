import type { Bilingual } from "@glannau/core/content/localizedText";
import MiniSearch, { type Query } from "minisearch";

import { splitWords } from "./splitWords";

interface SearchableItem extends Bilingual<"name"> {
  scientificName?: string;
  aliases?: readonly string[];
}

const WORD_FIELDS = ["nameEn", "nameCy", "scientificName", "aliases"];
const FIELD_BOOSTS = { nameEn: 3, nameCy: 3, aliases: 1.5 };

/** A shorter word is within one edit of too many others. */
const MIN_TYPO_WORD_LENGTH = 4;

/** MiniSearch rounds this to one edit in a word of up to six letters, and two from seven. */
const MAX_EDITS_PER_CHARACTER = 0.22;

const indexes = new WeakMap<readonly SearchableItem[], MiniSearch>();

/** Returns each tail of `name` without spaces: "blackbackedgull" for "Great black-backed gull". */
function getCompoundWords(name: string): string[] {
  const words = splitWords(name);
  return words.slice(0, -1).map((_word, index) => words.slice(index).join(""));
}

function createIndex(items: readonly SearchableItem[]): MiniSearch {
  const index = new MiniSearch({
    fields: [...WORD_FIELDS, "compoundWords"],
    tokenize: splitWords,
    searchOptions: { prefix: true, boost: FIELD_BOOSTS },
  });
  items.forEach(({ nameEn, nameCy, scientificName, aliases = [] }, itemIndex) => {
    const compoundWords = [nameEn, nameCy].flatMap(getCompoundWords).join(" ");
    index.add({
      id: itemIndex,
      nameEn,
      nameCy,
      scientificName,
      aliases: aliases.join(" "),
      compoundWords,
    });
  });
  return index;
}

function getIndex(items: readonly SearchableItem[]): MiniSearch {
  const index = indexes.get(items) ?? createIndex(items);
  indexes.set(items, index);
  return index;
}

/** Matches every word, or all of them as one word, as "oyster catcher" does "oystercatcher". */
function createPrefixQuery(words: string[]): Query {
  const everyWord: Query = { combineWith: "AND", fields: WORD_FIELDS, queries: words };
  return words.length > 1 ? { combineWith: "OR", queries: [everyWord, words.join("")] } : everyWord;
}

/** Returns `word` with each adjacent pair of letters swapped, which MiniSearch counts as two edits. */
function getTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_letter, index) =>
      word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

function createTypoQuery(word: string): Query {
  if (word.length < MIN_TYPO_WORD_LENGTH) return word;
  const fuzzyQuery: Query = { fuzzy: MAX_EDITS_PER_CHARACTER, queries: [word] };
  return { combineWith: "OR", queries: [fuzzyQuery, ...getTranspositions(word)] };
}

/**
 * Returns the `items` whose English, Welsh or scientific name or alias matches `query`, best first.
 * Typos are considered only if nothing matches as typed, so that "seal" does not list "sea bass".
 * A blank `query` matches nothing. The index is built on first use and cached per `items` array.
 */
export function searchByName<Item extends SearchableItem>(
  items: readonly Item[],
  query: string,
): Item[] {
  const index = getIndex(items);
  const words = splitWords(query);
  const prefixResults = index.search(createPrefixQuery(words));
  const results =
    prefixResults.length > 0
      ? prefixResults
      : index.search({ combineWith: "AND", queries: words.map(createTypoQuery) });
  return results.map(({ id }) => items[id as number]);
}
