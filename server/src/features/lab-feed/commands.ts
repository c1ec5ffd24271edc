import type { Command } from 'commander';

export function addLabFeedCommands(_lab: Command): void {}
