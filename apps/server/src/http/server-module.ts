import type { Command } from 'commander';
import type { Dependencies } from '../infrastructure/dependencies';
import type { JobHandler } from '../infrastructure/job-queue';
import type { Route } from './route';

/** Connects and migrates, runs `action`, prints the text that it returns, and disconnects. */
export type RunCommand = (action: (dependencies: Dependencies) => Promise<string>) => Promise<void>;

/** Everything that one feature adds to the server. */
export interface ServerModule {
  routes?: Route[];
  jobs?: JobHandler[];
  /** Idempotent; runs at every start, after the migrations. */
  initialize?(dependencies: Dependencies): Promise<void>;
  registerCommands?(program: Command, runCommand: RunCommand): void;
}
