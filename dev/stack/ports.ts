/** Separates the end-to-end stack's ports from those of `npm run dev`. */
export const TEST_PORT_OFFSET = 50;

/** PORT_OFFSET shifts every port, so that several checkouts can run at once. */
export const BASE_PORT_OFFSET = Number(process.env.PORT_OFFSET ?? 0);

export function getPorts(offset: number = BASE_PORT_OFFSET) {
  return {
    api: 8000 + offset,
    fakeModel: 8090 + offset,
    faultPostgres: 15432 + offset,
    faultRedis: 16379 + offset,
    mailHttp: 8025 + offset,
    metro: 8081 + offset,
    preview: 5173 + offset,
    smtp: 1025 + offset,
  };
}
