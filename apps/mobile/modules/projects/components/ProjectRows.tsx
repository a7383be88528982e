import type { Project } from "@bqs/domain/projects";
import type { Quotation } from "@bqs/domain/quotations";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Col, Icon, Ring, Row, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import { projectTone, ProjectTags } from "./ProjectTags";

export function ProjectRow({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const { title, clientName, people, lastActivityAt, createdAt } = project;
  const who = [!title.includes(clientName) && clientName, people.join(", ")].filter(Boolean).join(" · ");
  return (
    <Card edge={projectTone(project)} onPress={() => router.push(`/projects/${project.id}`)}>
      <Row gap="md">
        <Col gap="hair" grow>
          <Txt type="strong" numberOfLines={2}>
            {title}
          </Txt>
          <Txt type="small" numberOfLines={1}>
            {who || t("projects.noTasks")}
          </Txt>
          <Txt type="small" color="softInk">
            {t("projects.lastActivity", { moment: moment(lastActivityAt ?? createdAt) })}
          </Txt>
        </Col>
        <Ring percent={project.progress} />
      </Row>
      <ProjectTags project={project} />
    </Card>
  );
}

export function ToPlanRow({ quotation }: { quotation: Quotation }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <Card edge="violet" onPress={() => router.push(`/projects/new?quotationId=${quotation.id}`)}>
      <Row gap="xs">
        <Col gap="hair" grow>
          <Txt type="strong" numberOfLines={2}>
            {quotation.clientName}
          </Txt>
          <Txt type="small" color="softInk">{`${quotation.number} · ${money(quotation.total)}`}</Txt>
        </Col>
        <Txt type="strong" color="brand">
          {t("projects.planIt")}
        </Txt>
        <Icon name="chevron-forward" color="brand" size={20} />
      </Row>
    </Card>
  );
}
