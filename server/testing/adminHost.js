// Runs command after command, since loading the server's code takes far longer than any of them.
import { runCommand } from '../commands.js';

process.on('message', async ({ env, args }) => {
  process.env = env;
  process.exitCode = 0;
  const printed = { stdout: '', stderr: '' };
  for (const stream of Object.keys(printed)) {
    process[stream].write = (text) => Boolean((printed[stream] += text));
  }
  const code = await runCommand(args);
  process.send({ code: code ?? process.exitCode, ...printed });
});
