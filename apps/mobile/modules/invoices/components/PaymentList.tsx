import type { Payment } from "@bqs/domain/invoices";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, Row, Section, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import { UndoSheet } from "./InvoiceSheets";

export function PaymentList({ payments }: { payments: Payment[] }): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useFormats();
  const [reversing, setReversing] = useState<Payment>();
  return (
    <Section title={t("invoices.payments")}>
      {payments.length === 0 && <Txt color="softInk">{t("invoices.noPayments")}</Txt>}
      {payments.map((payment) => (
        <Row key={payment.id}>
          <Col gap="hair" grow>
            <Txt
              type="strong"
              figure
              style={payment.reversedAt ? { textDecorationLine: "line-through" } : undefined}
            >
              {money(payment.amount)}
            </Txt>
            <Txt type="small" color="softInk">
              {day(payment.date)} · {t(`invoices.methods.${payment.method}`)}
            </Txt>
            {payment.reverseReason ? (
              <Txt type="small" color="danger">
                {t("invoices.reversedBecause", { reason: payment.reverseReason })}
              </Txt>
            ) : null}
          </Col>
          {!payment.reversedAt && (
            <ActionButton kind="plain" label={t("invoices.reverse")} onPress={() => setReversing(payment)} />
          )}
        </Row>
      ))}
      {reversing && (
        <UndoSheet
          title={t("invoices.reverseTitle")}
          warning={t("invoices.reverseWarning", { amount: money(reversing.amount) })}
          path={`/payments/${reversing.id}/reverse`}
          onClose={() => setReversing(undefined)}
        />
      )}
    </Section>
  );
}
