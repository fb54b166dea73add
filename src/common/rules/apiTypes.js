// Types only: apiTypes.d.ts is generated from the server's schemas.
export {};
