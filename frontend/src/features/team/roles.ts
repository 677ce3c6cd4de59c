import type { Role } from '@sales-dashboard/contract/fields';

export const ROLE_NAMES: Record<Role, string> = { staff: 'Staff', admin: 'Administrator' };
