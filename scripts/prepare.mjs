// npm runs this after installing a checkout's dependencies, and again before packing it.
import { ensureBuilt } from './setup/project.mjs';

ensureBuilt();
