// Browser entry point. Dynamic imports run outside the bundle's top-level function, which V8 would
// parse again in full for the stack trace of any exception that a library catches as it loads.
Promise.all([import('./device'), import('./renderApp')]).then(
  ([{ browserDevice }, { renderApp }]) => renderApp(browserDevice),
);
