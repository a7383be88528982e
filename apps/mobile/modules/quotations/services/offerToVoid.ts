import { router } from "expo-router";
import { t } from "i18next";
import { ask } from "@/common/components";

/** A withdrawn quotation's invoice stands until the owner voids it. */
export async function offerToVoid(invoiceId?: string | null): Promise<void> {
  const question = {
    title: t("quotations.voidTitle"),
    message: t("quotations.voidMessage"),
    yes: t("quotations.openInvoice"),
    no: t("quotations.voidNo"),
  };
  if (invoiceId && (await ask(question))) router.push(`/invoices/${invoiceId}`);
}
