import { useQuery } from "@tanstack/react-query";
import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { businessQuery } from "../../services/queries";
import { OutboxBar } from "../../services/queue/OutboxBar";
import { signOut } from "../../services/signOut";
import { space } from "../../theme";
import { ActionButton } from "../Buttons";
import { Col } from "../Layout";
import { NotLoaded } from "../States";
import { OfflineBanner } from "./Freshness";
import { gateByRole } from "./RoleGate";
import { useServerLink } from "./useServerLink";

export function SignedInShell(): ReactElement {
  const { t } = useTranslation();
  const business = useQuery(businessQuery);
  const isQueueRead = useServerLink();

  if (!business.data || !isQueueRead) {
    return (
      <Col style={{ padding: space.page }}>
        <NotLoaded error={business.error} refetch={business.refetch} />
        {business.errorUpdateCount > 0 && (
          <ActionButton
            kind="plain"
            tone="danger"
            label={t("common.signOut")}
            onPress={() => void signOut()}
          />
        )}
      </Col>
    );
  }
  return (
    <>
      <OfflineBanner />
      <OutboxBar />
      <Stack screenOptions={{ headerShown: false }} screenLayout={gateByRole}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </>
  );
}
