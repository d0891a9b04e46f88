import type { Colour, SizeClass, SpeciesKind } from "@glannau/core/content/species";

import type { IconName } from "@/ui/Icon";

import type { Setting } from "../../answers";

export const KIND_ILLUSTRATION_IDS: Record<SpeciesKind, string> = {
  gull: "herring-gull",
  "diving-bird": "puffin",
  wader: "oystercatcher",
  "land-bird": "stonechat",
  "furred-mammal": "grey-seal",
  dolphin: "bottlenose-dolphin",
  fish: "mackerel",
  crab: "shore-crab",
  shell: "common-cockle",
  "soft-animal": "compass-jellyfish",
  plant: "thrift",
  seaweed: "bladder-wrack",
};

export function getSettingIllustrationId(setting: Setting): string {
  return `habitat-${setting}`;
}

export const SIZE_ICONS: Record<SizeClass, IconName> = {
  tiny: "thumb-up",
  small: "hand-back-right",
  medium: "bag-personal",
  large: "human-child",
  huge: "hiking",
};

export const SWATCHES: Record<Colour, string> = {
  black: "#1D2226",
  white: "#FCFAF4",
  grey: "#9BA5A8",
  brown: "#7C5A3A",
  red: "#B9322C",
  orange: "#EA8331",
  yellow: "#EDCB4F",
  green: "#5A8F48",
  blue: "#4C7FC0",
  pink: "#D783B5",
};
