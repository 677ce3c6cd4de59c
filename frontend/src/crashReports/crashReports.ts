export function startCrashReports(): void {}

/** `route` is the route's name, such as "GET /clients/:id". `status` is 0 where no reply came. */
export function noteFailedRequest(_route: string, _status: number): void {}

export function reportCrash(_error: unknown): void {}
