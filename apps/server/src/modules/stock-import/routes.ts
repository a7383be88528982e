import { importBody, importQuery, importResult } from "@bqs/domain/stock-import";
import type { Router } from "../../common/http/router";
import { exportItems } from "./export";
import { importItems } from "./service";
import { readInWorker } from "./thread";

export function stockImportRoutes(router: Router): void {
  router.write(
    "POST /stock-items/import",
    {
      who: "owner",
      summary: "Create and change items from a CSV or xlsx file, all or none",
      multipart: true,
      query: importQuery,
      body: importBody,
      reply: importResult,
      prepare: ({ caller }, { query, body: { file, mapping } }) =>
        readInWorker({ file, options: { ...query, mapping }, timeZone: caller.timeZone }),
    },
    (context, { query, prepared }) => importItems(context, prepared, query),
  );
  router.download(
    "GET /stock-items/export",
    { who: "owner", summary: "The items that are not archived, as CSV that imports back unchanged" },
    async (context) => ({
      contentType: "text/csv; charset=utf-8",
      content: await exportItems(context),
      headers: {
        "content-disposition": `attachment; filename="stock-${context.today}.csv"`,
        "cache-control": "no-store",
      },
    }),
  );
}
