// Google returns the sign-in popup here. The app is waiting for the answer in socialSignIn.web.js.
new BroadcastChannel('google-sign-in').postMessage(location.hash.slice(1));
history.replaceState(null, '', location.pathname);
window.close();
