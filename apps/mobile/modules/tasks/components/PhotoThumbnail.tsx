import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon, Touchable } from "@/common/components";
import { Picture } from "@/common/platform/Picture";
import { radius, themedStyles } from "@/common/theme";
import { usePhotoSource } from "../hooks/usePhotoSource";
import { PhotoViewer } from "./PhotoViewer";

interface Props {
  /** A path on the server, or a file that is still on this phone. */
  address: string;
  caption?: string;
}

/** A small square that opens its photo full screen. */
export function PhotoThumbnail({ address, caption }: Props): ReactElement {
  const { t } = useTranslation();
  const source = usePhotoSource(address, "/thumbnail");
  const [isOpen, setIsOpen] = useState(false);
  const [failed, setFailed] = useState(false);
  function close(): void {
    setIsOpen(false);
    setFailed(false);
  }
  return (
    <>
      <Touchable label={t("photos.open")} style={useStyles().thumbnail} onPress={() => setIsOpen(true)}>
        <Icon name={failed ? "cloud-offline-outline" : "image-outline"} />
        {!failed && <Picture {...source} label={t("photos.photo")} fit="cover" onError={setFailed} />}
      </Touchable>
      {isOpen && <PhotoViewer address={address} caption={caption} onClose={close} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  thumbnail: {
    alignItems: "center",
    justifyContent: "center",
    width: 96,
    height: 96,
    borderRadius: radius.sm,
    overflow: "hidden",
    backgroundColor: colors.tint,
  },
}));
