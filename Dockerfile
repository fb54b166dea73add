FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY package.json package-lock.json ./
RUN npm ci --ignore-scripts --no-audit --no-fund
COPY . .
# The package's files, with the lockfile's versions of the server's dependencies.
RUN npm pack \
 && tar -xzf gift-dating-*.tgz \
 && cp package-lock.json package/ \
 && npm ci --prefix package --omit=dev --ignore-scripts --no-audit --no-fund

FROM node:24-bookworm-slim
RUN apt-get update \
 && apt-get install -y --no-install-recommends ffmpeg \
 && rm -rf /var/lib/apt/lists/* \
 && install -d -o node -g node /var/lib/gift-dating/media
COPY --from=build /source/package /opt/gift-dating
RUN ln -s /opt/gift-dating/server/cli.js /usr/local/bin/gift-dating
USER node
WORKDIR /var/lib/gift-dating
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000
EXPOSE 4000
# The first start loads the cities.
HEALTHCHECK --start-period=2m CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["gift-dating"]
CMD ["serve"]
