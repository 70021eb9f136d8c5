const { execFile, execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');
const { HOST, reservePorts } = require('./ports');

const readOutput = (command, ...commandArguments) =>
  execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();

/** Starts a throwaway cluster, so that faults never touch the one at DATABASE_URL. */
const startPostgres = async () => {
  const { port } = await reservePorts('port');
  const binaryDirectory = readOutput('pg_config', '--bindir');
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'shila-postgres-'));
  // PostgreSQL refuses to run as root.
  const uid = process.getuid() || Number(readOutput('id', '-u', 'postgres'));
  fs.chownSync(directory, uid, -1);

  const runTool = async (name, ...toolArguments) => {
    const { stdout } = await promisify(execFile)(
      path.join(binaryDirectory, name),
      toolArguments,
      {
        uid,
        cwd: directory,
        env: { PGDATA: 'data', PGHOST: HOST, PGPORT: port, PGUSER: 'postgres' },
      },
    );
    return stdout.trim();
  };
  const start = () =>
    runTool(
      'pg_ctl',
      'start',
      '--timeout=180',
      '--log=log',
      `--options=-h ${HOST} -k ${directory}`,
    );
  /** Stops without a checkpoint, so that the next start runs crash recovery. */
  const crash = () => runTool('pg_ctl', 'stop', '--mode=immediate');

  await runTool(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-sync',
  );
  await start();
  return {
    variables: { DATABASE_URL: `postgres://postgres@${HOST}:${port}/postgres` },
    crash,
    start,
    runTool,
    runSql: sql =>
      runTool('psql', '--tuples-only', '--no-align', '--command', sql),
    stop: async () => {
      await crash();
      fs.rmSync(directory, { recursive: true });
    },
  };
};

module.exports = { startPostgres };
