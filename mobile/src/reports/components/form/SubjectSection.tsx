import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useContent } from "@/content/contentStore";
import { AppText } from "@/ui/AppText";
import { CardList } from "@/ui/Card";
import { FieldError } from "@/ui/FieldError";

import { getSubjectChanges } from "../../form/formValues";
import { getReportPoint, type ReportValues } from "../../report";
import { findSubject, getSubjectIcon, getSubjectId } from "../../subject";
import { ActionRow } from "../ActionRow";
import { SubjectPicker } from "../pickers/SubjectPicker";
import { OptionRow, SubjectRow } from "../pickers/SubjectRow";
import { UnidentifiedRow } from "../pickers/UnidentifiedRow";
import { CountStepper } from "./CountStepper";
import { FormSection, type SectionProps } from "./FormSection";

interface SelectionRowProps {
  values: ReportValues;
  onPress: () => void;
}

function SelectionRow({ values, onPress }: SelectionRowProps): ReactElement {
  const { t } = useTranslation();
  const subject = findSubject(values, useContent());
  const rowProps = { trailingIcon: "chevron-right", onPress } as const;
  if (subject) return <SubjectRow subject={subject} {...rowProps} />;
  if (values.isUnidentified) return <UnidentifiedRow type={values.type} {...rowProps} />;

  const prompt = values.type === "archaeology" ? "chooseSite" : "chooseSpecies";
  return (
    <OptionRow
      icon={getSubjectIcon(values.type)}
      title={t(`reports.subject.${prompt}`)}
      subtitle={t(`reports.subject.${prompt}Hint`)}
      {...rowProps}
    />
  );
}

export function SubjectSection({ ref, form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { values, errors, changeValues } = form;
  const isSite = values.type === "archaeology";

  return (
    <FormSection
      ref={ref}
      title={t(isSite ? "reports.subject.siteTitle" : "reports.subject.speciesTitle")}
    >
      <FieldError message={errors.subject} />
      <CardList>
        <SelectionRow values={values} onPress={() => setIsPickerOpen(true)} />
        {!isSite && (
          <ActionRow
            action={
              <CountStepper count={values.count} onChange={(count) => changeValues({ count })} />
            }
          >
            <AppText aria-hidden>{t("reports.subject.count")}</AppText>
          </ActionRow>
        )}
      </CardList>
      <FieldError message={errors.count} />
      {isPickerOpen && (
        <SubjectPicker
          type={values.type}
          selectedId={getSubjectId(values)}
          point={getReportPoint(values)}
          onSelect={(subject) => {
            changeValues(getSubjectChanges(values.type, subject));
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormSection>
  );
}
