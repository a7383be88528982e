import { reportQuery, salesReport } from "@bqs/domain/reports";
import type { Router } from "../../common/http/router";
import { reportSales } from "./service";

export function reportsRoutes(router: Router): void {
  router.read(
    "GET /reports/sales",
    { who: "owner", summary: "Report on sales over some months", query: reportQuery, reply: salesReport },
    (context, { query }) => reportSales(context, query),
  );
}
