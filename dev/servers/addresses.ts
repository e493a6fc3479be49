/** `npm run android` forwards these ports, so the same URLs work on a phone. */
export const DEV_SERVER_PORTS = { licenceServer: 8090, google: 8091 };

export const DEV_SERVER_URLS = {
  licenceServer: `http://127.0.0.1:${DEV_SERVER_PORTS.licenceServer}`,
  google: `http://127.0.0.1:${DEV_SERVER_PORTS.google}`,
};

/** The routes that `startDevServers` adds to the fake Google server. All take POST. */
export const DEV_PATHS = {
  tokens: '/dev/tokens',
  handEdit: '/dev/controls/hand-edit',
  exportedEdit: '/dev/controls/exported-edit',
  disconnect: '/dev/controls/disconnect',
  reconnect: '/dev/controls/reconnect',
};
