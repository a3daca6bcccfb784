import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorResponse } from '../../src/api';

/** A method and a path with `:name` parameters, such as `POST /requests/:id/accept`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

interface ReceivedRequest<Body = unknown> {
  route: Route;
  pathParams: Record<string, string>;
  query: Record<string, unknown>;
  body: Body;
  authorization: unknown;
}

type RefusalBody = Pick<ErrorResponse, 'code' | 'message'> & Partial<ErrorResponse>;

type Handler<Body = unknown, Result = unknown> = (
  request: ReceivedRequest<Body>,
) => Result | Promise<Result>;

/** A handler throws this to answer with an error status. */
export class RefusalError extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {
    super(body.message);
  }
}

function matchRoute(route: Route, requestLine: string): Record<string, string> | undefined {
  const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
  return match ? { ...match.groups } : undefined;
}

function countPathParams(route: Route): number {
  return route.split(':').length - 1;
}

/** An axios adapter that dispatches to registered handlers. */
export class Router {
  isOffline = false;
  /** The value of every response's `X-Server-Time` header. */
  serverTime = '2027-01-11T14:00:00Z';
  private readonly requests: ReceivedRequest[] = [];
  private readonly handlers = new Map<Route, Handler>();
  private readonly overrides = new Map<Route, Handler>();

  /** Registers or replaces the handler of `route`. */
  on<Result, Body = unknown>(route: Route, handler: Handler<Body, Result>): void {
    this.handlers.set(route, handler as Handler);
  }

  refuse(route: Route, status: number, body: RefusalBody): void {
    this.overrides.set(route, () => Promise.reject(new RefusalError(status, body)));
  }

  timeOut(route: Route): void {
    this.overrides.set(route, () =>
      Promise.reject(new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT)),
    );
  }

  /** Leaves requests to `route` pending, for loading and submitting states. */
  suspend(route: Route): void {
    this.overrides.set(route, () => new Promise(() => undefined));
  }

  /** Undoes `refuse`, `timeOut` and `suspend`. */
  restore(route: Route): void {
    this.overrides.delete(route);
  }

  getRequests(route: Route): ReceivedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (this.isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const response = { config, statusText: '', headers: { 'x-server-time': this.serverTime } };
    try {
      // Serialised, so that the store cannot freeze a handler's own objects.
      return {
        ...response,
        status: 200,
        data: JSON.stringify((await this.handle(config)) ?? null),
      };
    } catch (error) {
      if (error instanceof RefusalError) {
        return { ...response, status: error.status, data: error.body };
      }
      throw error;
    }
  };

  private handle(config: InternalAxiosRequestConfig<unknown>): unknown {
    const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
    const [route] = [...this.overrides.keys(), ...this.handlers.keys()]
      .filter((candidate) => matchRoute(candidate, requestLine))
      .sort((first, second) => countPathParams(first) - countPathParams(second));
    if (route === undefined) {
      throw new RefusalError(404, { code: 'not_found', message: `No handler for ${requestLine}` });
    }
    const request: ReceivedRequest = {
      route,
      pathParams: matchRoute(route, requestLine) ?? {},
      query: { ...(config.params as object) },
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);
    return (this.overrides.get(route) ?? this.handlers.get(route))?.(request);
  }
}
