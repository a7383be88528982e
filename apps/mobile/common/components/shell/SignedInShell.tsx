import type { User } from "@bqs/domain/accounts";
import { useQuery } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { signOut } from "../../services/api";
import { useLiveHints } from "../../services/live";
import { businessQuery, useServerData } from "../../services/queries";
import { rememberUser } from "../../services/session";
import { space } from "../../theme";
import { ActionButton } from "../Buttons";
import { Notice } from "../Cards";
import { Col } from "../Layout";
import { NotLoaded } from "../States";
import { gateByRole } from "./RoleGate";

export function SignedInShell(): ReactElement {
  const { t } = useTranslation();
  const business = useQuery(businessQuery);
  const { data: me, failureCount } = useServerData<User>("/auth/me");
  useLiveHints();
  useEffect(() => {
    if (me) void rememberUser(me);
  }, [me]);

  if (!business.data) {
    return (
      <Col style={{ padding: space.page }}>
        <NotLoaded error={business.error} refetch={business.refetch} />
        {business.error && (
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
      {failureCount > 0 && <Notice text={t("common.offline")} />}
      <Stack screenOptions={{ headerShown: false }} screenLayout={gateByRole}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </>
  );
}
