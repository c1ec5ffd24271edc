import type { Command } from 'commander';

export function addImportCommands(_lab: Command, _importing: Command): void {}
