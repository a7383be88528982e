import type { RowNote } from "@bqs/domain/stock-import";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Col, Row, Txt } from "@/common/components";
import { formatNumber } from "@/common/services";
import { ChangeRow } from "./ChangeRow";
import { Columns } from "./Columns";
import { Listing } from "./Listing";
import { Questions, type PreviewProps } from "./Questions";

const COUNTS = ["created", "updated", "unchanged"] as const;

function NoteRow({ row, message }: RowNote): ReactElement {
  const { t } = useTranslation();
  return (
    <Txt type="small">
      <Txt type="label" color="softInk">
        {t("stockImport.row", { row })}
        {"  "}
      </Txt>
      {message}
    </Txt>
  );
}

export function Preview(props: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const { preview } = props;
  const { problems, problemCount, notes, noteCount, changes } = preview;
  const asksForColumn = problems.some(({ settledBy }) => settledBy === "mapping");
  const needsEditing = problems.some(({ settledBy }) => !settledBy);
  return (
    <>
      <Row wrap>
        {COUNTS.map((count) => (
          <Card key={count} style={{ flexGrow: 1 }}>
            <Col gap="hair">
              <Txt type="caption" color="softInk">
                {t(`stockImport.${count}`)}
              </Txt>
              <Txt type="heading" figure>
                {formatNumber(preview[count])}
              </Txt>
            </Col>
          </Card>
        ))}
      </Row>
      <Listing
        title={t("stockImport.problems")}
        hint={t(needsEditing ? "stockImport.editHint" : "stockImport.problemsHint")}
        tone="danger"
        entries={problems}
        total={problemCount}
        Entry={NoteRow}
      />
      {asksForColumn && <Columns {...props} />}
      <Questions {...props} />
      <Listing
        title={t("stockImport.notes")}
        tone="warning"
        entries={notes}
        total={noteCount}
        Entry={NoteRow}
      />
      {!asksForColumn && <Columns {...props} />}
      <Listing
        title={t("stockImport.changes")}
        entries={changes}
        total={preview.created + preview.updated}
        Entry={ChangeRow}
      />
    </>
  );
}
