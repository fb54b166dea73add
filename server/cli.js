#!/usr/bin/env node
import { runCommand } from './commands.js';

const exitCode = await runCommand(process.argv.slice(2));
if (exitCode !== undefined) process.exit(exitCode);
