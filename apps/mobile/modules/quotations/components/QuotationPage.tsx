import { PENDING_NUMBER, type Quotation } from "@bqs/domain/quotations";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Col, Page } from "@/common/components";
import type { Draft } from "@/common/services/drafts";
import { space } from "@/common/theme";
import { DraftTag } from "./DraftParts";
import { StatusTags } from "./StatusTags";

interface Props {
  /** Absent until the server has it. */
  quotation?: Quotation;
  unsent?: Draft;
  footer: ReactNode;
  children: ReactNode;
}

export function QuotationPage({ quotation, unsent, ...parts }: Props): ReactElement {
  const { t } = useTranslation();
  if (!quotation && !unsent) return <Page title={t("quotations.new")} {...parts} />;
  const tags = (
    <Col style={{ paddingRight: space.md }}>
      {unsent ? <DraftTag draft={unsent} /> : quotation && <StatusTags quotation={quotation} />}
    </Col>
  );
  return <Page title={quotation?.number ?? PENDING_NUMBER} actions={tags} {...parts} />;
}
