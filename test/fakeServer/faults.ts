/** Each fault applies to the requests for one path, until `clearFaults`. */
export function registerFaults(server) {
  const faultsByPath = new Map();
  const requestedPaths = [];

  server.addHook('preHandler', async (request, reply) => {
    const [path] = request.url.split('?');
    requestedPaths.push(path);
    return faultsByPath.get(path)?.(request, reply);
  });

  return {
    countRequests: path => requestedPaths.filter(requestedPath => requestedPath === path).length,
    clearFaults: () => faultsByPath.clear(),

    /** Returns a function that lets the delayed requests continue. */
    delayRequests(path) {
      let releaseRequests;
      const release = new Promise(resolve => (releaseRequests = resolve));
      faultsByPath.set(path, () => release);
      return releaseRequests;
    },

    dropRequests(path) {
      faultsByPath.set(path, (request, reply) => {
        reply.hijack();
        request.socket.destroy();
      });
    },

    refuseRequests(path, status, isRefused = () => true) {
      faultsByPath.set(path, (request, reply) =>
        isRefused(request.body)
          ? reply.status(status).send({code: 'refused', message: `Refused with ${status}`})
          : undefined,
      );
    },
  };
}
