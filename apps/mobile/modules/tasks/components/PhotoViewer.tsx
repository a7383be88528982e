import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton, Col, IconButton, Row, Txt } from "@/common/components";
import { Layer } from "@/common/platform/Layer";
import { Picture } from "@/common/platform/Picture";
import { space, useColors } from "@/common/theme";
import { usePhotoSource } from "../hooks/usePhotoSource";

const CLOSE_UP = 3;

interface Props {
  address: string;
  caption?: string;
  onClose(): void;
}

export function PhotoViewer({ address, caption, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { page, brand } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const source = usePhotoSource(address);
  const [failed, setFailed] = useState(false);
  const [isClose, setIsClose] = useState(false);
  return (
    <Layer label={t("photos.photo")} onClose={onClose}>
      <View style={{ flex: 1, backgroundColor: page, paddingTop: top, paddingBottom: bottom }}>
        <Row between style={{ padding: space.sm, paddingLeft: space.page }}>
          <Txt type="label" numberOfLines={3}>
            {caption ?? t("photos.photo")}
          </Txt>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </Row>
        {failed ? (
          <Col grow style={{ alignItems: "center", justifyContent: "center" }}>
            <Txt role="alert">{t("photos.notLoaded")}</Txt>
            <ActionButton kind="soft" label={t("common.retry")} onPress={() => setFailed(false)} />
          </Col>
        ) : (
          <>
            <Enlarged times={isClose ? CLOSE_UP : 1}>
              <ActivityIndicator aria-hidden color={brand} style={StyleSheet.absoluteFill} />
              <Picture {...source} label={t("photos.photo")} fit="contain" onError={setFailed} />
            </Enlarged>
            <ActionButton
              kind="plain"
              icon={isClose ? "contract-outline" : "expand-outline"}
              label={t(isClose ? "photos.zoomOut" : "photos.zoomIn")}
              onPress={() => setIsClose(!isClose)}
            />
          </>
        )}
      </View>
    </Layer>
  );
}

/** Draws its content so many times its own size, centred, to be dragged about. */
function Enlarged({ times, children }: { times: number; children: ReactNode }): ReactElement {
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  function centre(): void {
    down.current?.scrollTo({ y: (height * (times - 1)) / 2, animated: false });
    across.current?.scrollTo({ x: (width * (times - 1)) / 2, animated: false });
  }
  return (
    <ScrollView
      ref={down}
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      onContentSizeChange={centre}
    >
      <ScrollView ref={across} horizontal tabIndex={0} onContentSizeChange={centre}>
        <View style={{ width: width * times, height: height * times }}>{children}</View>
      </ScrollView>
    </ScrollView>
  );
}
