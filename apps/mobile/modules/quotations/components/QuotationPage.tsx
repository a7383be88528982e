import { PENDING_NUMBER, type Quotation } from "@bqs/domain/quotations";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Col, Page } from "@/common/components";
import { space } from "@/common/theme";
import { StatusTags } from "./StatusTags";

interface Props {
  /** Absent until the first save. */
  quotation?: Quotation;
  footer: ReactNode;
  children: ReactNode;
}

export function QuotationPage({ quotation, ...parts }: Props): ReactElement {
  const { t } = useTranslation();
  if (!quotation) return <Page title={t("quotations.new")} {...parts} />;
  const tags = (
    <Col style={{ paddingRight: space.md }}>
      <StatusTags quotation={quotation} />
    </Col>
  );
  return <Page title={quotation.number ?? PENDING_NUMBER} actions={tags} {...parts} />;
}
