import type { Content } from "@glannau/core/content/content";
import type { Species } from "@glannau/core/content/species";
import { MIN_COUNT } from "@glannau/core/reports/limits";
import { REPORT_TYPES, type ReportType } from "@glannau/core/reports/report";
import { ARCHAEOLOGY_CENTRE_ID, findRecordsCentreId } from "@glannau/core/reports/routing";

import { getReportPoint, type ReportValues } from "../report";
import { isSpecies, type Subject } from "../subject";

/** The parameters of `/report/new`. A link can hold anything, so unknown values are ignored. */
export interface NewReportParams {
  type?: string;
  speciesId?: string;
  siteId?: string;
  /** "true" preselects "Not sure", or "A new site" for archaeology. */
  unidentified?: string;
}

type ContactDetails = Pick<ReportValues, "contactName" | "contactEmail">;

export function isSpeciesOfType(species: Species, type: ReportType): boolean {
  if (type === "invasive") return species.isInvasive;
  if (type === "safariBig5") return species.isBig5;
  return type === "wildlife";
}

/**
 * Returns the changes for choosing `subject`, or "Not sure" or "A new site" if it is undefined. An
 * invasive species makes the report invasive.
 */
export function getSubjectChanges(type: ReportType, subject?: Subject): Partial<ReportValues> {
  if (subject === undefined)
    return { speciesId: undefined, siteId: undefined, isUnidentified: true };
  if (!isSpecies(subject))
    return { type: "archaeology", siteId: subject.id, isUnidentified: false };

  const matchingType = isSpeciesOfType(subject, type) ? type : "wildlife";
  return {
    type: subject.isInvasive ? "invasive" : matchingType,
    speciesId: subject.id,
    isUnidentified: false,
  };
}

/** Returns the changes for switching to `type`, which clear a chosen `species` of another type. */
export function getTypeChanges(type: ReportType, species?: Species): Partial<ReportValues> {
  const isMismatch = type !== "archaeology" && species && !isSpeciesOfType(species, type);
  return isMismatch ? { type, speciesId: undefined } : { type };
}

export function createInitialValues(
  params: NewReportParams,
  content: Pick<Content, "species" | "sites">,
  { contactName, contactEmail }: ContactDetails,
  now: Date,
): ReportValues {
  const type = REPORT_TYPES.find((knownType) => knownType === params.type) ?? "wildlife";
  const subject =
    content.species.find(({ id }) => id === params.speciesId) ??
    content.sites.find(({ id }) => id === params.siteId);
  return {
    type,
    isUnidentified: params.unidentified === "true",
    observedAt: now.toISOString(),
    count: MIN_COUNT,
    notes: "",
    photos: [],
    contactName,
    contactEmail,
    consent: false,
    ...(subject && getSubjectChanges(type, subject)),
  };
}

/** Returns the id of the centre that would receive `values`, or undefined until a position decides it. */
export function findRecipientId(values: ReportValues, areas: Content["areas"]): string | undefined {
  const point = getReportPoint(values);
  if (point) return findRecordsCentreId({ type: values.type, ...point }, areas);
  return values.type === "archaeology" ? ARCHAEOLOGY_CENTRE_ID : undefined;
}

/** Returns true if `changes` send the report to another centre than the one that the consent named. */
export function isConsentInvalidated(
  values: ReportValues,
  changes: Partial<ReportValues>,
  areas: Content["areas"],
): boolean {
  const namedId = values.consent ? findRecipientId(values, areas) : undefined;
  return namedId !== undefined && namedId !== findRecipientId({ ...values, ...changes }, areas);
}

/** Returns undefined for blank `text`, and 0, which validation refuses, for any but digits. */
export function parseCount(text: string): number | undefined {
  const trimmedText = text.trim();
  if (trimmedText === "") return undefined;
  return /^\d+$/.test(trimmedText) ? Number(trimmedText) : 0;
}
