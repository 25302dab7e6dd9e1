import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionHeading } from "../../components/ui/Group";
import { ListFooterButton } from "../../components/ui/ListFooterButton";

const COLLAPSED_ROW_COUNT = 5;

interface Props {
  title: string;
  children: ReactElement[];
}

/** The results of one type. It starts collapsed, so that the other types stay within reach. */
export function ResultSection({
  title,
  children: rows
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = rows.length - visibleRows.length;
  return (
    <>
      <SectionHeading title={title} />
      {visibleRows}
      {hiddenCount > 0 && (
        <ListFooterButton
          label={t("search.showMore", { hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
