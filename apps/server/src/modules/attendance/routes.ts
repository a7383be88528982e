import type { Router } from "../../common/http/router";

export function attendanceRoutes(_router: Router): void {}
