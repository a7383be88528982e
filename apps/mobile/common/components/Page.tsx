import { router, useSegments, type Href } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, View, type RefreshControlProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FormScroll } from "../forms/FormScroll";
import { refreshAll } from "../services/queries";
import { column, size, space, themedStyles } from "../theme";
import { AboveKeyboard } from "./AboveKeyboard";
import { IconButton } from "./Buttons";
import { Col, Row } from "./Layout";
import { Txt } from "./Txt";

export interface FrameProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A screen opened by its address has nothing under it. */
export function goBack(otherwise: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}

export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const [pulling, setPulling] = useState(false);
  const refresh = (): void => {
    setPulling(true);
    void refreshAll().finally(() => setPulling(false));
  };
  return <RefreshControl refreshing={pulling} onRefresh={refresh} />;
}

/** A longer title is set smaller, so that the header leaves room for the page. */
const SHORT_TITLE = 20;

/** A long title wraps, and a word joiner then keeps its "Q-0001" on one line. */
export const keepNumberWhole = (title: string): string =>
  title.length > SHORT_TITLE ? title.replace(/( · Q-)(?=\d)/, "$1\u2060") : title;

/** The one header: a large title under the shell's bar, or a back button on a pushed screen. */
export function Frame({ title, subtitle, actions, footer, children }: FrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const segments: string[] = useSegments();
  // Kept from the first render, since the segments are those of whichever screen is on top.
  const [inTabs] = useState(segments.includes("(tabs)"));
  const isLong = title.length > SHORT_TITLE;
  return (
    <AboveKeyboard enabled={!inTabs} style={[styles.page, !inTabs && { paddingBottom: bottom }]}>
      <Row gap="xs" style={[styles.header, !inTabs && styles.pushedHeader]}>
        {!inTabs && (
          <IconButton icon="arrow-back" color="ink" label={t("common.back")} onPress={() => goBack()} />
        )}
        <Col gap="hair" grow style={{ minWidth: 88 }}>
          <Txt
            type={inTabs ? "title" : isLong ? "subheading" : "heading"}
            role="heading"
            aria-label={title}
            numberOfLines={3}
          >
            {keepNumberWhole(title)}
          </Txt>
          {subtitle ? (
            <Txt type="small" color="softInk" numberOfLines={isLong ? 1 : 2}>
              {subtitle}
            </Txt>
          ) : null}
        </Col>
        {actions}
      </Row>
      <View style={{ flex: 1 }}>{children}</View>
      {footer ? (
        <View style={styles.footer}>
          <Col gap="sm" style={[column, { paddingHorizontal: space.page }]}>
            {footer}
          </Col>
        </View>
      ) : null}
    </AboveKeyboard>
  );
}

export function Page({ children, ...frame }: FrameProps): ReactElement {
  return (
    <Frame {...frame}>
      <FormScroll refreshControl={usePullToRefresh()} contentContainerStyle={useStyles().content}>
        {children}
      </FormScroll>
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    ...column,
    minHeight: size.field,
    paddingLeft: space.page,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  pushedHeader: { paddingLeft: space.sm, paddingVertical: space.sm },
  content: {
    ...column,
    gap: space.md,
    paddingHorizontal: space.page,
    paddingTop: space.sm,
    paddingBottom: space.xxl,
  },
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.tintStrong,
    paddingVertical: space.md,
  },
}));
