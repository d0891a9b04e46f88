import type { ComponentProps, ReactElement } from "react";

import { ListRow } from "@/ui/ListRow";
import { NumberBadge } from "@/ui/NumberBadge";
import { useIsLargeText } from "@/ui/useLayout";

interface NumberedListRowProps extends ComponentProps<typeof ListRow> {
  /** The number of the row's marker on a map. */
  value: number;
}

export function NumberedListRow({ value, title, ...rowProps }: NumberedListRowProps): ReactElement {
  // ListRow drops its leading badge at large text sizes.
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      leading={<NumberBadge value={value} />}
      title={isLargeText ? `${value}. ${title}` : title}
      {...rowProps}
    />
  );
}
