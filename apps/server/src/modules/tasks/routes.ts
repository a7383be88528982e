import type { Router } from "../../common/http/router";

export function tasksRoutes(_router: Router): void {}
