import { readInputs } from '../replay/readInputs';
import { ReplayError } from '../replay/ReplayError';
import { buildEngineForJs } from './kotlin/engineBuild';

const LINES_PER_WRITE = 500;

async function runReplay([backupPath, scriptPath, ...extraArgs]: string[]): Promise<void> {
  if (!backupPath || !scriptPath || extraArgs.length > 0) {
    throw new ReplayError('Usage: npm run -s replay -- BACKUP SCRIPT');
  }
  const { data, steps, notes } = readInputs(backupPath, scriptPath);
  for (const note of notes) console.error(note);

  buildEngineForJs();
  // The player imports the engine's build, which may not have existed until now.
  const { playScript } = await import('../replay/playScript');
  const lines: string[] = [];
  function flushLines(): void {
    if (lines.length > 0) console.log(lines.splice(0).join('\n'));
  }
  try {
    playScript(data, steps, (event) => {
      lines.push(JSON.stringify(event));
      if (lines.length === LINES_PER_WRITE) flushLines();
    });
  } finally {
    flushLines();
  }
}

runReplay(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof ReplayError ? error.message : error);
  // `process.exit` would discard the output that a pipe has not accepted yet.
  process.exitCode = 1;
});
