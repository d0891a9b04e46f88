import { sortByName } from "@/search/sortByName";

function sortNames(names, language) {
  const items = names.map((name) => ({ nameEn: name, nameCy: name }));
  return sortByName(items, language).map(({ nameEn }) => nameEn);
}

it.each([
  ["Cwtiad", "Chwistrell"],
  ["Chwistrell", "Delysg"],
  ["Lwc", "Llamhidydd"],
  ["Rwber", "Rhosyn"],
  ["Llong", "Llom"],
  ["Môr-wennol", "Moresg"],
])("puts %s before %s in Welsh", (firstName, secondName) => {
  expect(sortNames([secondName, firstName], "cy")).toEqual([firstName, secondName]);
});

it("treats ch as two letters in English", () => {
  expect(sortNames(["Curlew", "Chough"], "en")).toEqual(["Chough", "Curlew"]);
});

it("sorts an item with no Welsh name by its English name", () => {
  const puffin = { nameEn: "Puffin", nameCy: "Pâl" };
  const twite = { nameEn: "Twite", nameCy: "" };

  expect(sortByName([twite, puffin], "cy")).toEqual([puffin, twite]);
});
