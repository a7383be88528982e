import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Empty, Loaded, Page } from "@/common/components";
import { PlanForm } from "../components/PlanForm";
import { usePlan } from "../hooks/useProjects";

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { quotationId } = useLocalSearchParams<{ quotationId: string }>();
  const query = usePlan(quotationId);
  // A plan kept from an earlier visit has that day's dates and workload.
  if (query.isFetchedAfterMount && query.data && !query.data.projectId)
    return <PlanForm quotationId={quotationId} plan={query.data} />;
  return (
    <Page title={t("projects.plan.title")}>
      <Loaded fresh query={query}>
        {({ projectId }) => (
          <Empty
            icon="construct-outline"
            title={t("projects.plan.planned")}
            action={{
              label: t("projects.plan.openProject"),
              onPress: () => router.replace(`/projects/${projectId}`),
            }}
          />
        )}
      </Loaded>
    </Page>
  );
}
