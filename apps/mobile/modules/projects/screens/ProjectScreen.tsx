import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, Loaded, Page, UnderlinedTabs } from "@/common/components";
import { ProjectMaterials } from "@/modules/stock";
import { UpdateTimeline } from "@/modules/tasks";
import { ProjectFacts } from "../components/ProjectFacts";
import { DetailsSheet } from "../components/ProjectSheets";
import { ProjectStanding } from "../components/ProjectStanding";
import { ProjectTasks } from "../components/ProjectTasks";
import { StatusActions } from "../components/StatusActions";
import { useProject } from "../hooks/useProjects";

const TABS = ["tasks", "details", "materials", "timeline"] as const;

export function ProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, tab: askedFor } = useLocalSearchParams<{ id: string; tab?: string }>();
  const query = useProject(id);
  const [tab, setTab] = useState(TABS.find((known) => known === askedFor) ?? "tasks");
  const [editing, setEditing] = useState(false);
  return (
    <Page
      title={query.data?.title ?? t("projects.one")}
      actions={
        query.data && (
          <IconButton icon="create-outline" label={t("projects.edit")} onPress={() => setEditing(true)} />
        )
      }
    >
      <Loaded query={query}>
        {(project) => (
          <>
            <ProjectStanding project={project} />
            <UnderlinedTabs
              options={TABS.map((value) => ({ value, label: t(`projects.tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
            {tab === "tasks" && (
              <>
                <ProjectTasks project={project} />
                <StatusActions project={project} />
              </>
            )}
            {tab === "details" && <ProjectFacts project={project} />}
            {tab === "materials" && <ProjectMaterials project={project} />}
            {tab === "timeline" && <UpdateTimeline projectId={id} lines={project.lines} />}
            {editing && <DetailsSheet project={project} onClose={() => setEditing(false)} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
