import {OpenAPIHono} from '@hono/zod-openapi';

import {accountRoutes, openAccountRoutes, sessionGuard} from './accounts/routes';
import {cardRoutes} from './cards/routes';
import {codeRoutes, openCodeRoutes} from './codes/routes';
import type {Deps} from './deps';
import {emiRoutes} from './emi/routes';
import {answerError, invalidRequest, refuse} from './http/errors';
import type {AppEnv} from './http/handlers';
import {healthRoutes} from './http/health';
import {limitBody} from './http/limitBody';
import {mount} from './http/mount';
import {observe} from './http/observe';
import {shedLoad} from './http/shedLoad';
import {gatewayRoutes} from './payments/gatewayRoutes';
import {paymentRoutes} from './payments/routes';
import {requestRoutes} from './requests/routes';
import {statementRoutes} from './statements/routes';
import {transactionRoutes} from './transactions/routes';

export const createApp = (deps: Deps): OpenAPIHono<AppEnv> => {
  const app = new OpenAPIHono<AppEnv>({
    defaultHook: checked => {
      if (!checked.success) throw invalidRequest(checked.error);
    },
  });
  app.onError(answerError(deps.log));
  app.notFound(c => refuse(c, 'not_found'));

  app.route('/api/health', healthRoutes(deps));
  app.use('/api/*', shedLoad(deps), observe(deps));
  app.post('/api/*', limitBody);

  app.route('/', gatewayRoutes);
  mount(app, {...openAccountRoutes, ...openCodeRoutes});

  app.use('/api/*', sessionGuard);
  mount(app, {
    ...accountRoutes,
    ...codeRoutes,
    ...cardRoutes,
    ...transactionRoutes,
    ...paymentRoutes,
    ...emiRoutes,
    ...statementRoutes,
    ...requestRoutes,
  });
  app.all('/api/*', c => c.notFound());

  return app;
};
