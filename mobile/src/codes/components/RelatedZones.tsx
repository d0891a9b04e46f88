import type { Code } from "@glannau/core/content/code";
import type { ZoneType } from "@glannau/core/content/zone";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useContent } from "@/content/contentStore";
import { useLanguage } from "@/i18n/i18n";
import { sortByName } from "@/search/sortByName";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { ZoneIcon } from "@/zones/components/ZoneIcon";
import { ZoneList } from "@/zones/components/ZoneList";

import { groupRelatedZones } from "../relatedZones";

/** One row per zone type, each opening a sheet of its zones. A code can relate to 70 zones. */
export function RelatedZones({ code }: { code: Code }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const groups = groupRelatedZones(code, useContent().zones);
  const [selectedType, setSelectedType] = useState<ZoneType>();
  const selectedGroup = groups.find(({ type }) => type === selectedType);
  if (groups.length === 0) return null;

  return (
    <Section title={t("codes.relatedZones")}>
      <CardList>
        {groups.map(({ type, zones }) => (
          <ListRow
            key={type}
            leading={<ZoneIcon type={type} />}
            title={t(`zones.types.${type}.name`)}
            subtitle={t("codes.zoneCount", { count: zones.length })}
            onPress={() => setSelectedType(type)}
          />
        ))}
      </CardList>
      {selectedGroup && (
        <Sheet
          title={t(`zones.types.${selectedGroup.type}.name`)}
          onClose={() => setSelectedType(undefined)}
        >
          <ZoneList
            isTypeHidden
            zones={sortByName(selectedGroup.zones, language)}
            onSelect={(zoneId) => router.push(`/zones/${zoneId}`)}
          />
        </Sheet>
      )}
    </Section>
  );
}
