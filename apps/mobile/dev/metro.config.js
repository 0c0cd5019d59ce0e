const http = require('node:http');
const { pipeline } = require('node:stream');
const { mergeConfig } = require('@react-native/metro-config');
const releaseConfig = require('../metro.config');

const API_PREFIX = '/api';
const serverUrl = process.env.SERVER_URL ?? 'http://127.0.0.1:3000';

function proxyRequest(request, response) {
  const { method, headers } = request;
  const path = request.url.slice(API_PREFIX.length);
  const upstreamRequest = http.request(serverUrl, { method, headers, path }, (upstreamResponse) => {
    response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
    pipeline(upstreamResponse, response, () => {});
  });
  upstreamRequest.on('error', () => response.destroy());
  request.pipe(upstreamRequest);
}

module.exports = mergeConfig(releaseConfig, {
  server: {
    enhanceMiddleware: (metroMiddleware) => (request, response, next) =>
      request.url.startsWith(`${API_PREFIX}/`)
        ? proxyRequest(request, response)
        : metroMiddleware(request, response, next),
  },
});
