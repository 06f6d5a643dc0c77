import type { paths } from '../../src/services/schema.gen';

type Method = 'get' | 'post' | 'put' | 'patch';

type RouteEntry = {
    [Path in keyof paths]: {
        [M in Method]: paths[Path][M] extends { responses: unknown }
            ? { route: `${Uppercase<M>} ${Path}`; operation: paths[Path][M] }
            : never;
    }[Method];
}[keyof paths];

type OperationsByRoute = { [Entry in RouteEntry as Entry['route']]: Entry['operation'] };

/** An HTTP operation of the contract, such as `GET /batches/{id}`. `/events` is a WebSocket. */
export type Route = Exclude<keyof OperationsByRoute, 'GET /events'>;

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : undefined;
type Responses<R extends Route> = OperationsByRoute[R]['responses'];
type SuccessBody<R extends Route> = JsonContent<Responses<R>[keyof Responses<R> & (200 | 201 | 204)]>;

export interface ApiRequest<R extends Route = Route> {
    route: R;
    /** The path parameter, or an empty string for a route without one. */
    id: string;
    query: Record<string, string>;
    /** Header names are in lower case. */
    headers: Record<string, string>;
    /** Undefined unless the request has a JSON body. */
    body: JsonContent<OperationsByRoute[R]['requestBody']>;
    bodyBytes: Uint8Array;
}

type ReplyValue<R extends Route> = SuccessBody<R> | Response;

/** A success body, or a function that returns a success body or a whole response. */
export type Reply<R extends Route> =
    SuccessBody<R> | ((request: ApiRequest<R>) => ReplyValue<R> | Promise<ReplyValue<R>>);

export type Replies = { [R in Route]: Reply<R> };
