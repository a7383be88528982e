import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotLoaded, Page } from "@/common/components";
import { isUnsent, useDrafts } from "@/common/services/drafts";
import { QuotationEditor } from "../components/QuotationEditor";
import { useQuotation } from "../hooks/useQuotation";
import type { Opened } from "../hooks/useQuotationForm";

/** `id` is a quotation's, or that of a draft on this phone. */
function OpenQuotation({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useDrafts();
  const draft = drafts?.find((one) => one.id === id || (isUnsent(one) && one.base?.id === id));
  // The editor follows its quotation by itself, and must not close under the user's fingers.
  const [opened, setOpened] = useState<Opened>();
  const {
    data: stored,
    error,
    refetch,
  } = useQuotation(drafts && !opened ? (draft ? draft.base?.id : id) : undefined);
  if (opened) return <QuotationEditor {...opened} />;
  if (stored || (draft && isUnsent(draft))) setOpened({ stored, draft });
  return (
    <Page title={t("quotations.one")}>
      <NotLoaded error={error} refetch={refetch} />
    </Page>
  );
}

export function QuotationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OpenQuotation key={id} id={id} />;
}
