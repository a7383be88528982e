import type { Router } from "../../common/http/router";

export function projectsRoutes(_router: Router): void {}
