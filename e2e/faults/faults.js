import { setTimeout as sleep } from 'node:timers/promises';
import { film } from './activity.js';
import { randomInt } from './random.js';

const pause = () => sleep(1000 + randomInt('pause between faults', 2000));

/** Kills a server in each round while a video converts, and stops a different service. */
export async function causeFaults(run, kills) {
  const { chats, deployment, servers, count } = run;
  const { postgres, redis, storage, mail } = deployment;

  async function restart(name, service) {
    await service.crash();
    await pause();
    await service.start();
    count(`${name} outages`);
  }
  const outages = [
    () => restart('PostgreSQL', postgres),
    () => restart('Redis', redis),
    () => Promise.all([restart('storage', storage), restart('mail', mail)]),
    async () => {
      redis.freeze();
      await sleep(4000);
      redis.thaw();
      count('Redis freezes');
    },
  ];

  for (let round = 0; round < kills; round++) {
    const uploaded = film(run, chats[round % chats.length].pair[1]);
    await pause();
    const server = servers[randomInt('server to kill', servers.length)];
    await server.stop('SIGKILL');
    await server.start();
    count('kills');
    // The kill left everyone on the other server, where no chat would need Redis.
    for (const { pair } of chats) pair.forEach((device, side) => device.moveTo(servers[side].url));
    await pause();
    await outages[round % outages.length]();
    await uploaded;
  }
}
