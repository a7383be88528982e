import { isLocked, type Quotation } from "@bqs/domain/quotations";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Notice, Row } from "@/common/components";
import { DateField, FormProblem, NumberField } from "@/common/forms";
import { ClientField } from "@/modules/clients";
import { useQuotationForm } from "../hooks/useQuotationForm";
import { DecisionButtons } from "./DecisionButtons";
import { LinesEditor, LiveTotals } from "./LinesEditor";
import { LockedQuotation } from "./LockedQuotation";
import { MoreActions } from "./MoreActions";
import { QuotationPage } from "./QuotationPage";

export function QuotationEditor({
  stored,
  clientId,
}: {
  stored?: Quotation;
  clientId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { form, latest, busyWith, isOvertaken, save, share, takeTheirs, keepMine } = useQuotationForm(
    stored,
    clientId,
  );
  const { control, formState } = form;
  const locked = latest !== undefined && isLocked(latest.status);
  // Unsaved typing stays on screen even when someone else locks the quotation.
  if (locked && !formState.isDirty) return <LockedQuotation quotation={latest} />;

  const untouched = formState.isDirty ? undefined : latest;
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
      <Row>
        {!untouched && (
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
    <QuotationPage quotation={latest} footer={footer}>
      {latest?.changedSinceShared && <Notice text={t("quotations.changedSinceShared")} />}
      <ClientField control={control} name="clientId" />
      <LinesEditor control={control} />
      <Row top>
        <NumberField grow control={control} name="taxPct" label={t("quotations.taxPct")} whenEmpty={0} />
        <DateField grow control={control} name="validUntil" label={t("quotations.validUntil")} />
      </Row>
      {untouched && <MoreActions quotation={untouched} />}
    </QuotationPage>
  );
}
