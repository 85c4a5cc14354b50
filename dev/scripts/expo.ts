import { runExpo } from './runExpo';

process.exitCode = runExpo(process.argv.slice(2));
