import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useContent } from "@/content/contentStore";

import type { Report } from "../report";
import { findSubject, getSubjectIcon } from "../subject";
import { LocalPhoto } from "./LocalPhoto";
import { SubjectImage } from "./SubjectImage";

interface ReportPictureProps {
  report: Report;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** The report's first photo, or else the guide's picture of its species or site. */
export function ReportPicture({ report, style }: ReportPictureProps): ReactElement {
  const subject = findSubject(report, useContent());
  const photo = report.photos.at(0);
  return (
    <View style={[styles.frame, style]}>
      <SubjectImage
        subject={subject}
        fallbackIcon={getSubjectIcon(report.type)}
        style={StyleSheet.absoluteFill}
      />
      {photo && <LocalPhoto photo={photo} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
