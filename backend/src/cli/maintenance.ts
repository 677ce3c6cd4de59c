import type { Command } from 'commander';

export function maintenanceCommands(_program: Command): void {}
