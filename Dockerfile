FROM node:24-bookworm-slim AS build
ENV SENTRYCLI_SKIP_DOWNLOAD=1
WORKDIR /source
COPY .npmrc package.json package-lock.json ./
COPY apps/mobile/package.json apps/mobile/
COPY apps/server/package.json apps/server/
COPY packages/core/package.json packages/core/
COPY scripts/prepare.js scripts/
RUN npm ci --no-audit --no-fund
COPY . .
RUN npm pack && npm install --global --prefix /opt/lectern --no-audit --no-fund ./lectern-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /opt/lectern /opt/lectern
ENV PATH=/opt/lectern/bin:$PATH NODE_ENV=production
ENV HOST=0.0.0.0 MONITOR_PORT=9464 DATA_DIR=/data
RUN install --directory --owner node --group node /data
USER node
WORKDIR /home/node
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s --timeout=5s CMD ["node", "--eval", \
  "fetch(`http://127.0.0.1:${process.env.MONITOR_PORT}/ready`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["lectern"]
