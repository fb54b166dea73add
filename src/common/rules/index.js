// The one rule book, shared by the app and the server.
export * from './age.js';
export * from './apiTypes.js';
export * from './causes.js';
export * from './chat.js';
export * from './errors.js';
export * from './events.js';
export * from './gifts.js';
export * from './limits.js';
export * from './notices.js';
export * from './places.js';
export * from './profile.js';
export * from './requests.js';
export * from './safety.js';
export * from './signIn.js';
export * from './text.js';
export * from './version.js';
export * from './words/index.js';
