import {
  getGridReference,
  getGridResolutionM,
  type GridResolutionM,
} from "@glannau/core/geo/gridReference";

import type { CentreReport } from "./centreReport";

const EMAIL_ADDRESS = /[^\s@]+@[^\s@]+/g;

export interface CsvFormat {
  fileName: string;
  /**
   * Excel reads a file as UTF-8 only if it starts with a byte-order mark; data pipelines expect
   * none.
   */
  hasByteOrderMark: boolean;
  isIncluded: (report: CentreReport) => boolean;
  /** The value of each column, by its heading. */
  columns: Record<string, (report: CentreReport) => string | number | null | undefined>;
}

/** Every report in full detail, for the centre's own staff. */
export const SPREADSHEET_FORMAT: CsvFormat = {
  fileName: "reports.csv",
  hasByteOrderMark: true,
  isIncluded: () => true,
  columns: {
    "Report ID": (report) => report.serverId,
    Revision: (report) => report.revision,
    "Report type": (report) => report.type,
    "Species or site ID": (report) => report.speciesId ?? report.siteId,
    "English name": (report) => report.nameEn,
    "Welsh name": (report) => report.nameCy,
    "Scientific name": (report) => report.scientificName,
    "Taxon version key": (report) => report.taxonKey,
    Sensitive: (report) => (report.isSensitive ? "yes" : "no"),
    NPRN: (report) => report.nprn,
    Condition: (report) => report.condition,
    Count: (report) => report.count,
    Date: (report) => report.observedOn,
    Time: (report) => report.observedTime,
    "Grid reference": (report) => report.gridReference,
    "Nearest place": (report) => report.placeNameEn,
    "Nearest place (Welsh)": (report) => report.placeNameCy,
    Latitude: (report) => report.lat,
    Longitude: (report) => report.lon,
    "Accuracy (m)": (report) => report.accuracyM,
    Notes: (report) => report.notes,
    "Recorder name": (report) => report.contactName,
    "Recorder e-mail": (report) => report.contactEmail,
    Licence: (report) => report.licence,
    Photos: (report) => report.photos.map(({ fileName }) => fileName).join(" | "),
    "Missing photos": (report) => report.missingPhotoCount,
    "Received (UTC)": (report) => report.receivedAt,
  },
};

function removeEmailAddresses(text: string): string {
  return text.includes("@") ? text.replace(EMAIL_ADDRESS, "[address removed]") : text;
}

function getRecorderName({ contactName }: CentreReport): string {
  return removeEmailAddresses(contactName ?? "Anonymous");
}

/** Returns a column that is empty for a sensitive report. */
function withholdIfSensitive(getValue: CsvFormat["columns"][string]): CsvFormat["columns"][string] {
  return (report) => (report.isSensitive ? null : getValue(report));
}

/** Returns the side of the published square: no finer than either the fix or the species' limit. */
function getPublishedResolutionM({ accuracyM, publicResolutionM }: CentreReport): GridResolutionM {
  return getGridResolutionM(Math.max(getGridResolutionM(accuracyM), publicResolutionM ?? 0));
}

/** Identified species in Darwin Core, for publication on the NBN Atlas. */
export const DARWIN_CORE_FORMAT: CsvFormat = {
  fileName: "occurrences.csv",
  hasByteOrderMark: false,
  isIncluded: (report) => report.speciesId !== null,
  columns: {
    occurrenceID: (report) => report.serverId,
    datasetName: () => "Glannau coastal sightings",
    institutionCode: (report) => report.recordsCentreId,
    license: (report) => report.licence,
    rightsHolder: getRecorderName,
    basisOfRecord: () => "HumanObservation",
    occurrenceStatus: () => "present",
    identificationVerificationStatus: () => "Unconfirmed - Not reviewed",
    scientificName: (report) => report.scientificName,
    vernacularName: (report) => report.nameEn ?? report.speciesId,
    taxonID: (report) => report.taxonKey,
    individualCount: (report) => report.count,
    eventDate: (report) => report.observedOn,
    // With the time, the same recorder's other sightings would give the position away.
    eventTime: withholdIfSensitive((report) => report.observedTime),
    gridReference: (report) => getGridReference(report, getPublishedResolutionM(report)),
    decimalLatitude: withholdIfSensitive((report) => report.lat),
    decimalLongitude: withholdIfSensitive((report) => report.lon),
    geodeticDatum: withholdIfSensitive(() => "WGS84"),
    // Darwin Core does not allow an uncertainty of 0.
    coordinateUncertaintyInMeters: withholdIfSensitive((report) =>
      Math.ceil(report.accuracyM || getPublishedResolutionM(report)),
    ),
    locality: withholdIfSensitive((report) => report.placeNameEn),
    recordedBy: getRecorderName,
    occurrenceRemarks: withholdIfSensitive((report) => removeEmailAddresses(report.notes)),
    dataGeneralizations: (report) =>
      report.isSensitive
        ? `Position generalised to a ${getPublishedResolutionM(report) / 1000} km grid square`
        : null,
  },
};
