import type { Command } from 'commander';

export function addRoadsCommand(_importing: Command): void {}
