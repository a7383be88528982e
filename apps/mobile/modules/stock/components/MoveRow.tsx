import type { MoveType } from "@bqs/domain/stock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Col, IconDisc, Pair, Row, Txt, type IconName } from "@/common/components";
import { useFormats } from "@/common/services";
import type { Tone } from "@/common/theme";
import { EntryTag } from "@/modules/outbox";
import type { ShownMove } from "../hooks/useMoves";

export const MOVE_LOOKS: Record<MoveType, { icon: IconName; tone: Tone }> = {
  in: { icon: "add", tone: "success" },
  out: { icon: "remove", tone: "brand" },
  adjust: { icon: "clipboard-outline", tone: "neutral" },
};

export function MoveRow({ move }: { move: ShownMove }): ReactElement {
  const { t } = useTranslation();
  const { number, moment } = useFormats();
  const why = [move.reason, move.projectTitle].filter(Boolean).join(" · ");
  const sign = move.difference < 0 ? "−" : "+";
  return (
    <Card>
      <Row gap="md">
        <IconDisc {...MOVE_LOOKS[move.type]} />
        <Col grow>
          <Pair least={140}>
            <Col gap="hair">
              <Txt type="label" numberOfLines={3}>
                {why || t(`stock.move.titles.${move.type}`)}
              </Txt>
              <Txt type="small" color="softInk">
                {move.userName} · {moment(move.at)}
              </Txt>
            </Col>
            <Col gap="hair" style={{ alignItems: "flex-end" }}>
              <Txt type="strong" figure>
                {move.difference === 0 ? number(0) : sign + number(Math.abs(move.difference))}
              </Txt>
              {move.entry && <EntryTag entry={move.entry} />}
              {move.qtyAfter !== undefined && (
                <Txt type="caption" color="softInk" figure>
                  {t("stock.balance", { qty: number(move.qtyAfter) })}
                </Txt>
              )}
            </Col>
          </Pair>
        </Col>
      </Row>
    </Card>
  );
}
