import { home } from "@bqs/domain/home";
import type { Router } from "../../common/http/router";
import { readHome } from "./service";

export function homeRoutes(router: Router): void {
  router.read(
    "GET /home",
    { who: "member", summary: "What Home shows for your role", reply: home },
    readHome,
  );
}
