import type { ProjectStatus } from "@bqs/domain/projects";
import type { Bit } from "../columns";

export interface ProjectsTables {
  projects: {
    id: string;
    businessId: string;
    quotationId: string;
    clientId: string;
    title: string;
    siteAddress: string;
    instructions: string;
    status: ProjectStatus;
    progress: number;
    lastDueDate: string | null;
    lastActivityAt: string | null;
    settled: Bit;
    createdAt: string;
    archived: Bit;
    search: string;
  };
}
