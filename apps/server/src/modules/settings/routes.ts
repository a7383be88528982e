import { business, settingsChanges } from "@bqs/domain/settings";
import type { Router } from "../../common/http/router";
import { changeSettings, readSettings } from "./service";

export function settingsRoutes(router: Router): void {
  router.read(
    "GET /settings",
    { who: "member", summary: "Read the business's settings", reply: business },
    readSettings,
  );
  for (const method of ["POST", "PATCH"] as const) {
    router.write(
      `${method} /settings`,
      { who: "owner", summary: "Change the given settings", body: settingsChanges, reply: business },
      (context, { body }) => changeSettings(context, body),
    );
  }
}
