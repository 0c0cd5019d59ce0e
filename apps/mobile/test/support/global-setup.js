const { createServer } = require('node:http');
const { once } = require('node:events');
const { require: requireTypeScript } = require('tsx/cjs/api');

const { startServerProcess } = requireTypeScript('./server-process.ts', __filename);

/** Starts the real server when a test first asks for it, and shares it across the run. */
module.exports = async function setUpRun() {
  let serverProcessPromise = null;
  const launcher = createServer((_request, response) => {
    serverProcessPromise ??= startServerProcess();
    serverProcessPromise.then(
      ({ urls }) => response.end(JSON.stringify(urls)),
      (error) => response.writeHead(500).end(String(error)),
    );
  });
  await once(launcher.listen(0, '127.0.0.1'), 'listening');
  process.env.SERVER_LAUNCHER_URL = `http://127.0.0.1:${launcher.address().port}`;

  globalThis.tearDownRun = async () => {
    launcher.close();
    launcher.closeAllConnections();
    await (await serverProcessPromise)?.stop();
  };
};
