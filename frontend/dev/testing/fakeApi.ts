import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '../../src/api/generated/types.gen';

/** A method and an OpenAPI path template, such as `PUT /attendance/{studentId}`. */
type Route = `${'GET' | 'POST' | 'PUT'} /${string}`;

type FakeRequest = {
  path: Record<string, string>;
  query: Record<string, string>;
  body: ReturnType<typeof JSON.parse>;
  headers: Record<string, unknown>;
};

type Responder = (request: FakeRequest) => unknown;

/** A responder throws this to fail the request. `outcome` is an HTTP status or an axios error code. */
export class FakeFailure {
  constructor(
    readonly outcome: number | string,
    readonly data?: unknown,
  ) {}
}

export function createApiError(status: number, code: ErrorCode, details: object = {}) {
  return new FakeFailure(status, { code, message: `Fake ${code} error`, details });
}

function parseRequest(route: Route, config: InternalAxiosRequestConfig): FakeRequest | undefined {
  const url = new URL(config.url ?? '', config.baseURL || undefined);
  const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${config.method?.toUpperCase()} ${url.pathname}`);
  if (!match) {
    return undefined;
  }
  return {
    path: { ...match.groups },
    query: { ...Object.fromEntries(url.searchParams), ...config.params },
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers.toJSON(),
  };
}

function createResponse(config: InternalAxiosRequestConfig, status: number, data: unknown): AxiosResponse {
  return { config, status, statusText: '', headers: {}, data: JSON.stringify(data) };
}

function toAxiosError(config: InternalAxiosRequestConfig, { outcome, data }: FakeFailure) {
  return typeof outcome === 'string'
    ? new AxiosError(outcome, outcome, config)
    : new AxiosError(
        `Status ${outcome}`,
        undefined,
        config,
        undefined,
        createResponse(config, outcome, data),
      );
}

export type FakeApi = ReturnType<typeof createFakeApi>;

/** An axios adapter with scripted replies. The handler added last wins, and `once` wins over `on`. */
export function createFakeApi() {
  type Handler = { route: Route; respond: Responder };
  const onceHandlers: Handler[] = [];
  const handlers: Handler[] = [];
  const defaultHandlers: Handler[] = [];
  const configs: InternalAxiosRequestConfig[] = [];

  function createStub(route: Route, addHandler: (handler: Handler) => void) {
    const failWith = (failure: FakeFailure) => addHandler({ route, respond: () => Promise.reject(failure) });
    return {
      reply: (data: Responder | object | null) =>
        addHandler({ route, respond: typeof data === 'function' ? (data as Responder) : () => data }),
      replyWithError: (status: number, code: ErrorCode, details?: object) =>
        failWith(createApiError(status, code, details)),
      replyWithStatus: (status: number) => failWith(new FakeFailure(status)),
      failWithNetworkError: () => failWith(new FakeFailure(AxiosError.ERR_NETWORK)),
      failWithTimeout: () => failWith(new FakeFailure(AxiosError.ECONNABORTED)),
    };
  }

  async function adapter(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    configs.push(config);
    for (const handler of [...onceHandlers, ...handlers, ...defaultHandlers]) {
      const request = parseRequest(handler.route, config);
      if (!request) {
        continue;
      }
      if (onceHandlers.includes(handler)) {
        onceHandlers.splice(onceHandlers.indexOf(handler), 1);
      }
      try {
        return createResponse(config, 200, await handler.respond(request));
      } catch (error) {
        throw error instanceof FakeFailure ? toAxiosError(config, error) : error;
      }
    }
    console.error(`No fake reply for ${config.method} ${config.url}`);
    throw toAxiosError(config, new FakeFailure(404));
  }

  return {
    adapter,
    on: (route: Route) => createStub(route, (handler) => handlers.unshift(handler)),
    once: (route: Route) => createStub(route, (handler) => onceHandlers.push(handler)),
    byDefault: (route: Route) => createStub(route, (handler) => defaultHandlers.unshift(handler)),
    getRequests: (route: Route) => configs.flatMap((config) => parseRequest(route, config) ?? []),
  };
}
