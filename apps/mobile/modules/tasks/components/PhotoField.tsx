import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Row, showToast } from "@/common/components";
import { isDenied, pickPhoto, type Photo, type PhotoSource } from "@/common/platform/pickPhoto";
import { PhotoThumbnail } from "./PhotoThumbnail";

interface Props {
  value: Photo | null;
  onChange(photo: Photo | null): void;
}

export function PhotoField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return value ? (
    <Row gap="md">
      <PhotoThumbnail address={value.uri} />
      <ActionButton
        kind="plain"
        tone="danger"
        icon="trash-outline"
        label={t("photos.remove")}
        onPress={() => onChange(null)}
      />
    </Row>
  ) : (
    <Row wrap>
      <SourceButton source="camera" onPicked={onChange} />
      <SourceButton source="gallery" onPicked={onChange} />
    </Row>
  );
}

const ICONS = { camera: "camera-outline", gallery: "images-outline" } as const;

/** Hidden while its permission is denied. */
function SourceButton({
  source,
  onPicked,
}: {
  source: PhotoSource;
  onPicked(photo: Photo): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const [denied, setDenied] = useState(false);
  const [busy, setBusy] = useState(false);
  useEffect(() => void isDenied(source).then(setDenied), [source]);

  async function pick(): Promise<void> {
    setBusy(true);
    const outcome = await pickPhoto(source).catch(() => "failed" as const);
    setBusy(false);
    if (typeof outcome === "object") return onPicked(outcome);
    setDenied(outcome === "denied");
    if (outcome !== "cancelled") showToast(t(`photos.${outcome}.${source}`), "danger");
  }
  if (denied) return null;
  return (
    <ActionButton
      grow
      kind="soft"
      icon={ICONS[source]}
      label={t(`photos.${source}`)}
      busy={busy}
      onPress={() => void pick()}
    />
  );
}
