import type { ItemQuantity } from "@bqs/domain/stock";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, ask, Card, Empty, goBack, Loaded, Notice, Page, Txt } from "@/common/components";
import { NumberBox, useLeaveGuard } from "@/common/forms";
import { api, formatNumber, useServerData, useWrite } from "@/common/services";
import { ShortTag } from "../components/LevelTags";
import type { ProjectWithMaterials } from "../components/ProjectMaterials";
import { useQuantities } from "../hooks/useQuantities";

export function SettleScreen(): ReactElement {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const query = useServerData<ProjectWithMaterials>(`/projects/${projectId}`);
  if (query.data?.status === "completed" && !query.data.settled) return <Offer project={query.data} />;
  return (
    <Page title={t("stock.settle.title")}>
      <Loaded query={query}>
        {({ settled }) => (
          <Empty
            icon="cube-outline"
            title={t(settled ? "stock.settle.already" : "stock.settle.notCompleted")}
            action={{
              label: t("stock.settle.openProject"),
              onPress: () => router.replace(`/projects/${projectId}`),
            }}
          />
        )}
      </Loaded>
    </Page>
  );
}

function Offer({ project }: { project: ProjectWithMaterials }): ReactElement {
  const { t } = useTranslation();
  const { moves, isEdited, boxFor } = useQuantities(
    project.materials.map(({ itemId, remaining }) => ({ itemId, qty: remaining })),
  );
  const release = useLeaveGuard(isEdited);
  const settle = useWrite(
    (outs: ItemQuantity[]) => api.post(`/projects/${project.id}/settle`, { moves: outs }),
    {
      done: t("stock.settle.done"),
      onSuccess() {
        release();
        goBack();
      },
    },
  );
  const takesNothing = moves?.length === 0;

  async function dismiss(): Promise<void> {
    const question = {
      title: t("stock.settle.dismissTitle"),
      message: t("stock.settle.dismissMessage"),
      yes: t("stock.settle.finish"),
    };
    if (await ask(question)) settle.mutate([]);
  }

  return (
    <Page
      title={t("stock.settle.title")}
      subtitle={project.title}
      footer={
        <>
          {settle.error && <Notice tone="danger" text={settle.error.message} />}
          <ActionButton
            label={t(takesNothing ? "stock.settle.finish" : "stock.settle.record")}
            disabled={!moves}
            busy={settle.isPending}
            onPress={() => moves && settle.mutate(moves)}
          />
          {!takesNothing && <ActionButton kind="plain" label={t("stock.settle.dismiss")} onPress={dismiss} />}
        </>
      }
    >
      <Txt color="softInk">
        {t(project.materials.length > 0 ? "stock.settle.intro" : "stock.materials.none")}
      </Txt>
      {project.materials.map(({ itemId, name, unit, planned, issued, short }) => (
        <Card key={itemId} edge={short > 0 ? "warning" : "brand"}>
          <NumberBox
            label={name}
            hint={t("stock.settle.figures", {
              unit,
              planned: formatNumber(planned),
              issued: formatNumber(issued),
            })}
            after={<ShortTag qty={short} />}
            {...boxFor(itemId)}
          />
        </Card>
      ))}
    </Page>
  );
}
