import type { Router } from "./common/http/router";
import { accountsRoutes } from "./modules/accounts/routes";
import { alertsRoutes } from "./modules/alerts/routes";
import { attendanceRoutes } from "./modules/attendance/routes";
import { clientsRoutes } from "./modules/clients/routes";
import { homeRoutes } from "./modules/home/routes";
import { invoicesRoutes } from "./modules/invoices/routes";
import { leaveRoutes } from "./modules/leave/routes";
import { ledgerRoutes } from "./modules/ledger/routes";
import { projectsRoutes } from "./modules/projects/routes";
import { quotationsRoutes } from "./modules/quotations/routes";
import { reportsRoutes } from "./modules/reports/routes";
import { settingsRoutes } from "./modules/settings/routes";
import { stockRoutes } from "./modules/stock/routes";
import { stockImportRoutes } from "./modules/stock-import/routes";
import { tasksRoutes } from "./modules/tasks/routes";
import { teamRoutes } from "./modules/team/routes";

export const FEATURE_ROUTES: readonly ((router: Router) => void)[] = [
  accountsRoutes,
  alertsRoutes,
  attendanceRoutes,
  clientsRoutes,
  homeRoutes,
  invoicesRoutes,
  leaveRoutes,
  ledgerRoutes,
  projectsRoutes,
  quotationsRoutes,
  reportsRoutes,
  settingsRoutes,
  stockRoutes,
  stockImportRoutes,
  tasksRoutes,
  teamRoutes,
];
