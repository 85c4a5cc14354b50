// Usage: npm run build:engine -- [js] [jvm]. The default is js.
import { buildEngineForJs, buildEngineForJvm } from './kotlin/engineBuild';

const platforms = process.argv.slice(2);

if (platforms.includes('jvm')) buildEngineForJvm();
if (platforms.includes('js') || platforms.length === 0) buildEngineForJs();
