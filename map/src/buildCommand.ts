import { mapFromSettings, runCommand } from './command';

await runCommand(async () => {
  const map = await mapFromSettings();
  console.log(`The ${map.kind} map is ready: ${map.gateFile}`);
});
