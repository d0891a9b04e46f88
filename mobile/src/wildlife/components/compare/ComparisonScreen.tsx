import type { Species } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ContentText } from "@/content/components/ContentText";
import { useContentItem } from "@/content/contentStore";
import { Grid } from "@/ui/Grid";
import { NavigationHeader } from "@/ui/Header";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { NumberedRow } from "@/ui/NumberBadge";
import { ScrollScreen } from "@/ui/Screen";
import { SeasonBar } from "@/ui/SeasonBar";
import { Tag, TagList } from "@/ui/Tag";
import { useIsLargeText } from "@/ui/useLayout";

import { useCurrentMonth } from "../../hooks/useCurrentMonth";
import { ComparisonPicture } from "./ComparisonPicture";
import { COLUMN_GAP, ComparisonRow } from "./ComparisonRow";

/** What the other member of `pair` says of `species`. */
function Difference({
  species,
  pair,
}: {
  species: Species;
  pair: readonly Species[];
}): ReactElement | null {
  const entry = pair
    .flatMap(({ similarSpecies }) => similarSpecies)
    .find(({ speciesId }) => speciesId === species.id);
  return entry ? <ContentText item={entry} field="difference" variant="secondary" /> : null;
}

interface ComparisonScreenProps {
  speciesId: string;
  otherSpeciesId: string | undefined;
}

export function ComparisonScreen({
  speciesId,
  otherSpeciesId,
}: ComparisonScreenProps): ReactElement {
  const { t } = useTranslation();
  const currentMonth = useCurrentMonth();
  const columnCount = useIsLargeText() ? 1 : 2;
  const firstSpecies = useContentItem("species", speciesId);
  const secondSpecies = useContentItem("species", otherSpeciesId);
  if (!firstSpecies || !secondSpecies || firstSpecies === secondSpecies) return <NotFoundScreen />;

  const pair = [firstSpecies, secondSpecies];
  const layout = { pair, columnCount };
  return (
    <ScrollScreen header={<NavigationHeader title={t("wildlife.compare.title")} />}>
      <Grid columnCount={columnCount} gap={COLUMN_GAP}>
        {pair.map((species) => (
          <ComparisonPicture key={species.id} species={species} columnCount={columnCount} />
        ))}
      </Grid>
      <ComparisonRow
        {...layout}
        title={t("wildlife.compare.difference")}
        renderCell={(species) => <Difference species={species} pair={pair} />}
      />
      <ComparisonRow
        {...layout}
        title={t("wildlife.compare.fieldMarks")}
        rowCount={Math.max(...pair.map(({ fieldMarks }) => fieldMarks.length))}
        renderCell={({ fieldMarks }, rowIndex) =>
          rowIndex < fieldMarks.length && (
            <NumberedRow value={rowIndex + 1}>
              <ContentText item={fieldMarks[rowIndex]} field="text" variant="secondary" />
            </NumberedRow>
          )
        }
      />
      <ComparisonRow
        {...layout}
        title={t("wildlife.compare.size")}
        renderCell={(species) => <ContentText item={species} field="size" variant="bodyStrong" />}
      />
      <ComparisonRow
        {...layout}
        title={t("wildlife.compare.habitats")}
        renderCell={({ habitats }) => (
          <TagList>
            {habitats.map((habitat) => (
              <Tag key={habitat} label={t(`wildlife.habitats.${habitat}`)} />
            ))}
          </TagList>
        )}
      />
      <ComparisonRow
        pair={pair}
        columnCount={1}
        title={t("wildlife.detail.whenToLook")}
        renderCell={({ months }) => <SeasonBar activeMonths={months} currentMonth={currentMonth} />}
      />
    </ScrollScreen>
  );
}
