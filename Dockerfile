FROM node:20-bookworm-slim AS build
WORKDIR /wontak
COPY . .
ARG EXPO_PUBLIC_SENTRY_DSN
RUN npm ci --ignore-scripts && npm run build
RUN npm ci --ignore-scripts --omit=dev --workspace @wontak/api

FROM node:20-bookworm-slim
ENV NODE_ENV=production
WORKDIR /wontak
COPY --from=build /wontak/node_modules node_modules
COPY --from=build /wontak/apps/api apps/api
COPY --from=build /wontak/apps/mobile/dist apps/mobile/dist
USER node
EXPOSE 8787
HEALTHCHECK --start-period=30s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 8787}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "--max-old-space-size=1024", "apps/api/dist/server.js"]
