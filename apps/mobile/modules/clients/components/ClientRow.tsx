import type { Client, LeadStatus } from "@bqs/domain/clients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Pair, Tag, Txt } from "@/common/components";
import type { Tone } from "@/common/theme";

const STAGE_TONES: Record<LeadStatus, Tone> = {
  new: "brand",
  contacted: "blue",
  quoted: "warning",
  won: "success",
  lost: "neutral",
};

export function ClientRow({ client, onPress }: { client: Client; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const tone = STAGE_TONES[client.leadStatus];
  const contact = [client.phone, client.address].filter(Boolean).join(" · ");
  return (
    <Card edge={tone} onPress={onPress}>
      <Pair>
        <Txt type="strong" numberOfLines={2}>
          {client.name}
        </Txt>
        <Tag label={t(`clients.stages.${client.leadStatus}`)} tone={tone} />
      </Pair>
      {contact ? (
        <Txt type="small" color="softInk" numberOfLines={1}>
          {contact}
        </Txt>
      ) : null}
    </Card>
  );
}
