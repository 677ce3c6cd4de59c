import type { Api } from '../http/route';

export function notificationsApi(_api: Api): void {}
