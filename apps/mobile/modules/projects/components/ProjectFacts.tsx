import type { ProjectDetail } from "@bqs/domain/projects";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FactRow, Section } from "@/common/components";
import { OpeningList } from "@/modules/tasks";

export function ProjectFacts({ project }: { project: ProjectDetail }): ReactElement {
  const { t } = useTranslation();
  const { siteAddress, instructions } = project;
  return (
    <>
      <Section>
        <FactRow
          icon="person-outline"
          label={t("projects.fields.client")}
          value={project.clientName}
          onPress={() => router.push(`/clients/${project.clientId}`)}
        />
        <FactRow
          icon="document-text-outline"
          label={t("projects.fields.quotation")}
          value={project.quotationNumber ?? ""}
          onPress={() => router.push(`/quotations/${project.quotationId}`)}
        />
        {siteAddress ? (
          <FactRow icon="location-outline" label={t("projects.fields.siteAddress")} value={siteAddress} />
        ) : null}
        {instructions ? (
          <FactRow icon="key-outline" label={t("projects.fields.instructions")} value={instructions} />
        ) : null}
      </Section>
      <Section title={t("projects.openings")}>
        <OpeningList lines={project.lines} />
      </Section>
    </>
  );
}
