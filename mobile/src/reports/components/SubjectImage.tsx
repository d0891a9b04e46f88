import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import type { IconName } from "@/ui/Icon";

import { isSpecies, type Subject } from "../subject";

interface SubjectImageProps {
  subject: Subject | undefined;
  fallbackIcon: IconName;
  style: StyleProp<ViewStyle>;
}

export function SubjectImage({ subject, ...imageProps }: SubjectImageProps): ReactElement {
  const illustrationId = subject && (isSpecies(subject) ? subject.id : subject.illustrationId);
  return (
    <ContentImage illustrationId={illustrationId} photo={subject?.photos.at(0)} {...imageProps} />
  );
}
