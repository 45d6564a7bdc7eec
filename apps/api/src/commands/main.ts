import { systemClock } from '../clock';
import { listFeatures } from '../feature-list';
import { openServices } from '../services';
import { readSettings } from '../settings';

async function runCommand([name, ...args]: string[]) {
  const services = await openServices(readSettings(process.env), { clock: systemClock });
  try {
    const commands = listFeatures(services).flatMap((feature) => feature.commands ?? []);
    const command = commands.find((candidate) => candidate.name === name);
    if (!command)
      throw new Error(`Commands:\n${commands.map((known) => `  ${known.name} ${known.usage}`).join('\n')}`);
    await command.run(args, console.log);
  } finally {
    await services.close();
  }
}

await runCommand(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
