export function createErrorResponse(status, code) {
  return createJsonResponse({ code, message: code }, status);
}

function createJsonResponse(body, status = 200) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

export function createPage(items) {
  return { items, nextCursor: null };
}

/**
 * A `NetworkService` that serves `responses`, keyed like `GET /me`. A value is a JSON body, or a
 * function from the request to a body or a `Response`. Other routes respond with `not_found`.
 */
export function createFakeNetwork(responses = {}) {
  const listeners = new Set();
  let isOnline = true;
  return {
    responses,

    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(isOnline));
    },

    async sendRequest(request) {
      if (!isOnline) throw new TypeError('Network request failed');
      const handler = responses[`${request.method} ${new URL(request.url).pathname}`];
      if (handler === undefined) return createErrorResponse(404, 'not_found');
      const result = typeof handler === 'function' ? await handler(request) : handler;
      return result instanceof Response ? result : createJsonResponse(result ?? {});
    },

    watchConnection(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };
}
