import { isLocked } from "@bqs/domain/quotations";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, Notice, Row } from "@/common/components";
import { DateField, FormProblem, NumberField } from "@/common/forms";
import { isUnsent } from "@/common/services/drafts";
import { ClientField } from "@/modules/clients";
import { useQuotationForm, type Opened } from "../hooks/useQuotationForm";
import { DecisionButtons } from "./DecisionButtons";
import { DiscardDraftButton, DraftNotice, useIsCopy } from "./DraftParts";
import { LinesEditor, LiveTotals } from "./LinesEditor";
import { LockedQuotation } from "./LockedQuotation";
import { MoreActions } from "./MoreActions";
import { QuotationPage } from "./QuotationPage";

export function QuotationEditor(opened: Opened): ReactElement {
  const { t } = useTranslation();
  const { form, stored, draft, busyWith, isOvertaken, save, share, takeTheirs, keepMine } =
    useQuotationForm(opened);
  const { control, formState } = form;
  const isCopy = useIsCopy(stored?.id) && stored?.status === "draft";
  const unsent = draft && isUnsent(draft) ? draft : undefined;
  const locked = stored !== undefined && isLocked(stored.status) && !unsent;
  // Unsaved typing stays on screen even when someone else locks the quotation.
  if (locked && !formState.isDirty) return <LockedQuotation quotation={stored} />;

  const untouched = formState.isDirty || unsent ? undefined : stored;
  const needsSaving =
    formState.isDirty || busyWith === "save" || (unsent ? unsent.refusal !== undefined : !stored);
  // A save that is on its way says so on its button.
  const waiting = busyWith ? undefined : unsent;
  const awaitsAnswer = untouched?.status === "sent";
  const footer = (
    <>
      {(locked || isOvertaken) && (
        <>
          <Notice text={t(locked ? "quotations.lockedMeanwhile" : "quotations.overtaken")} />
          <Row>
            <ActionButton
              grow
              kind="plain"
              tone="danger"
              label={t("quotations.takeTheirs")}
              onPress={takeTheirs}
            />
            {!locked && (
              <ActionButton grow kind="plain" label={t("quotations.keepMine")} onPress={keepMine} />
            )}
          </Row>
        </>
      )}
      <FormProblem control={control} />
      <LiveTotals control={control} />
      <Row wrap>
        {needsSaving && (
          <ActionButton grow kind="soft" label={t("common.save")} busy={busyWith === "save"} onPress={save} />
        )}
        <ActionButton
          grow
          kind={awaitsAnswer ? "soft" : "solid"}
          icon="share-outline"
          label={t("quotations.share")}
          busy={busyWith === "share"}
          onPress={share}
        />
        {awaitsAnswer && <DecisionButtons quotation={untouched} />}
      </Row>
    </>
  );
  return (
    <QuotationPage quotation={stored} unsent={waiting} footer={footer}>
      <DraftNotice draft={waiting} />
      {isCopy && <Notice text={t("quotations.drafts.copy")} />}
      {stored?.changedSinceShared && <Notice text={t("quotations.changedSinceShared")} />}
      <ClientField control={control} name="clientId" />
      <LinesEditor control={control} />
      <Row top wrap>
        <Col grow style={{ minWidth: 76 }}>
          <NumberField control={control} name="taxPct" label={t("quotations.taxPct")} whenEmpty={0} />
        </Col>
        <Col style={{ flex: 2, minWidth: 192 }}>
          <DateField control={control} name="validUntil" label={t("quotations.validUntil")} />
        </Col>
      </Row>
      {untouched && <MoreActions quotation={untouched} />}
      {waiting && !formState.isDirty && <DiscardDraftButton draft={waiting} />}
    </QuotationPage>
  );
}
