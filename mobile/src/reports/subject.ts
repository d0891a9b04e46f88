import type { Content } from "@glannau/core/content/content";
import type { Site } from "@glannau/core/content/site";
import type { Species } from "@glannau/core/content/species";
import type { ReportType } from "@glannau/core/reports/report";

import type { IconName } from "@/ui/Icon";

import type { ReportValues } from "./report";

/** What a report is about. */
export type Subject = Species | Site;

export function isSpecies(subject: Subject): subject is Species {
  return "scientificName" in subject;
}

export function getSubjectId({ type, siteId, speciesId }: ReportValues): string | undefined {
  return type === "archaeology" ? siteId : speciesId;
}

export function findSubject(values: ReportValues, content: Content): Subject | undefined {
  const subjects: Subject[] = values.type === "archaeology" ? content.sites : content.species;
  const subjectId = getSubjectId(values);
  return subjects.find(({ id }) => id === subjectId);
}

export function getSubjectIcon(type: ReportType): IconName {
  return type === "archaeology" ? "ship-wheel" : "binoculars";
}
