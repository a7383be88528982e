import type { Router } from "../../common/http/router";

export function homeRoutes(_router: Router): void {}
