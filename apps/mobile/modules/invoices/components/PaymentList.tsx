import type { Payment } from "@bqs/domain/invoices";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, IconButton, Row, Section, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import { MethodSheet, UndoSheet } from "./InvoiceSheets";

export function PaymentList({ payments }: { payments: Payment[] }): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useFormats();
  const [reversing, setReversing] = useState<Payment>();
  const [editing, setEditing] = useState<Payment>();
  return (
    <Section title={t("invoices.payments")}>
      {payments.length === 0 && <Txt color="softInk">{t("invoices.noPayments")}</Txt>}
      {payments.map((payment) => (
        <Row key={payment.id} between wrap gap="xs">
          <Col gap="hair" style={{ flexShrink: 1 }}>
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
            <Row gap="hair">
              <IconButton
                icon="create-outline"
                color="brand"
                label={t("invoices.changeMethod")}
                onPress={() => setEditing(payment)}
              />
              <ActionButton
                kind="plain"
                label={t("invoices.reverse")}
                onPress={() => setReversing(payment)}
              />
            </Row>
          )}
        </Row>
      ))}
      {editing && <MethodSheet payment={editing} onClose={() => setEditing(undefined)} />}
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
