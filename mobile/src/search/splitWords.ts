const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['‘’ʼ`]/g;

/** Returns the words of `text` in lower case, without accents or apostrophes. Hyphens divide words. */
export function splitWords(text: string): string[] {
  const foldedText = text.normalize("NFD").replace(COMBINING_MARKS, "").replace(APOSTROPHES, "");
  return foldedText.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}
