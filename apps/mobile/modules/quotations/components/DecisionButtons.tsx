import { confirmWarnings, type Quotation } from "@bqs/domain/quotations";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, ask } from "@/common/components";
import { useFormats, useWrite } from "@/common/services";
import { quotationService } from "../services/quotationService";

/** Records the client's answer to a sent quotation. */
export function DecisionButtons({ quotation }: { quotation: Quotation }): ReactElement {
  const { t } = useTranslation();
  const { day, today } = useFormats();

  const confirm = useWrite(async () => {
    const warnings = confirmWarnings(quotation, today()).map((warning) =>
      t(`quotations.confirmWarnings.${warning}`, { day: day(quotation.validUntil) }),
    );
    const question = {
      title: t("quotations.confirmTitle"),
      message: warnings.join(" "),
      yes: t("quotations.confirmAnyway"),
    };
    if (warnings.length === 0 || (await ask(question))) await quotationService.take(quotation, "confirm");
  });

  const reject = useWrite(async () => {
    const isRejected = await ask({
      title: t("quotations.rejectTitle"),
      message: t("quotations.rejectMessage"),
      yes: t("quotations.rejectYes"),
      danger: true,
    });
    if (!isRejected) return;
    await quotationService.take(quotation, "reject");
    const isLost = await ask({
      title: t("quotations.lostTitle", { client: quotation.clientName }),
      message: t("quotations.lostMessage"),
      yes: t("quotations.lostYes"),
      no: t("quotations.lostNo"),
    });
    if (isLost) await quotationService.markClientLost(quotation);
  });

  return (
    <>
      <ActionButton
        grow
        kind="soft"
        tone="danger"
        label={t("quotations.reject")}
        busy={reject.isPending}
        onPress={reject.mutate}
      />
      <ActionButton grow label={t("quotations.confirm")} busy={confirm.isPending} onPress={confirm.mutate} />
    </>
  );
}
