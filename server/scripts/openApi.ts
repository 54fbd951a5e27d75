import {join} from 'node:path';

import {OpenAPIHono, type RouteConfig} from '@hono/zod-openapi';
import {fields, type RouteName, ROUTES} from '@saakh/core/api';
import {z} from 'zod';

import {describeRoute, json} from '../src/http/describeRoute';
import {RETURN_PATH} from '../src/payments/checkOut';
import {cardSystemOperations} from '../src/ports/cardSystem';
import {gatewayOperations, gatewayOrder, SIGNATURE_HEADER, WEBHOOK_PATH} from '../src/ports/gateway';
import type {Operations} from '../src/ports/port';
import {smsOperations} from '../src/ports/sms';

const done = {200: json('Done', fields.nothing)};

/** The routes that the app does not call. */
const OTHER_ROUTES: RouteConfig[] = [
  {method: 'get', path: '/api/health/live', summary: 'The process is answering', responses: done},
  {method: 'get', path: '/api/health/ready', summary: 'It can also reach its database', responses: done},
  {
    method: 'post',
    path: WEBHOOK_PATH,
    summary: "The gateway reports an order's status",
    request: {
      headers: z.object({[SIGNATURE_HEADER]: z.string().describe('HMAC-SHA256 of the raw body, in hex')}),
      body: json('The order', gatewayOrder),
    },
    responses: done,
  },
  ...(['get', 'post'] as const).map(method => ({
    method,
    path: `${RETURN_PATH}/{reference}`,
    summary: 'Where the gateway sends the payer back. It prompts an enquiry and believes nothing that it is sent',
    request: {params: z.object({reference: z.string()})},
    responses: {200: {description: 'A page that closes its window'}},
  })),
];

const portRoutes = (operations: Operations): RouteConfig[] =>
  Object.entries(operations).map(([name, {summary, input, output}]) => ({
    method: 'post',
    path: `/${name}`,
    summary,
    security: [{bearer: []}],
    request: {body: {required: true, ...json('The input', input)}},
    responses: {
      200: json('The outcome, a refusal included', output),
      default: {description: 'Any other answer, or none, means that the outcome is unknown'},
    },
  }));

const document = (file: string, title: string, routes: RouteConfig[]): {path: string; text: string} => {
  const app = new OpenAPIHono();
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {type: 'http', scheme: 'bearer'});
  for (const route of routes) app.openAPIRegistry.registerPath(route);
  const text = `${JSON.stringify(app.getOpenAPI31Document({openapi: '3.1.0', info: {title, version: '1'}}), null, 2)}\n`;
  return {path: join(import.meta.dirname, '../../docs/openapi', file), text};
};

export const OPEN_API_DOCUMENTS = [
  document('saakh.json', 'Saakh API', [...(Object.keys(ROUTES) as RouteName[]).map(describeRoute), ...OTHER_ROUTES]),
  document('card-system.json', 'What the card system provides to Saakh', portRoutes(cardSystemOperations)),
  document('gateway.json', 'What the payment gateway provides to Saakh', portRoutes(gatewayOperations)),
  document('sms.json', 'What the SMS service provides to Saakh', portRoutes(smsOperations)),
];
