import { dayIn } from "@bqs/domain/common";
import type { Project } from "@bqs/domain/projects";
import type { Quotation } from "@bqs/domain/quotations";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Col, Icon, keepNumberWhole, Ring, Row, Txt } from "@/common/components";
import { useBusiness, useFormats } from "@/common/services";
import { projectTone, ProjectTags } from "./ProjectTags";

export function ProjectRow({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const { day, time, today } = useFormats();
  const { timeZone } = useBusiness();
  const { title, clientName, people, lastActivityAt, createdAt } = project;
  const who = [!title.includes(clientName) && clientName, people.join(", ")].filter(Boolean).join(" · ");
  const updatedAt = lastActivityAt ?? createdAt;
  const updatedOn = dayIn(updatedAt, timeZone);
  return (
    <Card dense edge={projectTone(project)} onPress={() => router.push(`/projects/${project.id}`)}>
      <Row gap="md">
        <Col grow style={{ gap: 0 }}>
          <Txt type="strong" numberOfLines={2}>
            {keepNumberWhole(title)}
          </Txt>
          <Txt type="small" color="softInk" numberOfLines={1}>
            {who || t("projects.noTasks")}
          </Txt>
        </Col>
        <Ring percent={project.progress} />
      </Row>
      <ProjectTags project={project}>
        <Txt type="caption" color="hint">
          {t("projects.lastActivity", { moment: updatedOn === today() ? time(updatedAt) : day(updatedOn) })}
        </Txt>
      </ProjectTags>
    </Card>
  );
}

export function ToPlanRow({ quotation }: { quotation: Quotation }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <Card dense edge="violet" onPress={() => router.push(`/projects/new?quotationId=${quotation.id}`)}>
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
