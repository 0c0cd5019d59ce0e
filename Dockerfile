FROM node:20-bookworm-slim AS build
WORKDIR /repository
COPY . .
RUN npm install --global npm@11 \
  && npm ci --workspace apps/server --include-workspace-root \
  && npm run build \
  && cd dist \
  && npm ci --omit=dev --workspace apps/server

FROM node:20-bookworm-slim
WORKDIR /app
COPY --from=build /repository/dist .
RUN install --directory --owner node --group node /data
USER node
ENV HOST=0.0.0.0 PORT=3000
EXPOSE 3000
CMD ["node", "--enable-source-maps", "apps/server/dist/bundle/main.js"]
