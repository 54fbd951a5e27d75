import type {HttpBindings} from '@hono/node-server';
import type {FileRouteName, OpenRouteName, Received, Reply, RouteName} from '@saakh/core/api';

import type {Deps, Session, Visitor} from '../deps';

export type AppEnv = {Bindings: HttpBindings; Variables: {requestId: string; deps: Deps; visitor: Visitor; session: Session}};

export type Download = {fileName: string; content: Uint8Array<ArrayBuffer> | string};

/** The operation behind one route of core's table. */
export type Handler<Name extends RouteName> = (
  deps: Deps,
  caller: Name extends OpenRouteName ? Visitor : Session,
  input: Received<Name>,
) => Promise<Name extends FileRouteName ? Download : Reply<Name>>;

export type OpenHandlers = {[Name in OpenRouteName]: Handler<Name>};

export type SignedInHandlers = {[Name in Exclude<RouteName, OpenRouteName>]: Handler<Name>};
