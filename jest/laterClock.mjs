// Loaded into a test's server, whose machine then believes that it is later than it is.
const { now } = Date;
Date.now = () => now() + Number(process.env.MINUTES_AHEAD) * 60_000;

globalThis.Date = new Proxy(Date, {
  construct: (target, args, newTarget) =>
    Reflect.construct(target, args.length > 0 ? args : [Date.now()], newTarget),
});
